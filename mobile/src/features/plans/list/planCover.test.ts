import { places, videos } from '@test/fixtures';
import { seedPlan } from '@test/seed';

import { defaultCovers } from './defaultCovers';
import { assignCovers, getPlanCover } from './planCover';

const beachItem = { place: places.hamdeokBeach, video: videos.jejuEastCoast };
const noodleItem = { place: places.noodleStreet, video: videos.jejuFood };

it('uses the thumbnail of the first source video', () => {
  const plan = seedPlan({ items: [beachItem, noodleItem] });

  expect(getPlanCover(plan)).toBe(videos.jejuEastCoast.thumbnailUrl);
});

it('skips a thumbnail that an earlier plan in the list has', () => {
  const plans = [seedPlan({ items: [beachItem] }), seedPlan({ items: [beachItem, noodleItem] })];

  expect(assignCovers(plans)[1]?.cover).toBe(videos.jejuFood.thumbnailUrl);
});

it('uses each illustration once in a list of 50 plans', () => {
  const plans = Array.from({ length: 50 }, () => seedPlan());

  const covers = assignCovers(plans).flatMap(({ cover }) => cover ?? []);

  expect(covers).toHaveLength(new Set(defaultCovers).size);
});
