import type { RequestHandler } from 'msw';

import type { SlotResult } from '@/shared/api/types';

import type { Catalog } from '../catalog/catalog';
import { DomainError, findById } from '../errors';
import type { FakeServer } from '../server';
import { getPage, http } from './http';

/** Steps through the playable videos instead of drawing at random, so that tests are repeatable. */
function createSlotResult(catalog: Catalog, spinIndex: number): SlotResult {
  const videos = catalog.videos.filter(({ isAvailable }) => isAvailable);
  const video = videos[spinIndex % videos.length];
  const mood = video?.moods[0];
  if (!video || !mood) throw new DomainError('empty_catalog');
  return {
    id: crypto.randomUUID(),
    createdAt: new Date().toISOString(),
    regionId: video.regionId,
    region: findById(catalog.regions, video.regionId),
    mood,
    tripLength: video.tripLength,
    videoId: video.id,
    video,
  };
}

export function createSlotHandlers({ accounts, catalog, database }: FakeServer): RequestHandler[] {
  function getResults(request: Request): SlotResult[] {
    return (database.slotResultsByUserId[accounts.authenticateRequest(request).user.id] ??= []);
  }

  return [
    http.get('/slot-results', ({ request, response }) =>
      response(200).json(getPage(getResults(request), request.url)),
    ),
    http.post('/slot-results', ({ request, response }) => {
      const results = getResults(request);
      const result = createSlotResult(catalog, results.length);
      results.unshift(result);
      return response(201).json(result);
    }),
  ];
}
