import assert from 'node:assert/strict';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import type { Plan, VideoDetail } from '@/shared/api/types';

import {
  assertNoWriteLost,
  assertPhoneEqualsServer,
  assertWritesAppliedOnce,
  assertWritesArrivedInOrder,
} from './convergence/invariants';
import { SimulatedPhone } from './convergence/simulatedPhone';
import { runStep, sequenceArbitrary, type Step } from './convergence/steps';
import { createAccount, getBody, type Account } from './support/accounts';
import { fetchVideos, seedPlan } from './support/seed';

const SEQUENCE_COUNT = Number(process.env.CONVERGENCE_SEQUENCES ?? 20);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const SEQUENCE_TIMEOUT_MS = 30_000;

async function fetchOwnedPlans({ id: userId, api }: Account): Promise<Plan[]> {
  const { results } = await getBody(api.GET('/plans'));
  const owned = results.filter(({ ownerId }) => ownerId === userId);
  return Promise.all(
    owned.map(({ id }) => getBody(api.GET('/plans/{id}', { params: { path: { id } } }))),
  );
}

/** Empties the account, so that the next sequence can use it. */
async function deleteAccountData({ id: userId, api }: Account, videoId: string): Promise<void> {
  for (const { id, ownerId } of (await getBody(api.GET('/plans'))).results) {
    if (ownerId === userId) await getBody(api.DELETE('/plans/{id}', { params: { path: { id } } }));
  }
  const path = { targetType: 'video', targetId: videoId } as const;
  await getBody(api.DELETE('/bookmarks/{targetType}/{targetId}', { params: { path } }));
}

async function drainQueue(phone: SimulatedPhone): Promise<void> {
  phone.link.isConnected = true;
  phone.link.pendingDropCount = 0;
  // The first flush can join an attempt that has already failed.
  await phone.engine.queue.flushWrites();
  await phone.engine.queue.flushWrites();
  assert.deepEqual(phone.reportedErrors, []);
  assert.deepEqual(phone.getState().writes, []);
}

async function checkSequence(steps: Step[], phones: SimulatedPhone[], video: VideoDetail) {
  const [owner, ...members] = phones.map(({ account }) => account);
  const sharedPlan = await seedPlan(owner!, { title: 'Shared plan', members });
  await Promise.all(phones.map((phone) => phone.startApp()));
  await Promise.all(
    phones.map(({ engine }) => engine.synchronize().then(() => engine.persistState())),
  );

  for (const step of steps) await runStep(step, phones[step.phoneIndex]!, video);
  await Promise.all(phones.map(drainQueue));
  await Promise.all(phones.map(({ engine }) => engine.synchronize()));

  const serverPlans = (
    await Promise.all(phones.map(({ account }) => fetchOwnedPlans(account)))
  ).flat();
  for (const phone of phones) {
    await assertPhoneEqualsServer(phone, serverPlans);
    assertNoWriteLost(phone);
    assertWritesArrivedInOrder(phone);
  }
  for (const plan of serverPlans) {
    assertWritesAppliedOnce(phones, plan.id === sharedPlan.id ? sharedPlan : undefined, plan);
  }
}

test('three queues converge through disconnections, lost replies and restarts', async () => {
  test.setTimeout(SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS);
  const accounts = [
    await createAccount('Mina'),
    await createAccount('Jun'),
    await createAccount('Sora'),
  ];
  const video = (await fetchVideos(accounts[0]!, 'Jeju'))[0]!;
  const totals = { steps: 0, writes: 0, accepted: 0, replayed: 0 };

  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const phones = accounts.map((account) => new SimulatedPhone(account));
    try {
      await checkSequence(steps, phones, video);
    } finally {
      await Promise.all(phones.map((phone) => phone.killApp()));
      await Promise.all(accounts.map((account) => deleteAccountData(account, video.id)));
    }
    totals.steps += steps.length;
    for (const { enqueuedWrites, link } of phones) {
      totals.writes += enqueuedWrites.length;
      totals.accepted += link.acceptedBodiesByWriteId.size;
      totals.replayed += link.replayCount;
    }
  });
  // `--repeat-each` spreads a long run over several workers, each with a seed of its own.
  const seed = SEED + test.info().repeatEachIndex;
  await fc.assert(property, {
    numRuns: SEQUENCE_COUNT,
    seed,
    includeErrorInReport: true,
    // Shrinking must stop before the test's timeout, which would hide the counterexample.
    interruptAfterTimeLimit: test.info().timeout / 2,
    markInterruptAsFailure: true,
  });

  console.info({ sequences: SEQUENCE_COUNT, seed, ...totals });
  expect(totals.replayed, 'the sequences include retries of accepted writes').toBeGreaterThan(0);
});
