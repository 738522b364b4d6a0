import type { PlanEventName } from '@/platform/realtime/types';
import { MAX_PLAN_MEMBERS } from '@/shared/api/limits';
import type { Member, Plan, User } from '@/shared/api/types';
import { applyPlanWrite } from '@/shared/sync/queue/applyPlanWrite';
import type { PlanWrite } from '@/shared/sync/writes';

import type { Database } from './database';
import { DomainError, findById } from './errors';
import { createInviteCode, enforcePlanLimit, requireOwner, validateWrite } from './planRules';
import type { FakeRealtime } from './realtime';

const eventNamesByWriteType: Record<PlanWrite['type'], PlanEventName> = {
  createPlan: 'plan:updated',
  updatePlan: 'plan:updated',
  addItems: 'item:added',
  updateItem: 'item:updated',
  assignDays: 'item:updated',
  removeItem: 'item:removed',
  reorderItems: 'items:reordered',
};

/** The plan operations. Each acts as `user`, checks the real server's rules and emits its event. */
export class FakePlans {
  private readonly database: Database;
  private readonly realtime: FakeRealtime;

  constructor(database: Database, realtime: FakeRealtime) {
    this.database = database;
    this.realtime = realtime;
  }

  getPlans(user: User): Plan[] {
    return this.database.plans.filter(({ memberIds }) => memberIds.includes(user.id));
  }

  getPlan(user: User, planId: string): Plan {
    return findById(this.getPlans(user), planId);
  }

  getInvitedPlan(code: string): Plan {
    const plan = this.database.plans.find(({ inviteCode }) => inviteCode === code.toUpperCase());
    if (!plan) throw new DomainError('invite_expired');
    return plan;
  }

  /** The convergence test checks `applyPlanWrite` against the real server. */
  applyWrite(user: User, write: PlanWrite): Plan {
    const previous = write.type === 'createPlan' ? undefined : this.getPlan(user, write.planId);
    if (!previous) enforcePlanLimit(this.database.plans, user.id);
    if (!previous && this.database.plans.some(({ id }) => id === write.planId)) {
      throw new DomainError('conflict');
    }
    const plan = applyPlanWrite(previous, { write, createdAt: new Date().toISOString() }, user);
    if (!plan) throw new DomainError('not_found');
    validateWrite(write, plan, user);
    return this.saveRevision(plan, eventNamesByWriteType[write.type]);
  }

  deletePlan(user: User, planId: string): void {
    const plan = this.getPlan(user, planId);
    requireOwner(plan, user);
    this.database.plans = this.database.plans.filter(({ id }) => id !== planId);
    this.realtime.emitEvent('plan:deleted', { planId, revision: plan.revision + 1 });
  }

  joinPlan({ id, displayName }: User, code: string): Plan {
    const plan = this.getInvitedPlan(code);
    if (plan.memberIds.includes(id)) return plan;
    if (plan.members.length >= MAX_PLAN_MEMBERS) throw new DomainError('member_limit');
    return this.saveMembers(plan, [...plan.members, { id, displayName }]);
  }

  /** With the id of `user` as `memberId`, the user leaves. */
  removeMember(user: User, planId: string, memberId: string): Plan {
    const plan = this.getPlan(user, planId);
    const isLeaving = memberId === user.id;
    if (!isLeaving) requireOwner(plan, user);
    if (memberId === plan.ownerId) throw new DomainError('owner_cannot_leave');
    const inviteCode = isLeaving ? plan.inviteCode : createInviteCode();
    const members = plan.members.filter(({ id }) => id !== memberId);
    return this.saveMembers({ ...plan, inviteCode }, members);
  }

  transferOwnership(user: User, planId: string, memberId: string): Plan {
    const plan = this.getPlan(user, planId);
    requireOwner(plan, user);
    const ownerId = findById(plan.members, memberId).id;
    enforcePlanLimit(this.database.plans, ownerId);
    return this.saveRevision({ ...plan, ownerId }, 'member:changed');
  }

  resetInvite(user: User, planId: string): Plan {
    const plan = this.getPlan(user, planId);
    requireOwner(plan, user);
    return this.saveRevision({ ...plan, inviteCode: createInviteCode() }, 'plan:updated');
  }

  saveMembers(plan: Plan, members: Member[]): Plan {
    const memberIds = members.map(({ id }) => id);
    return this.saveRevision({ ...plan, members, memberIds }, 'member:changed');
  }

  private saveRevision(plan: Plan, eventName: PlanEventName): Plan {
    const saved = { ...plan, revision: plan.revision + 1, updatedAt: new Date().toISOString() };
    const index = this.database.plans.findIndex(({ id }) => id === plan.id);
    if (index === -1) this.database.plans.unshift(saved);
    else this.database.plans[index] = saved;
    this.realtime.emitEvent(eventName, { planId: saved.id, revision: saved.revision });
    return saved;
  }
}
