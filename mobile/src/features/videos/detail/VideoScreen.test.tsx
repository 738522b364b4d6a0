import { screen } from '@testing-library/react-native';

import {
  goOffline,
  goOnline,
  openVideo,
  pressButton,
  pressCard,
  pressControl,
  runOutsideApp,
} from '@test/actions';
import { device, network, server } from '@test/environment';
import { mina, places, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedBookmark, seedPlan } from '@test/seed';
import { getMap, getPlayer } from '@test/standIns';

const video = videos.jejuEastCoast;
const VIDEO_REQUEST = `GET /videos/${video.id}`;

async function renderVideo(target = video) {
  await renderApp();
  await openVideo(target);
}

function updateVideo(changes: Partial<typeof video>) {
  Object.assign(server.catalog.videos[0]!, changes);
}

const playUntil = (seconds: number) => runOutsideApp(() => getPlayer().onTimeChange(seconds));
const getRows = () => screen.getAllByRole('button', { name: /, at \d/ });
const queryOnScreenRow = () => screen.queryByRole('button', { name: /on screen$/ });

/** Returns the indexes of the rows that `action` renders again, which gives them new props. */
async function getRenderedRowIndexes(action: () => Promise<void>) {
  const previousProps = getRows().map((row) => row.props);
  await action();
  return getRows().flatMap((row, index) => (row.props === previousProps[index] ? [] : index));
}

describe('timeline', () => {
  it('shows the title and the creator', async () => {
    await renderVideo();

    expect(screen.getByRole('heading', { name: video.title })).toBeOnTheScreen();
    expect(screen.getByText('Coastline Notes · 6 places')).toBeOnTheScreen();
  });

  it('shows a row’s timestamp, name, category and local name', async () => {
    await renderVideo();

    expect(getRows()[1]).toHaveTextContent(/3:15.*Hamdeok Beach.*Nature · 함덕해수욕장/);
  });

  it('seeks the player to a pressed row', async () => {
    await renderVideo();
    await pressCard('Hamdeok Beach');

    expect(device.seeks).toEqual([195]);
  });

  it('marks no row before the first place', async () => {
    await renderVideo();
    await playUntil(10);

    expect(queryOnScreenRow()).toBeNull();
  });

  it('marks the place on screen as the video plays', async () => {
    await renderVideo();
    await playUntil(400);

    expect(queryOnScreenRow()).toHaveTextContent(/Woljeong-ri café street.*On screen/);
  });

  it('shows the note of the place on screen', async () => {
    await renderVideo();
    await playUntil(200);

    expect(screen.getByText('The water is clearest at low tide.')).toBeOnTheScreen();
  });

  it('keeps the pressed row marked when the seek lands on an earlier keyframe', async () => {
    await renderVideo();
    await pressCard('Hamdeok Beach');
    await playUntil(192);

    expect(queryOnScreenRow()).toHaveTextContent(/Hamdeok Beach/);
  });

  it('renders no row for a second of playback within one place', async () => {
    await renderVideo();
    await playUntil(100);

    expect(await getRenderedRowIndexes(() => playUntil(101))).toEqual([]);
  });

  it('renders only two rows for the second in which the place changes', async () => {
    await renderVideo();
    await playUntil(194);

    expect(await getRenderedRowIndexes(() => playUntil(195))).toEqual([0, 1]);
  });

  it('leads to the region when the video has no places', async () => {
    updateVideo({ places: [], placeCount: 0 });
    await renderVideo();
    await pressButton('Explore Jeju');

    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });
});

describe('map', () => {
  async function renderMap(target = video) {
    await renderVideo(target);
    await pressControl('tab', 'Map');
  }

  it('has one pin for each place', async () => {
    await renderMap();

    expect(getMap().pins.map(({ id }) => id)).toEqual(video.places.map(({ place }) => place.id));
  });

  it('shows the row of a pressed pin', async () => {
    await renderMap();
    await pressButton('Pin 4: Seongsan Ilchulbong');

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveTextContent(/9:51.*Seongsan Ilchulbong/);
  });

  it('selects the pin of the place on screen', async () => {
    await renderMap();
    await playUntil(200);

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      'Pin 2: Hamdeok Beach',
    );
  });

  it('has one pin for a place that appears twice', async () => {
    await renderMap(videos.jejuFood);

    expect(getMap().pins.map(({ text }) => text)).toEqual(['1', '2', '3']);
  });

  it('steps through a place’s appearances on repeated presses of its pin', async () => {
    await renderMap(videos.jejuFood);
    await pressButton('Pin 1: Noodle Street');
    await pressButton('Pin 1: Noodle Street');

    expect(device.seeks).toEqual([126, 900]);
  });

  it('keeps the player mounted', async () => {
    await renderVideo();
    const playerIds = [...device.players.keys()];
    await pressControl('tab', 'Map');

    expect([...device.players.keys()]).toEqual(playerIds);
  });

  it('says that it needs a connection while offline', async () => {
    await renderMap();
    await goOffline();

    expect(screen.getByText('The map needs a connection.')).toBeOnTheScreen();
  });
});

