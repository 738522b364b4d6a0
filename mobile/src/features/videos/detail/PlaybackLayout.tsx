import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoPlayerHandle } from '@/platform/videoPlayer/types';
import type { Video } from '@/shared/api/types';

import { EmptyTimeline } from './EmptyTimeline';
import { PlacesPane } from './PlacesPane';
import { PlayerPane } from './PlayerPane';
import type { TimelineEntry } from './timeline';
import { TimelineProgress } from './TimelineProgress';
import type { PlaceActions } from './usePlaceActions';
import { usePlayback } from './usePlayback';
import { usePlayerHeight } from './usePlayerHeight';
import { usePlayerStatus } from './usePlayerStatus';

interface PlaybackLayoutProps {
  video: Video;
  timeline: TimelineEntry[];
  startSec: number | undefined;
  actions: PlaceActions;
}

/** The player and everything that follows its position. */
export function PlaybackLayout({
  video,
  timeline,
  startSec,
  actions,
}: PlaybackLayoutProps): ReactNode {
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = usePlayback(playerRef, timeline, startSec);
  const status = usePlayerStatus(video.isAvailable);
  const playerHeight = usePlayerHeight();

  return (
    <>
      <View className="bg-scrim" style={{ height: playerHeight }}>
        <PlayerPane playerRef={playerRef} video={video} playback={playback} status={status} />
      </View>
      <TimelineProgress timeline={timeline} positionSec={playback.positionSec} />
      {timeline.length === 0 ? (
        <EmptyTimeline video={video} />
      ) : (
        <PlacesPane
          video={video}
          timeline={timeline}
          playback={playback}
          isPlayerShown={!status.error}
          actions={actions}
        />
      )}
    </>
  );
}
