import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/text';
import { CategoryIcon } from '@/shared/ui/CategoryIcon';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { Text } from '@/shared/ui/Text';

import type { Shortening } from './useEditPlan';

export function ShortenTripSheet({ items, onConfirm, onClose }: Shortening): ReactNode {
  return (
    <ConfirmSheet
      title="Shorten this trip?"
      message={`${formatCount(items.length, 'place')} will move to Unscheduled. Nothing is deleted.`}
      confirmLabel="Shorten trip"
      isDestructive={false}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View className="gap-3 rounded-row border border-outline bg-card p-4">
        {items.map(({ place, day }) => (
          <View key={place.id} accessible className="flex-row items-center gap-2.5">
            <CategoryIcon category={place.category} size={16} />
            <Text variant="label" numberOfLines={2} className="flex-1">
              {place.name}
            </Text>
            <Text variant="timestamp">{`Day ${day}`}</Text>
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
}
