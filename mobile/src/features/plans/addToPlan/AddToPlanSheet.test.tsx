import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { Place, Plan } from '@/shared/api/types';
import {
  fillField,
  openPlan,
  openVideo,
  pressButton,
  pressCard,
  pressControl,
} from '@test/actions';
import { network, server } from '@test/environment';
import { mina, places, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlaces, seedPlan } from '@test/seed';
import { getMap } from '@test/standIns';

async function openSheet(buttonName = 'Add to plan: Hamdeok Beach', video = videos.jejuEastCoast) {
  await renderApp();
  await openVideo(video);
  await pressCard(buttonName);
}

function togglePlan({ title }: Plan) {
  return pressControl('checkbox', new RegExp(`^${title}`));
}

async function addPlace(place: Place, plan: Plan) {
  await pressCard(`Add to plan: ${place.name}`);
  await togglePlan(plan);
  await pressButton('Save');
}

function getSavedItems({ id }: Plan) {
  return server.plans.getPlan(mina, id).items;
}

describe('one place', () => {
  it('gathers places from two videos into a plan whose map fits both', async () => {
    const plan = seedPlan();
    await renderApp();
    await openVideo(videos.jejuEastCoast);
    await addPlace(places.hamdeokBeach, plan);
    await pressButton('Back');
    await openVideo(videos.busanOnFoot);
    await addPlace(places.jagalchiMarket, plan);
    await pressButton('Back');
    await openPlan(plan);

    expect(screen.getByText('2 places')).toBeOnTheScreen();
    expect(getMap().fittedPoints).toMatchObject(
      [places.hamdeokBeach, places.jagalchiMarket].map(({ lat, lng }) => ({ lat, lng })),
    );
  });

  it('saves the place with its moment in the video', async () => {
    const plan = seedPlan();
    await openSheet();
    await togglePlan(plan);
    await pressButton('Save');

    expect(getSavedItems(plan)).toMatchObject([
      { sourceVideoId: videos.jejuEastCoast.id, sourceStartSec: 195 },
    ]);
  });

  it('gives a haptic on save', async () => {
    const plan = seedPlan();
    await openSheet();
    await togglePlan(plan);
    await pressButton('Save');

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the plan from the confirmation', async () => {
    const plan = seedPlan();
    await openSheet();
    await togglePlan(plan);
    await pressButton('Save');
    await pressButton('View');

    expect(screen.getByRole('heading', { name: plan.title })).toBeOnTheScreen();
  });

  it('disables Save when the only selected plan is unchecked again', async () => {
    const plan = seedPlan();
    await openSheet();
    await togglePlan(plan);
    await togglePlan(plan);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('checks a plan that has the place', async () => {
    seedPlan({ items: [places.hamdeokBeach] });
    await openSheet();

    expect(screen.getByRole('checkbox', { name: /Already in this plan/ })).toBeChecked();
  });

  it('reports a duplicate and leaves the count unchanged', async () => {
    const plan = seedPlan({ items: [places.hamdeokBeach] });
    await openSheet();
    await togglePlan(plan);

    expect(screen.getByText('Already in this plan.')).toBeOnTheScreen();
    expect(getSavedItems(plan)).toHaveLength(1);
  });

  it('refuses a plan with 200 places', async () => {
    const plan = seedPlan({ items: seedPlaces(200) });
    await openSheet();
    await togglePlan(plan);

    expect(screen.getByText('This plan is full.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('all of a video’s places', () => {
  it('reports a result for each plan', async () => {
    const partialPlan = seedPlan({ title: 'Beaches', items: [places.hamdeokBeach] });
    const emptyPlan = seedPlan({ title: 'Someday' });
    await openSheet('Add all');
    await togglePlan(partialPlan);
    await togglePlan(emptyPlan);
    await pressButton('Save');

    expect(screen.getByText(/Beaches: 5 new places, 1 already there/)).toBeOnTheScreen();
    expect(screen.getByText(/Someday: 6 new places/)).toBeOnTheScreen();
  });

  it('adds a place that appears twice at its first moment', async () => {
    const plan = seedPlan();
    await openSheet('Add all', videos.jejuFood);
    await togglePlan(plan);
    await pressButton('Save');

    expect(getSavedItems(plan).map((item) => item.sourceStartSec)).toEqual([126, 437, 649]);
  });

  it('says how many places a nearly full plan can take', async () => {
    seedPlan({ items: seedPlaces(198) });
    await openSheet('Add all');

    expect(screen.getByText('Room for only 2 more places')).toBeOnTheScreen();
  });
});

describe('New plan', () => {
  it('carries the place into the new plan', async () => {
    await openSheet();
    await pressButton('New plan');
    await fillField('Title', 'Beach days');
    await pressButton('Create plan');

    expect(server.plans.getPlans(mina)).toMatchObject([
      { title: 'Beach days', items: [{ placeId: places.hamdeokBeach.id }] },
    ]);
  });

  it('also saves to the plans that were checked', async () => {
    const plan = seedPlan();
    await openSheet();
    await togglePlan(plan);
    await pressButton('New plan');

    expect(getSavedItems(plan)).toHaveLength(1);
  });
});

describe('before the plans have loaded', () => {
  it('shows a skeleton', async () => {
    network.stallRequests('GET /plans');
    await openSheet();

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  });

  it('lists the plans on Retry after a failure', async () => {
    seedPlan({ title: 'Beaches' });
    const endFailure = network.failRequests('GET /plans', 'unavailable', { status: 500 });
    await openSheet();
    endFailure();
    await pressButton('Retry');

    expect(screen.getByRole('checkbox', { name: /^Beaches/ })).toBeOnTheScreen();
  });
});
