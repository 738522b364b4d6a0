import type { ReactNode } from 'react';
import { View } from 'react-native';

import { simplifyPins } from '@/features/plans/detail/map/simplifyPins';
import { useServices } from '@/platform/services';
import { formatCount, joinDetails } from '@/shared/format/text';
import { categoryColors } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';

import { formatDayName } from '../days';
import { formatRouteLength } from '../formatDistance';
import type { ProposedDay } from './splitIntoDays';

const { food, sight, nature, shop, cafe, stay } = categoryColors;
/** Ordered so that consecutive days contrast. */
const dayColors = [food, sight, nature, shop, cafe, stay];

function getDayColor(day: number): string {
  return dayColors[(day - 1) % dayColors.length]!;
}

/** Marks each proposed place with its day. Screen readers get the same from the list. */
export function ProposalMap({ days }: { days: ProposedDay[] }): ReactNode {
  const { MapView } = useServices();
  const pins = days.flatMap(({ day, addedItems }) =>
    addedItems.map(({ place: { id, name, lat, lng } }) => ({
      id,
      lat,
      lng,
      label: name,
      text: String(day),
      color: getDayColor(day),
      size: 22,
    })),
  );
  return (
    <View aria-hidden className="h-44 overflow-hidden rounded-card border border-outline">
      <MapView
        label="Proposed days"
        pins={simplifyPins(pins)}
        fittedPoints={pins}
        isInteractive={false}
      />
    </View>
  );
}

export function ProposedDayRow({ day, scheduledItems, addedItems }: ProposedDay): ReactNode {
  const placeCount = formatCount(addedItems.length, scheduledItems.length ? 'new place' : 'place');
  return (
    <View className="flex-row gap-2.5 rounded-row border border-outline bg-card p-3">
      <View className="w-1 rounded-full" style={{ backgroundColor: getDayColor(day) }} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" variant="cardTitle">
            {formatDayName(day)}
          </Text>
          <Text variant="secondary">
            {joinDetails(placeCount, formatRouteLength([...scheduledItems, ...addedItems]))}
          </Text>
        </View>
        <Text variant="secondary" color="foreground">
          {addedItems.map((item) => item.place.name).join(', ')}
        </Text>
      </View>
    </View>
  );
}
