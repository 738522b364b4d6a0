import type { PlayerFailure, VideoPlayerProps } from '@/platform/videoPlayer/types';
import { formatTimestamp } from '@/shared/format/text';
import { applyOpacity, fixedColors } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

/**
 * Stands in for the YouTube player: the thumbnail with a running clock. A video id such as
 * `demo-failure-neverReady` reports that failure.
 */
export function DemoPlayer({
  ref,
  providerVideoId,
  thumbnailUrl,
  isSuspended,
  onTimeChange,
  onFailure,
}: VideoPlayerProps): ReactNode {
  const [seconds, setSeconds] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  if (isSuspended && isPlaying) setIsPlaying(false);

  useImperativeHandle(ref, () => ({
    seekTo(targetSeconds) {
      setSeconds(targetSeconds);
      setIsPlaying(true);
    },
  }));

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    const [, failure] = providerVideoId.split('demo-failure-');
    if (failure) reportFailure(failure as PlayerFailure);
  }, [providerVideoId]);

  const reportTime = useEffectEvent(onTimeChange);
  useEffect(() => {
    if (!isPlaying) return;
    reportTime(seconds);
    const timer = setTimeout(() => setSeconds(seconds + 1), 1000);
    return () => clearTimeout(timer);
  }, [isPlaying, seconds]);

  return (
    <Picture source={thumbnailUrl} placeholderIcon="film-outline" style={styles.player}>
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => setIsPlaying(!isPlaying)}
        style={styles.toggle}
      >
        {!isPlaying && (
          <View style={styles.playIcon}>
            <Icon name="play" size={26} color="white" />
          </View>
        )}
      </Pressable>
      <View style={styles.clock}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={12} color="white" />
        <Text role="timer" aria-label="Playback position" variant="timestamp" color="white">
          {formatTimestamp(seconds)}
        </Text>
      </View>
    </Picture>
  );
}

const backgroundColor = applyOpacity(fixedColors.scrim, 0.75);

const styles = StyleSheet.create({
  player: { flex: 1 },
  toggle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playIcon: {
    width: 58,
    height: 58,
    paddingLeft: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 29,
    backgroundColor,
  },
  clock: {
    position: 'absolute',
    bottom: 10,
    left: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
    pointerEvents: 'none',
    backgroundColor,
  },
});
