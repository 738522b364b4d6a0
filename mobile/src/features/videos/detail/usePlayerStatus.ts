import { useState } from 'react';

import type { PlayerFailure } from '@/platform/videoPlayer/types';
import { useSyncEngine } from '@/shared/sync/useSyncEngine';
import { useIsOffline } from '@/shared/sync/useSyncStatus';

export type PlayerError = PlayerFailure | 'offline';

export interface PlayerStatus {
  /** Why the player is not shown. */
  error: PlayerError | null;
  handleProgress: () => void;
  handleFailure: (failure: PlayerFailure) => void;
  retry: () => void;
}

export function usePlayerStatus(isVideoAvailable: boolean): PlayerStatus {
  const syncEngine = useSyncEngine();
  const isOffline = useIsOffline();
  const [state, setState] = useState<PlayerFailure | 'idle' | 'started'>('idle');

  function getError(): PlayerError | null {
    if (!isVideoAvailable) return 'removed';
    // A video that has started can continue from its buffer, or while only our server is down.
    if (state === 'started') return null;
    if (isOffline) return 'offline';
    return state === 'idle' ? null : state;
  }

  return {
    error: getError(),
    handleProgress: () => setState('started'),
    handleFailure: setState,
    retry() {
      void syncEngine.synchronize();
      setState('idle');
    },
  };
}
