import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/shared/theme/ThemeProvider';

import type { TimelineEntry } from './timeline';

const MAX_SPACED_SEGMENT_COUNT = 20;
/** Shows that an entry has started. */
const MIN_STARTED_RATIO = 0.08;

interface SegmentProps {
  entry: TimelineEntry;
  positionSec: SharedValue<number>;
}

function Segment({ entry: { startSec, durationSec }, positionSec }: SegmentProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => {
    const seconds = positionSec.get();
    const hasStarted = seconds > 0 && seconds >= startSec;
    const ratio = Math.min(Math.max((seconds - startSec) / durationSec, MIN_STARTED_RATIO), 1);
    return { transform: [{ scaleX: hasStarted ? ratio : 0 }] };
  });
  return (
    <View className="overflow-hidden rounded-full bg-outline" style={{ flex: durationSec }}>
      <Animated.View
        style={[{ flex: 1, transformOrigin: 'left', backgroundColor: colors.brand }, fillStyle]}
      />
    </View>
  );
}

interface TimelineProgressProps {
  timeline: TimelineEntry[];
  positionSec: SharedValue<number>;
}

/** A progress bar with one segment for each entry. */
export function TimelineProgress({ timeline, positionSec }: TimelineProgressProps): ReactNode {
  const gap = timeline.length > MAX_SPACED_SEGMENT_COUNT ? 1 : 3;
  return (
    <View aria-hidden className="mx-gutter mb-1 mt-2 h-1 flex-row" style={{ gap }}>
      {timeline.map((entry) => (
        <Segment key={entry.index} entry={entry} positionSec={positionSec} />
      ))}
    </View>
  );
}
