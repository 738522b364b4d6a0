import type { Bookmark, NewPlanItem, Plan, PlanItem } from '@/shared/api/types';

/** The revision of a plan whose creation is still in the write queue. */
export const UNSYNCED_REVISION = 0;

export type PlanChanges = Partial<Pick<Plan, 'title' | 'startDate' | 'endDate' | 'dayCount'>>;
export type ItemChanges = Partial<Pick<PlanItem, 'day' | 'note' | 'visited'>>;
export type DayAssignment = Pick<PlanItem, 'placeId' | 'day'>;
export type BookmarkTarget = Pick<Bookmark, 'targetType' | 'targetId'>;

// Queued writes are stored on the phone, so a change to these types needs a storage migration.
export type PlanWrite = { planId: string } & (
  | ({ type: 'createPlan' } & Pick<Plan, 'title' | 'startDate' | 'endDate' | 'inviteCode'>)
  | { type: 'updatePlan'; changes: PlanChanges }
  | { type: 'addItems'; items: NewPlanItem[] }
  | { type: 'updateItem'; placeId: string; changes: ItemChanges }
  | { type: 'assignDays'; items: DayAssignment[]; dayCount?: number }
  | { type: 'removeItem'; placeId: string }
  | { type: 'reorderItems'; placeIds: string[] }
);

export type BookmarkWrite = BookmarkTarget &
  (({ type: 'addBookmark' } & Pick<Bookmark, 'video' | 'article'>) | { type: 'removeBookmark' });

export type Write = PlanWrite | BookmarkWrite;

export interface QueuedWrite<Kind extends Write = Write> {
  /** Sent as the `Idempotency-Key` of every attempt. */
  id: string;
  /** Restores the queue's order from storage, whatever the phone's clock does. */
  sequence: number;
  createdAt: string;
  /** The user's words for the write, taken while its plan and places are still in the cache. */
  description: string;
  write: Kind;
}

export function isPlanWrite(write: Write): write is PlanWrite {
  return 'planId' in write;
}

/** Writes with the same partition key are sent one at a time, in order. */
export function getPartitionKey(write: Write): string {
  return isPlanWrite(write) ? write.planId : 'bookmarks';
}

export function getPlanWrites(writes: QueuedWrite[], planId: string): QueuedWrite<PlanWrite>[] {
  return writes.filter(
    (queued): queued is QueuedWrite<PlanWrite> => getPartitionKey(queued.write) === planId,
  );
}

export function isSameTarget(first: BookmarkTarget, second: BookmarkTarget): boolean {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}
