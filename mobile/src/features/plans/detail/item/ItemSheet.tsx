import { useEffect, useState, type ReactNode } from 'react';

import { DayPickerSheet } from '@/features/itinerary/DayPickerSheet';
import { hasDateRange } from '@/features/itinerary/days';
import { MAX_PLAN_DAYS } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { joinDetails } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { getAdderName } from './itemDetails';
import { ItemMenu } from './ItemMenu';
import { NoteSheet } from './NoteSheet';
import { PlaceAddressCard } from './PlaceAddressCard';
import { useItemActions } from './useItemActions';

interface ItemSheetProps {
  plan: Plan;
  placeId: string;
  onClose: () => void;
}

/** The details and actions of one item. It closes when any member removes the item. */
export function ItemSheet({ plan, placeId, onClose }: ItemSheetProps): ReactNode {
  const actions = useItemActions(plan);
  const [editedField, setEditedField] = useState<'day' | 'note' | null>(null);
  const item = plan.items.find((candidate) => candidate.placeId === placeId);

  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);

  if (!item) return null;
  const stopEditing = (): void => setEditedField(null);

  if (editedField === 'note') {
    return (
      <NoteSheet
        placeName={item.place.name}
        note={item.note}
        onSave={(note) => actions.saveNote(item, note)}
        onClose={stopEditing}
      />
    );
  }
  if (editedField === 'day') {
    return (
      <DayPickerSheet
        plan={plan}
        selectedDay={item.day}
        onSelect={(day) => actions.assignDay(item, day)}
        onClose={stopEditing}
      >
        {!hasDateRange(plan) && plan.dayCount < MAX_PLAN_DAYS && (
          <Button
            label="Move to a new day"
            icon="add"
            variant="secondary"
            onPress={() => {
              actions.assignDay(item, plan.dayCount + 1);
              stopEditing();
            }}
            className="mt-2"
          />
        )}
      </DayPickerSheet>
    );
  }
  return (
    <Sheet
      overline={joinDetails(
        categoryLabels[item.place.category],
        `Added by ${getAdderName(plan, item)}`,
      )}
      title={item.place.name}
      onClose={onClose}
    >
      <PlaceAddressCard place={item.place} />
      <ItemMenu plan={plan} item={item} onEdit={setEditedField} />
    </Sheet>
  );
}
