import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/shared/ui/Icon';

/** Starts a drag on touch. Screen readers use the row's move actions instead. */
export function DragHandle({ onDragStart }: { onDragStart: () => void }): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        startDrag();
        onDragStart();
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      }}
      className="w-11 items-center justify-center self-stretch"
    >
      <Icon name="reorder-two-outline" size={22} color="subtle-foreground" />
    </View>
  );
}
