import type { Article, Place, Plan, User, VideoDetail } from '@/shared/api/types';
import type { ItemChanges, PlanChanges } from '@/shared/sync/writes';

import { createInviteCode } from '../../dev/fakes/planRules';
import { server } from './environment';
import { createNewItem, mina, places } from './fixtures';

type SeedItem = Place | (ItemChanges & { place: Place; video?: VideoDetail; addedBy?: User });

interface PlanSeed extends PlanChanges {
  owner?: User;
  /** The members besides `owner`. */
  members?: User[];
  items?: SeedItem[];
}

function seedItem(planId: string, owner: User, item: SeedItem): void {
  const { place, video, addedBy = owner, ...changes } = 'place' in item ? item : { place: item };
  const startSec = video?.places.find((row) => row.place.id === place.id)?.startSec;
  const items = [createNewItem(place, video, startSec)];
  server.plans.applyWrite(addedBy, { type: 'addItems', planId, items });
  if (Object.keys(changes).length === 0) return;
  server.plans.applyWrite(addedBy, { type: 'updateItem', planId, placeId: place.id, changes });
}

/** Creates a plan on the server. */
export function seedPlan(seed: PlanSeed = {}): Plan {
  const { owner = mina, members = [], items = [], dayCount } = seed;
  const { title = 'Jeju with the crew', startDate = null, endDate = null } = seed;
  const planId = crypto.randomUUID();
  const inviteCode = createInviteCode();
  const { plans } = server;

  plans.applyWrite(owner, { type: 'createPlan', planId, title, startDate, endDate, inviteCode });
  if (dayCount) plans.applyWrite(owner, { type: 'updatePlan', planId, changes: { dayCount } });
  for (const member of members) plans.joinPlan(member, inviteCode);
  for (const item of items) seedItem(planId, owner, item);
  return plans.getPlan(owner, planId);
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
