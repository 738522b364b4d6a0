import { screen } from '@testing-library/react-native';

import { goOffline, pressButton, pressCard } from '@test/actions';
import { network, server } from '@test/environment';
import { articles, regions, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';

it.each([regions.busan.name, videos.jejuEastCoast.title, articles.threeSeasons.title])(
  'opens the screen of the card "%s"',
  async (title) => {
    await renderApp();
    await pressCard(`${title},`);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

it('opens Search from the search bar', async () => {
  await renderApp();
  await pressButton('Search videos');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('shows a skeleton while a section loads', async () => {
  network.stallRequests('GET /regions');
  await renderApp();

  expect(screen.getByRole('progressbar', { name: 'Loading popular regions' })).toBeOnTheScreen();
});

it('omits an empty section', async () => {
  server.catalog.articles = [];
  await renderApp();

  expect(screen.queryByRole('heading', { name: 'Magazine' })).not.toBeOnTheScreen();
});

it('says when the whole catalog is empty', async () => {
  Object.assign(server.catalog, { articles: [], regions: [], videos: [] });
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No videos yet' })).toBeOnTheScreen();
});

it('loads a failed section on Retry', async () => {
  const restoreServer = network.failRequests('GET /regions', 'unavailable', { status: 500 });
  await renderApp();
  restoreServer();
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Popular regions' })).toBeOnTheScreen();
});

it('points to plans and bookmarks on an offline start', async () => {
  await goOffline();
  await renderApp();

  expect(screen.getByText(/plans and bookmarks are still available/)).toBeOnTheScreen();
});
