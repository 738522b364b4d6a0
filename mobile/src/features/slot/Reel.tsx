import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/shared/ui/Text';

import { REEL_STOP_MS, type ReelContent } from './reels';

const ROW_HEIGHT = 36;
const SPIN_MS_PER_ROW = 55;
const MIN_STOPPING_ROW_COUNT = 4;
/** Sizes the labels so that the longest trip length fits a third of the window. */
const FONT_SIZE_TO_WINDOW_WIDTH = 0.052;

interface ReelProps extends ReelContent {
  isSpinning: boolean;
}

export function Reel({ name, labels, selectedIndex, isSpinning }: ReelProps): ReactNode {
  const fontSize = useWindowDimensions().width * FONT_SIZE_TO_WINDOW_WIDTH;
  const rowCount = Math.max(labels.length, 1);
  // Measured in rows. Modulo `rowCount`, it is the index of the label in the centre.
  const position = useSharedValue(0);

  useEffect(() => {
    const start = position.get();
    if (isSpinning) {
      const timing = { duration: rowCount * SPIN_MS_PER_ROW, easing: Easing.linear };
      position.set(withRepeat(withTiming(start + rowCount, timing), -1));
    } else if (selectedIndex === null) {
      position.set(0);
    } else {
      const turnCount = Math.ceil((start + MIN_STOPPING_ROW_COUNT - selectedIndex) / rowCount);
      const timing = { duration: REEL_STOP_MS, easing: Easing.out(Easing.quad) };
      position.set(withTiming(turnCount * rowCount + selectedIndex, timing));
    }
  }, [isSpinning, position, rowCount, selectedIndex]);

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -(position.get() % rowCount) * ROW_HEIGHT }],
  }));

  // One extra row before the labels and two after them hide the jump when the strip wraps around.
  const rows = Array.from({ length: rowCount + 3 }, (_, index) =>
    labels.at((index - 1) % rowCount),
  );
  const isBlank = selectedIndex === null && !isSpinning;
  const value = selectedIndex === null ? 'not drawn yet' : labels[selectedIndex];

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${isSpinning ? 'spinning' : value}`}
      className="flex-1 overflow-hidden rounded-card border border-outline bg-card"
    >
      <View aria-hidden style={{ height: 3 * ROW_HEIGHT }}>
        <View className="absolute inset-x-0 inset-y-[30px] border-y border-brand bg-brand-subtle opacity-80" />
        <Animated.View style={stripStyle}>
          {rows.map((label, index) => (
            <Text
              key={index}
              variant="cardTitle"
              color={isBlank && index === 1 ? 'brand' : 'foreground'}
              numberOfLines={1}
              allowFontScaling={false}
              className="px-1 text-center"
              style={{ fontSize, height: ROW_HEIGHT, lineHeight: ROW_HEIGHT }}
            >
              {isBlank && index === 1 ? `${name}?` : label}
            </Text>
          ))}
        </Animated.View>
        <View className="absolute inset-x-0 top-0 h-[30px] bg-card opacity-70" />
        <View className="absolute inset-x-0 bottom-0 h-[30px] bg-card opacity-70" />
      </View>
    </View>
  );
}
