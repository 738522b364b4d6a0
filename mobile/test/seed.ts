import type { Article, Place, Plan, VideoDetail } from '@/shared/api/types';

import { server } from './environment';
import { mina, places } from './fixtures';
import { createSeededPlan, type PlanSeed } from '../../dev/fakes/seededPlan';

export function seedPlan(seed: PlanSeed = {}): Plan {
  return createSeededPlan(server.plans, seed);
}

/** Adds "Place 1" to "Place `count`", on a grid over Jeju, to the catalog. */
export function seedPlaces(count: number): Place[] {
  const newPlaces = Array.from({ length: count }, (_, index) => ({
    ...places.hamdeokBeach,
    id: crypto.randomUUID(),
    name: `Place ${index + 1}`,
    lat: 33.25 + Math.floor(index / 20) * 0.02,
    lng: 126.2 + (index % 20) * 0.035,
  }));
  server.catalog.places.push(...newPlaces);
  return newPlaces;
}

export function seedBookmark(target: VideoDetail | Article, user = mina): void {
  const targetType = 'kind' in target ? 'article' : 'video';
  server.bookmarks.addBookmark(user, { targetType, targetId: target.id });
}
