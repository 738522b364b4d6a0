import type { Plan, VideoDetail } from '@/shared/api/types';

import { getBody, type Account } from './accounts';

export const JEJU_VIDEO_TITLE = 'Two slow days on Jeju’s east coast';
export const JEJU_FOOD_VIDEO_TITLE = 'Eating across Jeju in 36 hours';
export const BUSAN_VIDEO_TITLE = 'Busan on foot, hill by hill';

interface SeedItem {
  placeId: string;
  sourceVideoId?: string;
  sourceStartSec?: number;
}

/** Returns the first page of the videos of `region` with their timelines, most popular first. */
export async function fetchVideos({ api }: Account, region: string): Promise<VideoDetail[]> {
  const { results } = await getBody(api.GET('/videos', { params: { query: { region } } }));
  return Promise.all(
    results.map(({ id }) => getBody(api.GET('/videos/{id}', { params: { path: { id } } }))),
  );
}

/** Returns up to `count` distinct places from the videos of `region`, as items for `seedPlan`. */
export async function fetchItems(
  account: Account,
  region: string,
  count: number,
): Promise<SeedItem[]> {
  const itemsByPlaceId = new Map<string, SeedItem>();
  for (const video of await fetchVideos(account, region)) {
    for (const { place, startSec } of video.places) {
      const item = { placeId: place.id, sourceVideoId: video.id, sourceStartSec: startSec };
      if (!itemsByPlaceId.has(place.id)) itemsByPlaceId.set(place.id, item);
    }
  }
  return [...itemsByPlaceId.values()].slice(0, count);
}

interface SeedPlanOptions {
  title: string;
  startDate?: string;
  endDate?: string;
  items?: SeedItem[];
  members?: Account[];
}

export async function seedPlan(
  owner: Account,
  { items = [], members = [], ...body }: SeedPlanOptions,
): Promise<Plan> {
  const { id, inviteCode: code } = await getBody(owner.api.POST('/plans', { body }));
  const params = { path: { id } };
  if (items.length > 0) {
    await getBody(owner.api.POST('/plans/{id}/items/batch', { params, body: { items } }));
  }
  for (const member of members) {
    await getBody(member.api.POST('/invites/{code}/join', { params: { path: { code } } }));
  }
  return getBody(owner.api.GET('/plans/{id}', { params }));
}
