import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { Plan } from '@/shared/api/types';
import { applyBookmarkWrites } from '@/shared/sync/queue/applyBookmarkWrites';
import { applyPlanWrite } from '@/shared/sync/queue/applyPlanWrite';
import { getPartitionKey, getPlanWrites } from '@/shared/sync/writes';

import type { SimulatedPhone } from './simulatedPhone';
import { getBody } from '../support/accounts';

// These use `assert`, because Playwright keeps a report step for every `expect` of a long run.

function getContent(plan: Plan | undefined) {
  return plan && { ...plan, revision: 0, createdAt: '', updatedAt: '' };
}

function indexById(plans: Plan[]): Record<string, Plan> {
  return Object.fromEntries(plans.map((plan) => [plan.id, plan]));
}

export async function assertPhoneEqualsServer(phone: SimulatedPhone, serverPlans: Plan[]) {
  const { account, engine, enqueuedWrites } = phone;
  const joinedPlans = serverPlans.filter(({ memberIds }) => memberIds.includes(account.id));
  assert.deepEqual(indexById(engine.views.getPlans()), indexById(joinedPlans));

  const { results: bookmarks } = await getBody(account.api.GET('/bookmarks'));
  assert.deepEqual(engine.bookmarks.getBookmarks(), bookmarks);
  assert.equal(bookmarks.length, applyBookmarkWrites([], enqueuedWrites).length);
}

/** Every write was either accepted by the server or named in a rejection. */
export function assertNoWriteLost(phone: SimulatedPhone): void {
  const unacceptedDescriptions = phone.enqueuedWrites
    .filter(({ id }) => !phone.link.acceptedBodiesByWriteId.has(id))
    .map(({ description }) => description);
  const reportedDescriptions = phone
    .getState()
    .rejections.flatMap(({ descriptions }) => descriptions);
  assert.deepEqual(reportedDescriptions.sort(), unacceptedDescriptions.sort());
}

export function assertWritesArrivedInOrder({ enqueuedWrites, link }: SimulatedPhone): void {
  const acceptedIds = [...link.acceptedBodiesByWriteId.keys()];
  for (const partitionKey of new Set(enqueuedWrites.map(({ write }) => getPartitionKey(write)))) {
    const enqueuedIds = enqueuedWrites
      .filter(
        ({ id, write }) => getPartitionKey(write) === partitionKey && acceptedIds.includes(id),
      )
      .map(({ id }) => id);
    assert.deepEqual(
      acceptedIds.filter((id) => enqueuedIds.includes(id)),
      enqueuedIds,
    );
  }
}

/**
 * Replays the history of `finalPlan`. Each revision must be exactly one write's first acceptance:
 * a write that was applied twice would leave a revision that no write accounts for.
 */
export function assertWritesAppliedOnce(
  phones: SimulatedPhone[],
  initialPlan: Plan | undefined,
  finalPlan: Plan,
): void {
  const acceptances = phones.flatMap(({ account, enqueuedWrites, link }) =>
    getPlanWrites(enqueuedWrites, finalPlan.id).flatMap((queued) => {
      const reply = link.acceptedBodiesByWriteId.get(queued.id) as Plan | undefined;
      const applyTo = (plan?: Plan) => getContent(applyPlanWrite(plan, queued, account));
      return reply ? { reply, applyTo } : [];
    }),
  );
  for (const { reply, applyTo } of acceptances) assert.deepEqual(applyTo(reply), getContent(reply));

  let plan = initialPlan;
  const firstRevision = initialPlan ? initialPlan.revision + 1 : acceptances[0]!.reply.revision;
  for (let revision = firstRevision; revision <= finalPlan.revision; revision += 1) {
    const cause = acceptances.find(
      ({ reply, applyTo }) =>
        reply.revision === revision && isDeepStrictEqual(applyTo(plan), getContent(reply)),
    );
    assert.ok(cause, `No write accounts for revision=${revision}.`);
    plan = cause.reply;
  }
  assert.deepEqual(plan, finalPlan);
}
