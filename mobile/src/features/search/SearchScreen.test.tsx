import { screen, userEvent } from '@testing-library/react-native';

import { fillField, goOffline, openTab, pressButton, pressCard, pressControl } from '@test/actions';
import { device, network, server } from '@test/environment';
import { jun, videos } from '@test/fixtures';
import { killApp, renderApp, restartApp, waitForIdle } from '@test/renderApp';

async function openSearch() {
  await renderApp();
  await openTab('Search');
}

async function submitSearch(text: string) {
  await userEvent.type(screen.getByRole('searchbox'), text, { submitEditing: true });
  await waitForIdle();
}

async function focusEmptySearch() {
  await openTab('Search');
  await userEvent.clear(screen.getByRole('searchbox'));
  await waitForIdle();
}

function getListedVideos() {
  return Object.values(videos).filter(({ title }) => screen.queryByText(title));
}

describe('filters', () => {
  beforeEach(openSearch);

  it('combines region, length and mood', async () => {
    await submitSearch('Jeju');
    await pressControl('checkbox', '1–2 nights');
    await pressControl('checkbox', 'Food');

    expect(getListedVideos()).toEqual([videos.jejuEastCoast, videos.jejuFood]);
  });

  it('shows every video once the filters are cleared', async () => {
    await submitSearch('Jeju');
    await pressControl('checkbox', '1–2 nights');
    await pressControl('checkbox', 'Food');
    await pressButton('Clear filters');

    expect(getListedVideos()).toEqual(Object.values(videos));
  });

  it('matches any of several moods', async () => {
    await pressControl('checkbox', 'Healing');
    await pressControl('checkbox', 'Nature');

    expect(getListedVideos()).toEqual([videos.jejuEastCoast, videos.jejuTrails]);
  });

  it('removes a length on its second press', async () => {
    await pressControl('checkbox', 'Day trip');
    await pressControl('checkbox', 'Day trip');

    expect(getListedVideos()).toEqual(Object.values(videos));
  });

  it('says when no video matches', async () => {
    await submitSearch('Atlantis');

    expect(screen.getByText('No videos match; try fewer filters.')).toBeOnTheScreen();
  });

  it('offers Retry without a connection', async () => {
    await goOffline();
    await submitSearch('Busan');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('requests the next page', async () => {
  server.catalog.videos = Array.from({ length: 21 }, (_, index) => ({
    ...videos.jejuFood,
    id: `video-${index}`,
  }));
  await openSearch();
  await pressButton('Show more');

  expect(network.getRequests(/^GET \/videos\?.*cursor=/)).toHaveLength(1);
});

describe('suggestions', () => {
  beforeEach(openSearch);

  it('filters by a suggested region', async () => {
    await fillField('Search videos', 'bus');
    await pressCard('Busan, Region');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Busan');
  });

  it('filters by a suggested creator', async () => {
    await fillField('Search videos', 'stair');
    await pressCard('Stair Count, Creator');

    expect(getListedVideos()).toEqual([videos.busanOnFoot, videos.seoulPalaces]);
  });

  it('opens the spot card of a suggested place', async () => {
    await fillField('Search videos', 'hamdeok');
    await pressCard('Hamdeok Beach');

    expect(screen.getByRole('heading', { name: 'Hamdeok Beach' })).toBeOnTheScreen();
  });

  it('keeps a matching place listed after its name is submitted', async () => {
    await submitSearch('Hamdeok');

    expect(await screen.findByRole('button', { name: /^Hamdeok Beach/ })).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  beforeEach(async () => {
    await openSearch();
    await submitSearch('Seoul');
  });

  it('repeats a search after a restart', async () => {
    await restartApp();
    await focusEmptySearch();
    await pressButton('Seoul');

    expect(getListedVideos()).toEqual([videos.seoulPalaces]);
  });

  it('can be cleared', async () => {
    await focusEmptySearch();
    await pressButton('Clear recent searches');

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });

  it('are hidden from another user', async () => {
    await killApp();
    await renderApp({ user: jun });
    await focusEmptySearch();

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});

describe('a pasted YouTube link', () => {
  it('opens the video at the time in the link', async () => {
    server.catalog.videos = [{ ...videos.jejuEastCoast, providerVideoId: 'abcdefghijk' }];
    await openSearch();
    await fillField('Search videos', 'https://youtu.be/abcdefghijk?t=195');

    expect(device.seeks).toEqual([195]);
  });

  it('says when the catalog lacks the video', async () => {
    await openSearch();
    await fillField('Search videos', 'https://youtu.be/abcdefghijk');

    expect(screen.getByText('Not on SeenThere yet')).toBeOnTheScreen();
  });
});
