import { screen } from '@testing-library/react-native';

import { getSurroundingCorners } from '@/shared/geo/viewport';
import { goOffline, openPlan, pressButton, runOutsideApp } from '@test/actions';
import { device, network, server } from '@test/environment';
import { createNewItem, FAKE_API_URL, jun, mina, places, videos } from '@test/fixtures';
import { applyRemoteWrite, getRowNames, openItem, openSeededPlan } from '@test/planDetail';
import { renderApp, restartApp } from '@test/renderApp';
import { seedPlaces, seedPlan } from '@test/seed';
import { getMap } from '@test/standIns';

const { dongmunMarket, hamdeokBeach } = places;
const items = [dongmunMarket, hamdeokBeach];

describe('content', () => {
  it('lists the places in order', async () => {
    await openSeededPlan({ items });

    expect(getRowNames()).toEqual(['Dongmun Market', 'Hamdeok Beach']);
  });

  it('names who added a place', async () => {
    await openSeededPlan({ members: [jun], items: [{ place: hamdeokBeach, addedBy: jun }] });

    expect(screen.getByText('Added by Jun')).toBeOnTheScreen();
  });

  it('attributes a place to a former member once they leave', async () => {
    const plan = await openSeededPlan({
      members: [jun],
      items: [{ place: hamdeokBeach, addedBy: jun }],
    });

    await runOutsideApp(() => server.plans.removeMember(jun, plan.id, jun.id));

    expect(await screen.findByText('Added by Former member')).toBeOnTheScreen();
  });

  it('leads from an empty plan to Search', async () => {
    await openSeededPlan({});

    await pressButton('Find videos');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  it('opens the source video at the moment of a place', async () => {
    await openSeededPlan({ items: [{ place: hamdeokBeach, video: videos.jejuEastCoast }] });

    await pressButton('Watch Hamdeok Beach from 3:15');

    expect(device.seeks).toEqual([195]);
  });

  it('opens a place in a maps app', async () => {
    await openSeededPlan({ items });

    await pressButton('Open in maps: Hamdeok Beach');
    await pressButton(/^Google Maps/);

    expect(device.openedUrls).toEqual([expect.stringContaining('33.543200,126.669700')]);
  });

  it('shows the address of a place after an offline start', async () => {
    const plan = await openSeededPlan({ items });
    await goOffline();
    await restartApp();

    await openPlan(plan);
    await openItem(hamdeokBeach);

    expect(screen.getByText(hamdeokBeach.address)).toBeOnTheScreen();
  });
});

describe('a plan that is not on this phone yet', () => {
  async function openOwnInviteLink() {
    await renderApp({ url: `${FAKE_API_URL}/join/${seedPlan({ items }).inviteCode}` });
  }

  it('shows a skeleton while it loads', async () => {
    network.stallRequests('GET /plans');

    await openOwnInviteLink();

    expect(await screen.findByRole('progressbar', { name: 'Loading plan' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const endFailure = network.failRequests('GET /plans', 'unavailable', { status: 500 });
    await openOwnInviteLink();
    await screen.findByText('Couldn’t load this plan');
    endFailure();

    await pressButton('Retry');

    expect(getRowNames()).toEqual(['Dongmun Market', 'Hamdeok Beach']);
  });
});

describe('map', () => {
  it('fits every place', async () => {
    await openSeededPlan({ items });

    expect(getMap().fittedPoints).toMatchObject(items.map(({ lat, lng }) => ({ lat, lng })));
  });

  it('draws a crowded plan as dots without numbers', async () => {
    await openSeededPlan({ items: seedPlaces(31) });

    expect(getMap().pins.map((pin) => pin.text)).toEqual(Array(31).fill(undefined));
  });

  it('moves to the user’s location on request', async () => {
    device.location = { lat: 37.5, lng: 127 };
    await openSeededPlan({ items });

    await pressButton('Show my location');

    expect(device.cameraFits).toEqual([getSurroundingCorners(device.location)]);
  });

  it('opens a place from its pin on the full-screen map', async () => {
    await openSeededPlan({ items });

    await pressButton('Full-screen map');
    await pressButton('Hamdeok Beach');

    expect(screen.getByText(hamdeokBeach.address)).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('offers Rename and Delete to the owner', async () => {
    await openSeededPlan({ items });

    await pressButton('Plan options');

    expect(screen.getAllByRole('button', { name: /^(Rename|Delete)$/ })).toHaveLength(2);
  });

  it('hides Rename and Delete from other members', async () => {
    await openSeededPlan({ owner: jun, members: [mina], items });

    await pressButton('Plan options');

    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Rename|Delete)$/ })).toHaveLength(0);
  });
});

describe('changes by other members', () => {
  it('shows an added place without a refresh', async () => {
    const { id: planId } = await openSeededPlan({ members: [jun], items: [dongmunMarket] });

    await applyRemoteWrite(jun, { type: 'addItems', planId, items: [createNewItem(hamdeokBeach)] });

    expect(getRowNames()).toEqual(['Dongmun Market', 'Hamdeok Beach']);
  });

  it('says that the plan was deleted', async () => {
    const plan = await openSeededPlan({ owner: jun, members: [mina] });

    await runOutsideApp(() => server.plans.deletePlan(jun, plan.id));

    expect(await screen.findByText('This plan was deleted')).toBeOnTheScreen();
  });

  it('says that the user was removed', async () => {
    const plan = await openSeededPlan({ owner: jun, members: [mina] });

    await runOutsideApp(() => server.plans.removeMember(jun, plan.id, mina.id));

    expect(await screen.findByText('You’re no longer in this plan')).toBeOnTheScreen();
  });

  it('says that a plan which closed unnoticed is unavailable', async () => {
    const plan = seedPlan({ owner: jun, members: [mina] });
    await renderApp();
    network.failRequests(/^GET \/plans($|\?)/);
    await runOutsideApp(() => server.plans.deletePlan(jun, plan.id));

    await openPlan(plan);

    expect(await screen.findByText('This plan is no longer available')).toBeOnTheScreen();
  });

  it('leads from a closed plan back to Plans', async () => {
    const plan = await openSeededPlan({ owner: jun, members: [mina] });
    await runOutsideApp(() => server.plans.deletePlan(jun, plan.id));

    await pressButton('Back to plans');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });
});
