import type { ErrorCode } from '@/shared/api/apiError';
import { getCodeMessage } from '@/shared/api/errorMessages';
import type { Plan } from '@/shared/api/types';

import { getPlanWrites, isPlanWrite, type QueuedWrite, type Write } from '../writes';

export function getRejectionReason(write: Write, code: ErrorCode): string {
  return isPlanWrite(write) && code === 'not_found'
    ? 'The plan was deleted, or you’re no longer a member.'
    : getCodeMessage(code);
}

/**
 * Returns the later `writes` that cannot succeed without `rejected`.
 * `serverPlan` is undefined if the server has no such plan for this user.
 */
export function findDependentWrites(
  rejected: QueuedWrite,
  writes: QueuedWrite[],
  serverPlan: Plan | undefined,
): QueuedWrite[] {
  if (!isPlanWrite(rejected.write)) return [];
  const laterWrites = getPlanWrites(writes, rejected.write.planId).filter(
    ({ id }) => id !== rejected.id,
  );
  if (!serverPlan) return laterWrites;
  if (rejected.write.type !== 'addItems') return [];

  const missingPlaceIds = new Set(rejected.write.items.map(({ place }) => place.id));
  for (const { placeId } of serverPlan.items) missingPlaceIds.delete(placeId);

  const dependentWrites: QueuedWrite[] = [];
  for (const queued of laterWrites) {
    const { write } = queued;
    if (write.type === 'addItems') {
      for (const { place } of write.items) missingPlaceIds.delete(place.id);
    } else if (write.type === 'updateItem' && missingPlaceIds.has(write.placeId)) {
      dependentWrites.push(queued);
    }
  }
  return dependentWrites;
}
