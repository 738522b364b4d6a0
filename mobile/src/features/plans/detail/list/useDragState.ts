import { useState } from 'react';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

interface DragState {
  isDragging: boolean;
  dragProps: Pick<ReorderableListProps<unknown>, 'onDragStart' | 'onDragEnd'>;
}

/** Tracks the drag of a `ReorderableList`, which reports it on the UI thread. */
export function useDragState(): DragState {
  const [isDragging, setIsDragging] = useState(false);
  const onDragStart = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  };
  const onDragEnd = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  };
  return { isDragging, dragProps: { onDragStart, onDragEnd } };
}
