import type { RequestHandler } from 'msw';

import type { NewPlanItem, PlanItem } from '@/shared/api/types';

import { DomainError } from '../errors';
import { createNewItem } from '../newItem';
import type { FakeServer } from '../server';
import { http } from './http';
import { applyWriteOnce } from './idempotency';

type ItemRequest = Pick<PlanItem, 'placeId'> &
  Partial<Pick<PlanItem, 'sourceVideoId' | 'sourceStartSec'>>;

export function createItemHandlers(server: FakeServer): RequestHandler[] {
  const { accounts, catalog, database, plans } = server;

  function resolveItem({ placeId, sourceVideoId, sourceStartSec }: ItemRequest): NewPlanItem {
    const place = [...catalog.places, ...database.travellerPlaces].find(({ id }) => id === placeId);
    if (!place) throw new DomainError('place_not_found');
    const video = catalog.videos.find(({ id }) => id === sourceVideoId);
    return createNewItem(place, video, sourceStartSec);
  }

  return [
    http.post('/plans/{id}/items', async ({ request, params: { id: planId }, response }) => {
      const item = resolveItem(await request.json());
      const { items } = plans.getPlan(accounts.authenticateRequest(request).user, planId);
      if (items.some(({ placeId }) => placeId === item.place.id)) {
        throw new DomainError('duplicate_item');
      }
      const plan = applyWriteOnce(server, request, { type: 'addItems', planId, items: [item] });
      return response(201).json(plan);
    }),
    http.post('/plans/{id}/items/batch', async ({ request, params: { id: planId }, response }) => {
      const items = (await request.json()).items.map(resolveItem);
      const plan = applyWriteOnce(server, request, { type: 'addItems', planId, items });
      return response(200).json(plan);
    }),
    http.patch('/plans/{id}/items/batch', async ({ request, params: { id: planId }, response }) => {
      const { dayCount, items: assignments = [] } = (await request.json()) ?? {};
      const items = assignments.map(({ placeId, day = null }) => ({ placeId, day }));
      const plan = applyWriteOnce(server, request, { type: 'assignDays', planId, items, dayCount });
      return response(200).json(plan);
    }),
    http.put('/plans/{id}/items/order', async ({ request, params: { id: planId }, response }) => {
      const { placeIds } = await request.json();
      const plan = applyWriteOnce(server, request, { type: 'reorderItems', planId, placeIds });
      return response(200).json(plan);
    }),
    http.patch('/plans/{id}/items/{placeId}', async ({ request, params, response }) => {
      const { id: planId, placeId } = params;
      const changes = (await request.json()) ?? {};
      const plan = applyWriteOnce(server, request, {
        type: 'updateItem',
        planId,
        placeId,
        changes,
      });
      return response(200).json(plan);
    }),
    http.delete('/plans/{id}/items/{placeId}', ({ request, params, response }) => {
      const { id: planId, placeId } = params;
      const plan = applyWriteOnce(server, request, { type: 'removeItem', planId, placeId });
      return response(200).json(plan);
    }),
  ];
}
