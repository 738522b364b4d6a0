import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { hasDateRange } from '@/features/itinerary/days';
import { canSplitIntoDays } from '@/features/itinerary/split/splitIntoDays';
import { useShareItinerary } from '@/features/itinerary/useShareItinerary';
import type { RootParams } from '@/navigation/routes';
import type { Plan } from '@/shared/api/types';
import { useCurrentUser } from '@/shared/session/useSession';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

interface PlanMenuSheetProps {
  plan: Plan;
  day: number | undefined;
  onOpenSheet: (name: 'members' | 'split' | 'delete') => void;
  onClose: () => void;
}

export function PlanMenuSheet({ plan, day, onOpenSheet, onClose }: PlanMenuSheetProps): ReactNode {
  const navigation = useNavigation();
  const shareItinerary = useShareItinerary();
  const isOwner = useCurrentUser().id === plan.ownerId;

  function openDayScreen(name: 'AddPlace' | 'DayGuide'): void {
    onClose();
    navigation.navigate(name, { planId: plan.id, day });
  }

  function shareAsText(): void {
    onClose();
    void shareItinerary(plan);
  }

  function openEditor(mode: RootParams['EditPlan']['mode']): void {
    onClose();
    navigation.navigate('EditPlan', { planId: plan.id, mode });
  }

  return (
    <Sheet title="Plan options" onClose={onClose}>
      <ListRow icon="add" title="Add a place" onPress={() => openDayScreen('AddPlace')} />
      {canSplitIntoDays(plan) && (
        <ListRow
          icon="calendar-outline"
          title="Split into days"
          onPress={() => onOpenSheet('split')}
        />
      )}
      {plan.items.length > 0 && (
        <>
          <ListRow
            icon="compass-outline"
            title="Day guide"
            onPress={() => openDayScreen('DayGuide')}
          />
          <ListRow icon="share-outline" title="Share as text" onPress={shareAsText} />
        </>
      )}
      <ListRow icon="people-outline" title="Members" onPress={() => onOpenSheet('members')} />
      {!hasDateRange(plan) && (
        <ListRow
          icon="today-outline"
          title="Number of days"
          onPress={() => openEditor('dayCount')}
        />
      )}
      {isOwner && (
        <>
          <ListRow
            icon="pencil-outline"
            title="Rename"
            trailing={<Text variant="secondary">Title and dates</Text>}
            onPress={() => openEditor('rename')}
          />
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => onOpenSheet('delete')}
          />
        </>
      )}
    </Sheet>
  );
}
