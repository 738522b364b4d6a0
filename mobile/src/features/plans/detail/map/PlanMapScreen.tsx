import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayName } from '@/features/itinerary/days';
import { formatDaySummary } from '@/features/itinerary/formatDistance';
import type { RootScreenProps } from '@/navigation/routes';
import type { Plan } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';
import { Text } from '@/shared/ui/Text';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { DayChips } from '../DayChips';
import { useDayFilter, type DayFilter } from '../dayFilter';
import { ItemSheet } from '../item/ItemSheet';
import { PlanLoader } from '../PlanLoader';
import { PlanSkeleton } from '../PlanSkeleton';
import { PlanMapLayout } from './PlanMapLayout';

function formatSummary(plan: Plan, filter: DayFilter): string {
  if (filter === 'all') return formatCount(plan.items.length, 'place');
  return joinDetails(formatDayName(filter), formatDaySummary(plan, filter));
}

function FullScreenMap({ plan, initialDay }: { plan: Plan; initialDay?: number }): ReactNode {
  const [filter, setFilter] = useDayFilter(plan, initialDay);
  const [openPlaceId, setOpenPlaceId] = useState<string | null>(null);
  const paddingBottom = useBottomPadding();
  return (
    <PlanMapLayout
      mapSize="full"
      plan={plan}
      filter={filter}
      selectedPlaceId={openPlaceId}
      onPinPress={setOpenPlaceId}
    >
      <View className="gap-2" style={{ paddingBottom }}>
        <View className="px-gutter">
          <Text variant="overline">{formatSummary(plan, filter)}</Text>
          <Text role="heading" variant="title" numberOfLines={1}>
            {plan.title}
          </Text>
        </View>
        <DayChips plan={plan} filter={filter} onChange={setFilter} />
      </View>
      {openPlaceId && (
        <ItemSheet plan={plan} placeId={openPlaceId} onClose={() => setOpenPlaceId(null)} />
      )}
    </PlanMapLayout>
  );
}

export function PlanMapScreen({ route }: RootScreenProps<'PlanMap'>): ReactNode {
  const { planId, day } = route.params;
  return (
    <PlanLoader planId={planId} skeleton={<PlanSkeleton mapSize="full" />}>
      {({ plan }) => <FullScreenMap plan={plan} initialDay={day} />}
    </PlanLoader>
  );
}
