import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { SLOW_REQUEST_MS } from '@/shared/api/client';
import {
  advanceTime,
  goOffline,
  goOnline,
  installFakeTimers,
  openPlan,
  openTab,
  openVideo,
  pressButton,
  pressCard,
  pressControl,
  setAppState,
} from '@test/actions';
import { network } from '@test/environment';
import { articles, jun, mina, places, videos } from '@test/fixtures';
import { killApp, renderApp, restartApp } from '@test/renderApp';
import { seedBookmark, seedPlan } from '@test/seed';

import { MAX_PROBE_DELAY_MS } from './connectionMonitor';

const OFFLINE_TEXT = 'Offline · changes sync when you’re back';
const video = videos.jejuEastCoast;

async function restartOffline(): Promise<void> {
  await goOffline();
  await restartApp();
}

describe('an offline start 30 days later', () => {
  beforeEach(async () => {
    seedPlan({ title: 'Jun’s Jeju', owner: jun, members: [mina], items: [places.hamdeokBeach] });
    seedBookmark(video);
    seedBookmark(articles.jejuByBus);
    await renderApp();
    await goOffline();
    await killApp();
    installFakeTimers(addDays(new Date(), 30));
    await renderApp({ user: null });
  });

  it('is signed in, under the Offline banner', () => {
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('shows the address of a place in a plan that was never opened', async () => {
    await openPlan({ title: 'Jun’s Jeju' });
    await pressCard('Hamdeok Beach, added by');

    expect(screen.getByText(places.hamdeokBeach.address)).toBeOnTheScreen();
  });

  it('lists a bookmarked article', async () => {
    await openTab('Bookmarks');

    expect(screen.getByText(articles.jejuByBus.title)).toBeOnTheScreen();
  });

  it('shows the timeline of a bookmarked video that was never opened', async () => {
    await openTab('Bookmarks');
    await pressCard(video.title);

    expect(screen.getByRole('button', { name: /^Hamdeok Beach, .* at 3:15/ })).toBeOnTheScreen();
  });
});

it('lists a video that was bookmarked before an offline restart', async () => {
  await renderApp();
  await openVideo(video);
  await pressButton(`Bookmark: ${video.title}`);

  await restartOffline();
  await openTab('Bookmarks');

  expect(screen.getByText(video.title)).toBeOnTheScreen();
});

it.each([
  ['Plans', 'Busan weekend'],
  ['Bookmarks', video.title],
] as const)('keeps the stored %s after a failed refetch', async (tab, title) => {
  seedPlan({ title: 'Busan weekend' });
  seedBookmark(video);
  await renderApp();
  network.failRequests('GET', 'unavailable', { status: 500 });
  await setAppState('active');

  await restartOffline();
  await openTab(tab);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('shows the empty state offline when the server last reported no plans', async () => {
  await renderApp();
  await restartOffline();
  await openTab('Plans');

  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});

describe('a retry message', () => {
  it.each([
    ['Plans', 'Couldn’t load your plans'],
    ['Bookmarks', 'Couldn’t load bookmarks'],
    ['Search', 'Couldn’t load videos'],
  ] as const)('replaces %s when nothing is cached', async (tab, message) => {
    await goOffline();
    await renderApp();
    await openTab(tab);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('replaces the video player', async () => {
    seedBookmark(video);
    await renderApp();
    await restartOffline();
    await openTab('Bookmarks');
    await pressCard(video.title);

    expect(screen.getByText('The video needs a connection')).toBeOnTheScreen();
  });

  it('appears on the map', async () => {
    await renderApp();
    await openVideo(video);
    await goOffline();
    await pressControl('tab', 'Map');

    expect(screen.getByText(/map needs a connection/i)).toBeOnTheScreen();
  });

  it('gives way to the results on reconnection', async () => {
    await goOffline();
    await renderApp();
    await openTab('Search');

    await goOnline();

    expect(await screen.findByText(video.title)).toBeOnTheScreen();
  });
});

describe('the Offline banner on a connected phone', () => {
  it('appears when the server is unreachable', async () => {
    network.failRequests('GET');
    await renderApp();

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('appears when the server is slow', async () => {
    installFakeTimers();
    await renderApp();
    network.stallRequests('GET');
    await setAppState('active');
    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();

    await advanceTime(SLOW_REQUEST_MS);

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('disappears by itself when the server is back', async () => {
    installFakeTimers();
    const endFault = network.failRequests('GET');
    await renderApp();

    endFault();
    await advanceTime(MAX_PROBE_DELAY_MS);

    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
  });
});
