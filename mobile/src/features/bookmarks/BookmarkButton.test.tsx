import { screen } from '@testing-library/react-native';

import { goOffline, openTab, pressButton, pressCard } from '@test/actions';
import { network, server } from '@test/environment';
import { articles, mina, places, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedBookmark } from '@test/seed';

const video = videos.jejuEastCoast;

it.each([
  ['Video detail', video, 'video'],
  ['the article reader', articles.jejuByBus, 'article'],
  ['card news', articles.threeSeasons, 'article'],
])('stores a bookmark made in %s', async (_, { id, title }, targetType) => {
  await renderApp();
  await pressCard(title);
  await pressButton(`Bookmark: ${title}`);

  expect(server.bookmarks.getBookmarks(mina)).toMatchObject([{ targetType, targetId: id }]);
});

it('shows a bookmark before the server answers', async () => {
  network.stallRequests('PUT /bookmarks');
  await renderApp();
  await openTab('Search');
  await pressButton(`Bookmark: ${video.title}`);

  expect(screen.getByRole('button', { name: `Remove bookmark: ${video.title}` })).toBeOnTheScreen();
});

it('removes an existing bookmark', async () => {
  seedBookmark(video);
  await renderApp();
  await openTab('Search');
  await pressButton(`Remove bookmark: ${video.title}`);

  expect(server.bookmarks.getBookmarks(mina)).toEqual([]);
});

it('keeps the timeline of a video bookmarked from its card for offline use', async () => {
  await renderApp();
  await openTab('Search');
  await pressButton(`Bookmark: ${video.title}`);
  await goOffline();
  await pressCard(video.title);

  expect(screen.getByText(places.hamdeokBeach.name)).toBeOnTheScreen();
});
