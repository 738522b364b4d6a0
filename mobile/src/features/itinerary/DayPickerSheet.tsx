import type { ReactNode } from 'react';

import type { Plan } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

import { formatDayDate, formatDayName, getDayItems, listDays, type Day } from './days';

interface DayPickerSheetProps {
  plan: Plan;
  selectedDay: Day;
  onSelect: (day: Day) => void;
  onClose: () => void;
  /** Actions below the days. */
  children?: ReactNode;
}

export function DayPickerSheet({
  plan,
  selectedDay,
  onSelect,
  onClose,
  children,
}: DayPickerSheetProps): ReactNode {
  return (
    <Sheet title="Choose a day" onClose={onClose}>
      {[...listDays(plan), null].map((day) => (
        <ListRow
          key={formatDayName(day)}
          role="radio"
          title={formatDayName(day)}
          subtitle={joinDetails(
            formatDayDate(plan, day),
            formatCount(getDayItems(plan, day).length, 'place'),
          )}
          isChecked={day === selectedDay}
          hasDivider={day !== null}
          onPress={() => {
            if (day !== selectedDay) onSelect(day);
            onClose();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
