import { useEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  /** Sets the size and the radius. */
  className: string;
  style?: StyleProp<ViewStyle>;
}

/** One block of a loading placeholder. */
export function Skeleton({ className, style }: SkeletonProps): ReactNode {
  return <View className={`bg-outline ${className}`} style={style} />;
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading videos". */
  label: string;
  className?: string;
  children: ReactNode;
}

/** Animates the blocks inside it and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ label, className, children }: SkeletonGroupProps): ReactNode {
  const opacity = useSharedValue(0.8);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