describe('adding to a plan', () => {
  async function saveToPlan(buttonName: string) {
    const plan = seedPlan();
    await renderVideo(videos.jejuFood);
    await pressButton(buttonName);
    await pressControl('checkbox', new RegExp(plan.title));
    await pressButton('Save');
    return server.plans.getPlan(mina, plan.id).items;
  }

  it('links the item to its moment in the video', async () => {
    expect(await saveToPlan('Add to plan: Dongmun Market')).toMatchObject([
      { placeId: places.dongmunMarket.id, sourceVideoId: videos.jejuFood.id, sourceStartSec: 649 },
    ]);
  });

  it('adds every place once with Add all', async () => {
    const items = await saveToPlan('Add all');

    expect(items.map(({ sourceStartSec }) => sourceStartSec)).toEqual([126, 437, 649]);
  });

  it('marks a place that is already in a plan', async () => {
    seedPlan({ items: [places.dongmunMarket] });
    await renderVideo();

    expect(screen.getByRole('button', { name: /already in a plan/ })).toHaveAccessibleName(
      /Dongmun Market/,
    );
  });

  it('suspends playback while the new plan form covers the video', async () => {
    await renderVideo();
    await pressButton('Add all');
    await pressButton(/^New plan/);

    expect(getPlayer().isSuspended).toBe(true);
  });
});

describe('player failures', () => {
  it.each([
    ['removed', 'Video unavailable'],
    ['embeddingDisabled', 'Only plays on YouTube'],
    ['neverReady', 'The video didn’t load'],
    ['playbackError', 'Playback stopped'],
  ] as const)('explains the failure %s', async (failure, expectedTitle) => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure(failure));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedTitle);
  });

  it('shows "Video unavailable" for a video that the catalog marks as removed', async () => {
    await renderApp();
    updateVideo({ isAvailable: false });
    await pressCard(video.title);

    expect(screen.getByRole('alert')).toHaveTextContent('Video unavailable');
  });

  it('keeps the timeline usable without the player', async () => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure('removed'));
    await pressButton('Add to plan: Hamdeok Beach');

    expect(screen.getByRole('heading', { name: 'Hamdeok Beach' })).toBeOnTheScreen();
  });

  it('opens YouTube at the selected place when embedding is disabled', async () => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure('embeddingDisabled'));
    await pressCard('Hamdeok Beach');
    await pressButton('Watch on YouTube');

    expect(device.openedUrls).toEqual([
      `https://www.youtube.com/watch?v=${video.providerVideoId}&t=195s`,
    ]);
  });

  it('resumes from the last position on Retry', async () => {
    await renderVideo();
    await playUntil(250);
    await runOutsideApp(() => getPlayer().onFailure('playbackError'));
    await pressButton('Retry video');

    expect(device.seeks).toEqual([250]);
  });
});

describe('offline', () => {
  async function renderBookmarkedVideoOffline() {
    seedBookmark(video);
    await renderApp();
    await goOffline();
    await openVideo(video);
  }

  it('shows a bookmarked video’s timeline under a connection message', async () => {
    await renderBookmarkedVideoOffline();

    expect(screen.getByRole('alert')).toHaveTextContent('The video needs a connection');
    expect(getRows()).toHaveLength(6);
  });

  it('plays from the last pressed row on reconnection', async () => {
    await renderBookmarkedVideoOffline();
    await pressCard('Olle Market');
    await pressCard('Hamdeok Beach');
    await goOnline();

    expect(device.seeks).toEqual([195]);
  });

  it('keeps a playing video when the connection drops', async () => {
    await renderVideo();
    await playUntil(50);
    await goOffline();

    expect(screen.getByLabelText('Video player')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the video arrives', async () => {
    network.stallRequests(VIDEO_REQUEST);
    await renderVideo();

    expect(screen.getByRole('progressbar', { name: 'Loading video' })).toBeOnTheScreen();
  });

  it('loads the video on Retry after a server error', async () => {
    const endFault = network.failRequests(VIDEO_REQUEST, 'unavailable', { status: 500 });
    await renderVideo();
    endFault();
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: video.title })).toBeOnTheScreen();
  });

  it('shows "Video unavailable" for a video that left the catalog', async () => {
    network.failRequests(VIDEO_REQUEST, 'not_found');
    await renderVideo();

    expect(screen.getByRole('heading', { name: 'Video unavailable' })).toBeOnTheScreen();
  });
});
