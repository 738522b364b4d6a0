import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode, type Ref } from 'react';

import { openInBrowser } from '@/platform/openInBrowser';
import { useServices } from '@/platform/services';
import type { VideoPlayerHandle } from '@/platform/videoPlayer/types';
import type { Video } from '@/shared/api/types';

import { getYouTubeUrl } from '../youTubeLink';
import { PlayerErrorPanel } from './PlayerErrorPanel';
import type { Playback } from './usePlayback';
import type { PlayerStatus } from './usePlayerStatus';

interface PlayerPaneProps {
  playerRef: Ref<VideoPlayerHandle>;
  video: Video;
  playback: Playback;
  status: PlayerStatus;
}

export function PlayerPane({ playerRef, video, playback, status }: PlayerPaneProps): ReactNode {
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const { providerVideoId, thumbnailUrl } = video;

  const resumePlayback = useEffectEvent(playback.resumePlayback);
  useEffect(() => {
    if (!status.error) resumePlayback();
  }, [status.error]);

  if (status.error) {
    return (
      <PlayerErrorPanel
        error={status.error}
        thumbnailUrl={thumbnailUrl}
        onRetry={status.retry}
        onOpenYouTube={() =>
          openInBrowser(getYouTubeUrl({ providerVideoId, startSec: playback.positionSec.get() }))
        }
      />
    );
  }
  return (
    <VideoPlayer
      ref={playerRef}
      providerVideoId={providerVideoId}
      thumbnailUrl={thumbnailUrl}
      isSuspended={!isFocused}
      onTimeChange={(seconds) => {
        status.handleProgress();
        playback.handleTimeChange(seconds);
      }}
      onFailure={status.handleFailure}
    />
  );
}
