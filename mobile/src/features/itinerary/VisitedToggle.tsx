import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanItem } from '@/shared/api/types';
import { Icon } from '@/shared/ui/Icon';

interface VisitedToggleProps {
  item: PlanItem;
  onToggle: (item: PlanItem) => void;
  /** The item's number, shown until it is visited. */
  children: ReactNode;
}

export function VisitedToggle({ item, onToggle, children }: VisitedToggleProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Visited ${item.place.name}`}
      aria-checked={item.visited}
      onPress={() => onToggle(item)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      {item.visited ? (
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-positive">
          <Icon name="checkmark" size={17} color="primary-foreground" />
        </View>
      ) : (
        children
      )}
    </Pressable>
  );
}
