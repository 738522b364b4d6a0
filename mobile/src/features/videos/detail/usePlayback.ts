import { useCallback, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { VideoPlayerHandle } from '@/platform/videoPlayer/types';

import { findActiveIndex, type TimelineEntry } from './timeline';

/** An unbuffered seek lands on the preceding keyframe, at most this long before its target. */
const KEYFRAME_TOLERANCE_SEC = 6;

export interface Playback {
  /** A shared value, so that the passing of time renders nothing. */
  positionSec: SharedValue<number>;
  /** -1 before the first entry. */
  activeIndex: number;
  seekToEntry: (entry: TimelineEntry) => void;
  /** Moves a newly mounted player to the start position, or to where the last one stopped. */
  resumePlayback: () => void;
  handleTimeChange: (seconds: number) => void;
}

export function usePlayback(
  playerRef: RefObject<VideoPlayerHandle | null>,
  timeline: TimelineEntry[],
  startSec: number | undefined,
): Playback {
  const resumeSecRef = useRef(startSec);
  const seekTargetRef = useRef(startSec);
  const positionSec = useSharedValue(startSec ?? 0);
  const [playedIndex, setPlayedIndex] = useState<number>();

  function resumePlayback(): void {
    if (resumeSecRef.current !== undefined) playerRef.current?.seekTo(resumeSecRef.current);
  }

  // A new identity would render every row again.
  const seekToEntry = useCallback(
    (entry: TimelineEntry) => {
      resumeSecRef.current = entry.startSec;
      seekTargetRef.current = entry.startSec;
      positionSec.set(entry.startSec);
      setPlayedIndex(entry.index);
      playerRef.current?.seekTo(entry.startSec);
    },
    [playerRef, positionSec],
  );

  function handleTimeChange(seconds: number): void {
    const targetSec = seekTargetRef.current;
    if (
      targetSec !== undefined &&
      seconds <= targetSec &&
      seconds >= targetSec - KEYFRAME_TOLERANCE_SEC
    )
      return;

    seekTargetRef.current = undefined;
    resumeSecRef.current = seconds;
    positionSec.set(seconds);
    setPlayedIndex(findActiveIndex(timeline, seconds));
  }

  const activeIndex = playedIndex ?? findActiveIndex(timeline, startSec ?? -1);
  return { positionSec, activeIndex, seekToEntry, resumePlayback, handleTimeChange };
}
