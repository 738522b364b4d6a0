import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { UNDO_HOLD_MS } from '@/shared/sync/useWriteQueue';
import {
  advanceTime,
  installFakeTimers,
  openTab,
  pressButton,
  pressCard,
  pressControl,
} from '@test/actions';
import { network, server } from '@test/environment';
import { articles, mina, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedBookmark } from '@test/seed';

const video = videos.jejuEastCoast;
const cardNews = articles.threeSeasons;

async function openBookmarks() {
  await renderApp();
  await openTab('Bookmarks');
}

describe('with bookmarks', () => {
  beforeEach(() => {
    seedBookmark(video);
    seedBookmark(cardNews);
  });

  it('lists the newest first', async () => {
    await openBookmarks();

    const [first, second] = screen.getAllByRole('button', { name: /^Remove bookmark/ });
    expect(first).toHaveAccessibleName(`Remove bookmark: ${cardNews.title}`);
    expect(second).toHaveAccessibleName(`Remove bookmark: ${video.title}`);
  });

  it.each([
    ['Videos', video, cardNews],
    ['Magazine', cardNews, video],
  ])('keeps only one kind under the filter %s', async (filterName, included, excluded) => {
    await openBookmarks();
    await pressControl('radio', filterName);

    expect(screen.getByText(included.title)).toBeOnTheScreen();
    expect(screen.queryByText(excluded.title)).not.toBeOnTheScreen();
  });

  it.each([video, cardNews])('opens "$title"', async ({ title }) => {
    await openBookmarks();
    await pressCard(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('hides a removed bookmark at once', async () => {
    await openBookmarks();
    await pressButton(`Remove bookmark: ${video.title}`);

    expect(screen.queryByText(video.title)).not.toBeOnTheScreen();
  });

  it('restores a removed bookmark on Undo', async () => {
    await openBookmarks();
    await pressButton(`Remove bookmark: ${video.title}`);
    await pressButton('Undo');

    expect(screen.getByText(video.title)).toBeOnTheScreen();
  });

  it('sends a removal once Undo has expired', async () => {
    installFakeTimers();
    await openBookmarks();
    await pressButton(`Remove bookmark: ${video.title}`);
    await advanceTime(UNDO_HOLD_MS);

    expect(server.bookmarks.getBookmarks(mina)).toMatchObject([{ targetId: cardNews.id }]);
  });

  it('loads the list on Retry after a failure', async () => {
    const endFault = network.failRequests('GET /bookmarks', 'unavailable', { status: 500 });
    await openBookmarks();
    endFault();
    await pressButton('Retry');

    expect(screen.getByText(video.title)).toBeOnTheScreen();
  });
});

it('marks a video that can no longer be played', async () => {
  server.catalog.videos = [{ ...video, isAvailable: false }];
  seedBookmark(video);
  await openBookmarks();

  expect(screen.getByText('Video unavailable · 6 places')).toBeOnTheScreen();
});

it('marks a bookmark that the server does not have yet', async () => {
  network.stallRequests('PUT /bookmarks');
  await renderApp();
  await openTab('Search');
  await pressButton(`Bookmark: ${video.title}`);
  await openTab('Bookmarks');

  expect(screen.getByRole('button', { name: /6 places, waiting to sync$/ })).toBeOnTheScreen();
});

it('leads to Search while there are no bookmarks', async () => {
  await openBookmarks();
  await pressButton('Find videos');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('leads to the magazine while no story is bookmarked', async () => {
  seedBookmark(video);
  await openBookmarks();
  await pressControl('radio', 'Magazine');
  await pressButton('Open the magazine');

  expect(screen.getByText(cardNews.summary)).toBeOnTheScreen();
});

it('drops the filter with the last bookmark', async () => {
  seedBookmark(cardNews);
  await openBookmarks();
  await pressControl('radio', 'Magazine');
  await pressButton(`Remove bookmark: ${cardNews.title}`);
  await pressButton('Find videos');
  await pressButton(`Bookmark: ${video.title}`);
  await openTab('Bookmarks');

  expect(screen.getByText(video.title)).toBeOnTheScreen();
});

it('scrolls to the top on a second press of its tab', async () => {
  seedBookmark(video);
  await openBookmarks();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await openTab('Bookmarks');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});

it('shows a skeleton while the list loads', async () => {
  network.stallRequests('GET /bookmarks');
  await openBookmarks();

  expect(screen.getByRole('progressbar', { name: 'Loading bookmarks' })).toBeOnTheScreen();
});
