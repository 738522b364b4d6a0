import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBottomPadding } from '@/shared/ui/useBottomPadding';

/** Playback does not move the list for this long after the user has dragged it. */
const DRAG_COOLDOWN_MS = 5000;
/** The height of the sticky toolbar, which covers the top of the list. */
const TOOLBAR_HEIGHT = 60;

interface ActiveRowScroll {
  scrollProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onScroll' | 'onScrollBeginDrag' | 'scrollEventThrottle'
  >;
  handleRowLayout: (index: number, event: LayoutChangeEvent) => void;
}

/** Scrolls the row at `activeIndex` into view. Rows must be direct children of the scroll view. */
export function useActiveRowScroll(
  scrollRef: RefObject<ScrollView | null>,
  activeIndex: number,
): ActiveRowScroll {
  const isMotionReduced = useReducedMotion();
  const bottomPadding = useBottomPadding();
  const rowLayoutsRef = useRef(new Map<number, LayoutRectangle>());
  const viewportRef = useRef({ offset: 0, height: 0, draggedAt: 0 });

  function revealActiveRow(): void {
    const row = rowLayoutsRef.current.get(activeIndex);
    const { offset, height, draggedAt } = viewportRef.current;
    if (!row || height === 0 || Date.now() - draggedAt < DRAG_COOLDOWN_MS) return;

    const minOffset = row.y + row.height + bottomPadding - height;
    // Scrolling down passes the whole heading, so that it is not left half visible.
    const headingHeight = (rowLayoutsRef.current.get(0) ?? row).y - TOOLBAR_HEIGHT;
    const targetOffset = offset < minOffset ? Math.max(minOffset, headingHeight) : offset;
    const y = Math.min(targetOffset, row.y - TOOLBAR_HEIGHT);
    if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  const handleActiveIndexChange = useEffectEvent(revealActiveRow);
  useEffect(() => handleActiveIndexChange(), [activeIndex]);

  return {
    scrollProps: {
      scrollEventThrottle: 100,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealActiveRow();
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onScrollBeginDrag() {
        viewportRef.current.draggedAt = Date.now();
      },
    },
    handleRowLayout(index, { nativeEvent }) {
      rowLayoutsRef.current.set(index, nativeEvent.layout);
      if (index === activeIndex) revealActiveRow();
    },
  };
}
