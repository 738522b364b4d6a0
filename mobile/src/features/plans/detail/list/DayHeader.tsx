import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayName, getDayItems, isUsingDays, type Day } from '@/features/itinerary/days';
import { formatDaySummary } from '@/features/itinerary/formatDistance';
import { canSplitIntoDays } from '@/features/itinerary/split/splitIntoDays';
import { useShortenRoute } from '@/features/itinerary/useShortenRoute';
import type { Plan } from '@/shared/api/types';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

/** The first place stays first, so fewer places have only one order. */
const MIN_ITEM_COUNT_TO_SHORTEN = 3;

interface DayHeaderProps {
  plan: Plan;
  day: Day;
  onSplit: () => void;
}

export function DayHeader({ plan, day, onSplit }: DayHeaderProps): ReactNode {
  const shortenRoute = useShortenRoute(plan);
  const items = getDayItems(plan, day);
  const hasDays = isUsingDays(plan);
  return (
    <View className="px-gutter">
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        <View className="grow basis-1/2 flex-row flex-wrap items-baseline gap-x-2 py-1">
          <Text role="heading" variant="cardTitle">
            {hasDays ? formatDayName(day) : 'Places'}
          </Text>
          {hasDays && items.length > 0 && (
            <Text variant="secondary">{formatDaySummary(plan, day)}</Text>
          )}
        </View>
        {day === null && canSplitIntoDays(plan) && (
          <TextButton label="Split into days" icon="calendar-outline" onPress={onSplit} />
        )}
        {day !== null && items.length >= MIN_ITEM_COUNT_TO_SHORTEN && (
          <TextButton
            label="Shorten route"
            aria-label={`Shorten route of day ${day}`}
            icon="git-compare-outline"
            onPress={() => shortenRoute(day)}
          />
        )}
      </View>
      {items.length === 0 && (
        <View className="mb-2 rounded-row border border-dashed border-outline p-4">
          <Text variant="secondary" className="text-center">
            Nothing planned yet. Tap any place in the plan to choose its day.
          </Text>
        </View>
      )}
    </View>
  );
}
