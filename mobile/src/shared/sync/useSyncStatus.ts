import { useSelector } from 'react-redux';

import type { SyncState } from './store';
import { getPlanWrites, isSameTarget, type BookmarkTarget } from './writes';

/** Returns whether the phone has no connection, or the server is slow or unreachable. */
export function useIsOffline(): boolean {
  return useSelector((state: SyncState) => state.isOffline);
}

export function useSyncStatus(): { isOffline: boolean; pendingCount: number } {
  const isOffline = useIsOffline();
  const pendingCount = useSelector((state: SyncState) => state.writes.length);
  return { isOffline, pendingCount };
}

interface PlanSyncStatus {
  hasPendingWrites: boolean;
  /** The server does not have the plan yet, so its invite link does not work. */
  isCreationPending: boolean;
}

export function usePlanSyncStatus(planId: string): PlanSyncStatus {
  const firstWriteType = useSelector(
    (state: SyncState) => getPlanWrites(state.writes, planId)[0]?.write.type,
  );
  return {
    hasPendingWrites: firstWriteType !== undefined,
    isCreationPending: firstWriteType === 'createPlan',
  };
}

export function useIsBookmarkPending(target: BookmarkTarget): boolean {
  return useSelector((state: SyncState) =>
    state.writes.some(({ write }) => write.type === 'addBookmark' && isSameTarget(write, target)),
  );
}
