import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';

import { advanceTime, goOffline, installFakeTimers, pressButton, pressCard } from '@test/actions';
import { network, server } from '@test/environment';
import { videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';

import { REEL_COUNT, REEL_STOP_MS } from './reels';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

// The fake server draws the videos in catalog order.
const video = videos.jejuEastCoast;

async function openSlot() {
  await renderApp();
  await pressCard('Spin for a trip');
}

async function spinSlot() {
  await openSlot();
  await pressButton('Spin');
}

describe('with motion', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
    installFakeTimers();
  });

  it('spins every reel until the server answers', async () => {
    network.stallRequests('POST /slot-results');
    await spinSlot();

    expect(screen.getAllByRole('img', { name: /spinning$/ })).toHaveLength(REEL_COUNT);
  });

  it('ignores a second press during a spin', async () => {
    network.stallRequests('POST /slot-results');
    await spinSlot();
    await pressButton('Spin');

    expect(network.getRequests('POST /slot-results')).toHaveLength(1);
  });

  it('stops the reels in turn, with a haptic for each', async () => {
    const spinningCounts: number[] = [];
    jest.mocked(Haptics.impactAsync).mockImplementation(async () => {
      spinningCounts.push(screen.queryAllByRole('img', { name: /spinning$/ }).length);
    });
    await spinSlot();
    await screen.findByText('Your ticket to');

    expect(spinningCounts).toEqual([2, 1, 0]);
  });

  it('gives no haptic after the user has left', async () => {
    await spinSlot();
    await pressButton('Back');
    jest.mocked(Haptics.impactAsync).mockClear();
    await advanceTime(REEL_COUNT * REEL_STOP_MS);

    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });
});

describe('with reduced motion', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
  });

  it('shows the ticket without stopping the reels in turn', async () => {
    await spinSlot();

    expect(screen.getByText('Your ticket to')).toBeOnTheScreen();
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['Region', 'Jeju'],
    ['Mood', 'Food'],
    ['Length', '1–2 nights'],
  ])('prints the value of the %s reel on the ticket', async (reelName, value) => {
    await spinSlot();

    expect(screen.getByRole('img', { name: `${reelName}: ${value}` })).toBeOnTheScreen();
    expect(screen.getByText(value)).toBeOnTheScreen();
  });

  it('stops on the drawn region when the region list failed to load', async () => {
    network.failRequests(/^GET \/regions$/, 'throttled');
    await spinSlot();

    expect(screen.getByRole('img', { name: 'Region: Jeju' })).toBeOnTheScreen();
  });

  it('opens the briefing of the drawn region', async () => {
    await spinSlot();
    await pressButton('See briefing');

    expect(screen.getByText('Region briefing')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });

  it('opens the recommended video', async () => {
    await spinSlot();
    await pressCard(video.title);

    expect(screen.getByRole('heading', { name: video.title })).toBeOnTheScreen();
  });

  it('replaces the ticket on the next spin', async () => {
    await spinSlot();
    await pressButton('Spin again');

    expect(screen.getByRole('heading', { name: 'Busan' })).toBeOnTheScreen();
  });

  it('starts a plan with the places of the video', async () => {
    await spinSlot();
    await pressButton('Start a plan from this');
    await pressButton('Create plan');

    const expectedItems = video.places.map(({ place, startSec }) => ({
      placeId: place.id,
      sourceVideoId: video.id,
      sourceStartSec: startSec,
    }));
    expect(server.database.plans).toMatchObject([{ title: 'Jeju trip', items: expectedItems }]);
  });

  it('explains why a plan cannot start when the places failed to load', async () => {
    network.failRequests('GET /videos/', 'not_found');
    await spinSlot();
    await pressButton('Start a plan from this');

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });

  it('shows an empty state for an empty catalog', async () => {
    server.catalog.videos = [];
    await spinSlot();

    expect(screen.getByRole('heading', { name: 'No trips to draw yet' })).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await openSlot();
    await goOffline();
    await pressButton('Spin');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('spins on Retry after a failure', async () => {
    const endFault = network.failRequests('POST /slot-results', 'unavailable', { status: 500 });
    await spinSlot();
    endFault();
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });

  it('reopens a past ticket', async () => {
    await spinSlot();
    await pressButton('Spin again');
    await pressButton('Past tickets');
    await pressButton('Jeju, Food · 1–2 nights');

    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });

  it('adds a new ticket to a history that has already loaded', async () => {
    await openSlot();
    await pressButton('Past tickets');
    await pressButton('Spin now');
    await pressButton('Past tickets');

    expect(screen.getByRole('button', { name: 'Jeju, Food · 1–2 nights' })).toBeOnTheScreen();
  });

  it('loads past tickets on Retry after a failure', async () => {
    const endFault = network.failRequests('GET /slot-results', 'unavailable', { status: 500 });
    await openSlot();
    await pressButton('Past tickets');
    endFault();
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'No tickets yet' })).toBeOnTheScreen();
  });
});
