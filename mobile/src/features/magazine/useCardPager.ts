import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface CardPager {
  currentIndex: number;
  scrollOffset: SharedValue<number>;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  handleScroll: ScrollHandlerProcessed;
  scrollToCard: (index: number) => void;
}

/** Tracks a horizontal scroll view of `cardCount` pages, each as wide as the window. */
export function useCardPager(cardCount: number): CardPager {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const [currentIndex, setCurrentIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
    scheduleOnRN(setCurrentIndex, clamp(Math.round(contentOffset.x / width), 0, cardCount - 1));
  });

  function scrollToCard(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  return { currentIndex, scrollOffset, scrollViewRef, handleScroll, scrollToCard };
}
