import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoDetail } from '@/shared/api/types';
import { SheetTopInsetContext } from '@/shared/ui/Sheet';

import { PlaybackLayout } from './PlaybackLayout';
import { createTimeline } from './timeline';
import { usePlaceActions } from './usePlaceActions';
import { usePlayerHeight } from './usePlayerHeight';

interface VideoContentProps {
  video: VideoDetail;
  startSec: number | undefined;
}

/** Must be a direct child of `Screen`, so that its layout is relative to the top of the window. */
export function VideoContent({ video, startSec }: VideoContentProps): ReactNode {
  const timeline = createTimeline(video.places);
  const actions = usePlaceActions(video, timeline);
  const playerHeight = usePlayerHeight();
  const [playerTop, setPlayerTop] = useState(0);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setPlayerTop(nativeEvent.layout.y)}>
      <PlaybackLayout video={video} timeline={timeline} startSec={startSec} actions={actions} />
      {/* YouTube's terms forbid drawing over the player. */}
      <SheetTopInsetContext value={playerTop + playerHeight}>{actions.sheets}</SheetTopInsetContext>
    </View>
  );
}
