import type { RequestHandler } from 'msw';

import { MAX_OWNED_PLANS, MAX_PLAN_MEMBERS } from '@/shared/api/limits';
import type { InvitePreview, Plan, PlanSummary, User } from '@/shared/api/types';

import { findById } from '../errors';
import { createInviteCode } from '../planRules';
import type { FakeServer } from '../server';
import { getPage, http } from './http';
import { applyWriteOnce } from './idempotency';

function summarizePlan({ items, videos, ...fields }: Plan): PlanSummary {
  return { ...fields, itemCount: items.length };
}

function createInvitePreview(plan: Plan, viewer: User): InvitePreview {
  return {
    planId: plan.id,
    title: plan.title,
    ownerName: findById(plan.members, plan.ownerId).displayName,
    startDate: plan.startDate,
    endDate: plan.endDate,
    itemCount: plan.items.length,
    memberCount: plan.members.length,
    coverUrl: plan.videos[0]?.thumbnailUrl ?? null,
    isMember: plan.memberIds.includes(viewer.id),
    isFull: plan.members.length >= MAX_PLAN_MEMBERS,
  };
}

export function createPlanHandlers(server: FakeServer): RequestHandler[] {
  const { accounts, plans } = server;
  const getUser = (request: Request): User => accounts.authenticateRequest(request).user;

  return [
    http.get('/plans', ({ request, response }) => {
      const summaries = plans.getPlans(getUser(request)).map(summarizePlan);
      return response(200).json(getPage(summaries, request.url, MAX_OWNED_PLANS));
    }),
    http.post('/plans', async ({ request, response }) => {
      const body = await request.json();
      const plan = applyWriteOnce(server, request, {
        type: 'createPlan',
        planId: body.id ?? crypto.randomUUID(),
        title: body.title,
        startDate: body.startDate ?? null,
        endDate: body.endDate ?? null,
        inviteCode: body.inviteCode ?? createInviteCode(),
      });
      return response(201).json(plan);
    }),
    http.get('/plans/{id}', ({ request, params, response }) => {
      const plan = plans.getPlan(getUser(request), params.id);
      const isUnchanged = request.headers.get('If-None-Match') === `"${plan.revision}"`;
      return isUnchanged ? response(304).empty() : response(200).json(plan);
    }),
    http.patch('/plans/{id}', async ({ request, params: { id: planId }, response }) => {
      const changes = (await request.json()) ?? {};
      const plan = applyWriteOnce(server, request, { type: 'updatePlan', planId, changes });
      return response(200).json(plan);
    }),
    http.delete('/plans/{id}', ({ request, params, response }) => {
      plans.deletePlan(getUser(request), params.id);
      return response(204).empty();
    }),
    http.delete('/plans/{id}/members/{userId}', ({ request, params, response }) => {
      const user = getUser(request);
      const plan = plans.removeMember(user, params.id, params.userId);
      return params.userId === user.id ? response(204).empty() : response(200).json(plan);
    }),
    http.put('/plans/{id}/owner', async ({ request, params, response }) => {
      const { userId } = await request.json();
      return response(200).json(plans.transferOwnership(getUser(request), params.id, userId));
    }),
    http.post('/plans/{id}/invite/reset', ({ request, params, response }) =>
      response(200).json(plans.resetInvite(getUser(request), params.id)),
    ),
    http.get('/invites/{code}', ({ request, params, response }) =>
      response(200).json(createInvitePreview(plans.getInvitedPlan(params.code), getUser(request))),
    ),
    http.post('/invites/{code}/join', ({ request, params, response }) =>
      response(200).json(plans.joinPlan(getUser(request), params.code)),
    ),
  ];
}
