import type { Ref } from 'react';

export type PlayerFailure = 'removed' | 'embeddingDisabled' | 'neverReady' | 'playbackError';

export interface VideoPlayerHandle {
  /** Plays from `seconds`. Before the player is ready, the last requested position is queued. */
  seekTo(seconds: number): void;
}

/** A player that fills its parent. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  providerVideoId: string;
  thumbnailUrl: string;
  /** Pauses playback, for example while another screen covers the player. */
  isSuspended?: boolean;
  onTimeChange: (seconds: number) => void;
  onFailure: (failure: PlayerFailure) => void;
}
