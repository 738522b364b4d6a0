import type { Plan } from '@/shared/api/types';
import type { PlanWrite } from '@/shared/sync/writes';

import type { FakeServer } from '../server';

/** Applies `write` as the user of `request`, unless its `Idempotency-Key` has been committed. */
export function applyWriteOnce(server: FakeServer, request: Request, write: PlanWrite): Plan {
  const { accounts, database, plans } = server;
  const { user } = accounts.authenticateRequest(request);
  const key = request.headers.get('Idempotency-Key');
  const replayedPlanId = key && database.planIdsByIdempotencyKey[key];
  if (replayedPlanId) return plans.getPlan(user, replayedPlanId);

  const plan = plans.applyWrite(user, write);
  if (key) database.planIdsByIdempotencyKey[key] = plan.id;
  return plan;
}
