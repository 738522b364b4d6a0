import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Plan, VideoDetail } from '@/shared/api/types';
import type { Write } from '@/shared/sync/writes';

import type { SimulatedPhone } from './simulatedPhone';
import { createNewItem } from '../../dev/fakes/newItem';
import { createInviteCode } from '../../dev/fakes/planRules';

export const PHONE_COUNT = 3;
/** With few places, the phones often edit the same item. */
const PLACE_COUNT = 5;

const editWeights = {
  createPlan: 1,
  renamePlan: 1,
  setDayCount: 1,
  addItems: 6,
  writeNote: 2,
  markVisited: 1,
  moveToDay: 1,
  assignDays: 1,
  removeItem: 4,
  reorderItems: 2,
  addBookmark: 1,
  removeBookmark: 1,
};
const eventWeights = {
  disconnect: 2,
  reconnect: 3,
  dropReply: 4,
  restart: 2,
  crashWhileDequeuing: 1,
};

type EditName = keyof typeof editWeights;
type StepName = EditName | keyof typeof eventWeights;

const weightedNames = Object.entries({ ...editWeights, ...eventWeights }).map(([name, weight]) => ({
  arbitrary: fc.constant(name as StepName),
  weight,
}));

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  name: fc.oneof(...weightedNames),
  planIndex: fc.nat(2),
  placeIndices: fc.shuffledSubarray([...Array(PLACE_COUNT).keys()], { minLength: 1, maxLength: 3 }),
  day: fc.integer({ min: 1, max: 3 }),
  /** Otherwise the next step starts while this one's requests are in flight. */
  shouldWait: fc.boolean(),
});

export const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `plan` is what the phone shows, so that edits refer to items that may since have gone. */
function createWrite(
  name: EditName,
  { placeIndices, day }: Step,
  plan: Plan,
  video: VideoDetail,
): Write {
  const planId = plan.id;
  const rows = placeIndices.map((index) => video.places[index]!);
  const placeIds = rows.map(({ place }) => place.id);
  const placeId = plan.items[placeIndices[0]! % plan.items.length]?.placeId ?? placeIds[0]!;
  const text = randomUUID();
  const target = { targetType: 'video', targetId: video.id } as const;
  const writes: Record<EditName, Write> = {
    createPlan: {
      type: 'createPlan',
      planId: randomUUID(),
      title: text,
      startDate: null,
      endDate: null,
      inviteCode: createInviteCode(),
    },
    renamePlan: { type: 'updatePlan', planId, changes: { title: text } },
    setDayCount: { type: 'updatePlan', planId, changes: { dayCount: day } },
    addItems: {
      type: 'addItems',
      planId,
      items: rows.map(({ place, startSec }) => createNewItem(place, video, startSec)),
    },
    writeNote: { type: 'updateItem', planId, placeId, changes: { note: text } },
    markVisited: { type: 'updateItem', planId, placeId, changes: { visited: true } },
    moveToDay: { type: 'updateItem', planId, placeId, changes: { day } },
    assignDays: {
      type: 'assignDays',
      planId,
      dayCount: day,
      items: placeIds.map((id) => ({ placeId: id, day })),
    },
    removeItem: { type: 'removeItem', planId, placeId },
    reorderItems: { type: 'reorderItems', planId, placeIds },
    addBookmark: { type: 'addBookmark', ...target, video, article: null },
    removeBookmark: { type: 'removeBookmark', ...target },
  };
  return writes[name];
}

export async function runStep(
  step: Step,
  phone: SimulatedPhone,
  video: VideoDetail,
): Promise<void> {
  switch (step.name) {
    case 'disconnect':
      phone.link.isConnected = false;
      break;
    case 'reconnect':
      phone.link.isConnected = true;
      void phone.engine.synchronize();
      break;
    case 'dropReply':
      phone.link.pendingDropCount += 1;
      break;
    case 'restart':
      await phone.killApp();
      await phone.startApp();
      break;
    case 'crashWhileDequeuing':
      await phone.killAppWhileDequeuing();
      await phone.startApp();
      break;
    default: {
      const plans = phone.engine.views.getPlans();
      const plan = plans[step.planIndex % plans.length]!;
      await phone.enqueueWrite(createWrite(step.name, step, plan, video));
    }
  }
  if (step.shouldWait) await phone.link.waitForRequests();
}
