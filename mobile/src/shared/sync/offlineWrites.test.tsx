import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { MAX_PLAN_ITEMS } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import {
  fillField,
  goOffline,
  goOnline,
  openPlan,
  openVideo,
  pressButton,
  pressCard,
  pressControl,
  setAppState,
} from '@test/actions';
import { network, server } from '@test/environment';
import { createNewItem, jun, mina, places, videos } from '@test/fixtures';
import { renderApp, restartApp } from '@test/renderApp';
import { seedPlaces, seedPlan } from '@test/seed';

const video = videos.jejuEastCoast;
const beach = places.hamdeokBeach;
const ADD_DESCRIPTION = 'Add Hamdeok Beach to “Jeju”';

it('sends the edits made offline once and in order, after a restart', async () => {
  await renderApp();
  await openVideo(videos.busanOnFoot);
  await goOffline();

  await pressButton(`Bookmark: ${videos.busanOnFoot.title}`);
  await pressButton('Add all');
  await pressButton('New plan');
  await fillField('Title', 'Draft');
  await pressButton('Create plan');
  await restartApp();
  await openPlan({ title: 'Draft' });
  await pressCard('Haeundae Beach, added by');
  await pressButton('Move up');
  await pressButton('Close');
  await pressCard('Gamcheon Culture Village, added by');
  await pressButton('Remove from plan');
  await pressButton('Plan options');
  await pressButton('Rename');
  await fillField('Title', 'Busan weekend');
  await pressButton('Save');
  await restartApp();
  const receivedWrites: string[] = [];
  network.interceptRequests(/^(?!GET)\w+ \/plans/, (forward) => {
    receivedWrites.push(network.requests.at(-1)!);
    return forward();
  });
  await goOnline();

  const [plan] = server.plans.getPlans(mina) as [Plan];
  expect(receivedWrites).toEqual([
    'POST /plans',
    `POST /plans/${plan.id}/items/batch`,
    `PUT /plans/${plan.id}/items/order`,
    `DELETE /plans/${plan.id}/items/${places.gamcheonVillage.id}`,
    `PATCH /plans/${plan.id}`,
  ]);
  expect(plan).toMatchObject({
    title: 'Busan weekend',
    items: [{ placeId: places.haeundaeBeach.id }, { placeId: places.jagalchiMarket.id }],
  });
  expect(server.bookmarks.getBookmarks(mina)).toMatchObject([{ targetId: videos.busanOnFoot.id }]);
});

it('sends a removal that waits for Undo when the app enters the background', async () => {
  const plan = seedPlan({ items: [beach] });
  await renderApp();
  await openPlan(plan);
  await pressCard('Hamdeok Beach, added by');
  await pressButton('Remove from plan');

  await setAppState('background');

  expect(server.plans.getPlan(mina, plan.id).items).toEqual([]);
});

describe('a place added to a friend’s plan', () => {
  let planId: string;

  const getServerItems = () => server.plans.getPlan(jun, planId).items;

  async function addBeach(): Promise<void> {
    await pressButton('Add to plan: Hamdeok Beach');
    await pressControl('checkbox', /^Jeju/);
    await pressButton('Save');
  }

  beforeEach(async () => {
    planId = seedPlan({ title: 'Jeju', owner: jun, members: [mina] }).id;
    await renderApp();
    await openVideo(video);
  });

  describe('while offline', () => {
    beforeEach(async () => {
      await goOffline();
      await addBeach();
      await pressButton('Back');
    });

    it('is counted in the Offline banner', () => {
      expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
    });

    it('is marked as pending', async () => {
      await openPlan({ title: 'Jeju' });

      expect(
        screen.getByRole('button', { name: /^Hamdeok Beach.*waiting to sync/ }),
      ).toBeOnTheScreen();
    });

    it.each([
      [
        'is full',
        'This plan is full.',
        () => {
          const items = seedPlaces(MAX_PLAN_ITEMS).map((place) => createNewItem(place));
          server.plans.applyWrite(jun, { type: 'addItems', planId, items });
        },
      ],
      ['is deleted', /plan was deleted/, () => server.plans.deletePlan(jun, planId)],
      [
        'has removed the user',
        /no longer a member/,
        () => server.plans.removeMember(jun, planId, mina.id),
      ],
    ])('is reported by name if the plan %s', async (_, reason, changePlan) => {
      changePlan();

      await goOnline();

      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.getByText(ADD_DESCRIPTION)).toBeOnTheScreen();
    });

    it('stays reported across restarts until the report is dismissed', async () => {
      server.plans.deletePlan(jun, planId);
      await goOnline();
      await restartApp();

      await pressButton('Dismiss unsaved changes');
      await restartApp();

      expect(screen.queryByText(ADD_DESCRIPTION)).not.toBeOnTheScreen();
    });

    it('says that it is already in the plan if the friend added it first', async () => {
      server.plans.applyWrite(jun, { type: 'addItems', planId, items: [createNewItem(beach)] });

      await goOnline();

      expect(screen.getByText('Already in this plan.')).toBeOnTheScreen();
      expect(screen.queryByText(ADD_DESCRIPTION)).not.toBeOnTheScreen();
    });

    it('keeps its later edits if the friend added it first', async () => {
      await openPlan({ title: 'Jeju' });
      await pressControl('checkbox', 'Visited Hamdeok Beach');
      server.plans.applyWrite(jun, { type: 'addItems', planId, items: [createNewItem(beach)] });

      await goOnline();

      expect(getServerItems()).toMatchObject([{ addedBy: jun.id, visited: true }]);
    });
  });

  describe('whose reply is lost', () => {
    beforeEach(async () => {
      const endFault = network.dropReplies('POST');
      await addBeach();
      await goOffline();
      endFault();
    });

    it('is not added twice by the retry', async () => {
      const planAfterFirstAttempt = server.plans.getPlan(jun, planId);

      await goOnline();

      expect(network.getRequests('POST').length).toBeGreaterThan(1);
      expect(server.plans.getPlan(jun, planId)).toEqual(planAfterFirstAttempt);
    });

    it('is not restored by the retry after the friend has removed it', async () => {
      server.plans.applyWrite(jun, { type: 'removeItem', planId, placeId: beach.id });

      await restartApp();
      await goOnline();
      await openPlan({ title: 'Jeju' });

      expect(getServerItems()).toEqual([]);
      expect(screen.getByText('No places yet')).toBeOnTheScreen();
    });
  });

  it('is sent, with a warning, when the phone’s storage is full', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full.'));

    await addBeach();

    expect(screen.getByText('Couldn’t save to this phone.')).toBeOnTheScreen();
    expect(getServerItems()).toHaveLength(1);
  });
});
