import { MAX_OWNED_PLANS, MAX_PLAN_ITEMS, MAX_TITLE_LENGTH } from '@/shared/api/limits';
import type { Plan, User } from '@/shared/api/types';
import type { PlanWrite } from '@/shared/sync/writes';

import { DomainError } from './errors';

const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 10;

export function createInviteCode(): string {
  const randomValues = crypto.getRandomValues(new Uint8Array(INVITE_CODE_LENGTH));
  return Array.from(randomValues, (value) => INVITE_ALPHABET[value % INVITE_ALPHABET.length]).join(
    '',
  );
}

export function requireOwner(plan: Plan, user: User): void {
  if (plan.ownerId !== user.id) throw new DomainError('owner_only');
}

export function enforcePlanLimit(plans: Plan[], userId: string): void {
  const ownedCount = plans.filter(({ ownerId }) => ownerId === userId).length;
  if (ownedCount >= MAX_OWNED_PLANS) throw new DomainError('plan_limit');
}

/** Throws what the real server answers to a `write` by `user` that would result in `plan`. */
export function validateWrite(write: PlanWrite, plan: Plan, user: User): void {
  const { title, startDate, endDate, dayCount, items } = plan;
  if (write.type === 'updatePlan' && Object.keys(write.changes).some((key) => key !== 'dayCount')) {
    requireOwner(plan, user);
  }
  if (write.type === 'updateItem' && !items.some(({ placeId }) => placeId === write.placeId)) {
    throw new DomainError('item_not_found');
  }
  if (!title.trim() || [...title].length > MAX_TITLE_LENGTH) throw new DomainError('invalid');
  if (startDate && endDate && endDate < startDate) throw new DomainError('invalid');
  if (items.length > MAX_PLAN_ITEMS) throw new DomainError('item_limit');
  if (items.some(({ day }) => (day ?? 0) > dayCount)) throw new DomainError('day_out_of_range');
}
