import type { Place, Plan, User, VideoDetail } from '@/shared/api/types';
import type { ItemChanges, PlanChanges } from '@/shared/sync/writes';

import { mina } from './database';
import { createNewItem } from './newItem';
import { createInviteCode } from './planRules';
import type { FakePlans } from './plans';

type SeedItem = Place | (ItemChanges & { place: Place; video?: VideoDetail; addedBy?: User });

export interface PlanSeed extends PlanChanges {
  owner?: User;
  /** The members besides `owner`. */
  members?: User[];
  items?: SeedItem[];
}

function seedItem(plans: FakePlans, planId: string, owner: User, item: SeedItem): void {
  const { place, video, addedBy = owner, ...changes } = 'place' in item ? item : { place: item };
  const startSec = video?.places.find((row) => row.place.id === place.id)?.startSec;
  const items = [createNewItem(place, video, startSec)];
  plans.applyWrite(addedBy, { type: 'addItems', planId, items });
  if (Object.keys(changes).length === 0) return;
  plans.applyWrite(addedBy, { type: 'updateItem', planId, placeId: place.id, changes });
}

export function createSeededPlan(plans: FakePlans, seed: PlanSeed): Plan {
  const { owner = mina, members = [], items = [], dayCount } = seed;
  const { title = 'Jeju with the crew', startDate = null, endDate = null } = seed;
  const planId = crypto.randomUUID();
  const inviteCode = createInviteCode();

  plans.applyWrite(owner, { type: 'createPlan', planId, title, startDate, endDate, inviteCode });
  if (dayCount) plans.applyWrite(owner, { type: 'updatePlan', planId, changes: { dayCount } });
  for (const member of members) plans.joinPlan(member, inviteCode);
  for (const item of items) seedItem(plans, planId, owner, item);
  return plans.getPlan(owner, planId);
}
