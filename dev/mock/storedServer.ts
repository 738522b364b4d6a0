import { toDateString } from '@/shared/format/dates';
import { addDays } from 'date-fns';

import { createIllustratedCatalog } from './illustratedCatalog';
import { videos } from '../fakes/catalog/videos';
import { jun, mina, sora, type Database } from '../fakes/database';
import { findById } from '../fakes/errors';
import { createSeededPlan } from '../fakes/seededPlan';
import { createFakeServer, type FakeServer } from '../fakes/server';

const DATABASE_KEY = 'seenthere.mockDatabase';

/** One browser cannot invite anyone, so the test logins start with a plan that they share. */
function seedSharedPlan({ catalog, plans }: FakeServer): void {
  const video = findById(catalog.videos, videos.jejuEastCoast.id);
  const travellers = [mina, jun, sora];
  createSeededPlan(plans, {
    members: [jun, sora],
    startDate: toDateString(addDays(new Date(), 12)),
    endDate: toDateString(addDays(new Date(), 14)),
    items: video.places.slice(0, 4).map(({ place }, index) => ({
      place,
      video,
      addedBy: travellers[index % travellers.length],
    })),
  });
}

/** The app's session and cache survive a reload, so the server's data has to as well. */
export function loadServer(): FakeServer {
  const catalog = createIllustratedCatalog();
  const storedText = localStorage.getItem(DATABASE_KEY);
  if (storedText) return createFakeServer(catalog, JSON.parse(storedText) as Database);
  const server = createFakeServer(catalog);
  seedSharedPlan(server);
  return server;
}

export function saveServer({ database }: FakeServer): void {
  localStorage.setItem(DATABASE_KEY, JSON.stringify(database));
}
