import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/actions';
import { network, server } from '@test/environment';
import { articles, FAKE_API_URL } from '@test/fixtures';
import { renderApp } from '@test/renderApp';

const { jejuByBus: article, threeSeasons: cardNews } = articles;

async function openMagazine() {
  await renderApp();
  await pressButton('See all: Magazine');
}

function serveTwoPages() {
  network.interceptRequests('GET /articles', () =>
    Response.json({ next: `${FAKE_API_URL}/articles?cursor=1`, results: [article] }),
  );
  network.interceptRequests('GET /articles?cursor=1', (forward) => forward());
}

it('lists articles and card news with their kind and region', async () => {
  await openMagazine();

  expect(
    screen.getByRole('button', { name: `${article.title}, Article · Jeju` }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `${cardNews.title}, Card news` })).toBeOnTheScreen();
});

it.each([
  ['Articles', article, cardNews],
  ['Card news', cardNews, article],
])('keeps only one kind under the filter %s', async (filterName, included, excluded) => {
  await openMagazine();
  await pressControl('radio', filterName);

  expect(screen.getByText(included.title)).toBeOnTheScreen();
  expect(screen.queryByText(excluded.title)).not.toBeOnTheScreen();
});

it('loads the next page when the end of the list is in view', async () => {
  serveTwoPages();
  await openMagazine();

  expect(await screen.findByText(cardNews.title)).toBeOnTheScreen();
});

it('loads a failed next page on Retry', async () => {
  serveTwoPages();
  const endFault = network.failRequests('GET /articles?cursor=1', 'unavailable', { status: 500 });
  await openMagazine();
  await screen.findByRole('button', { name: 'Retry' });
  endFault();
  await pressButton('Retry');

  expect(screen.getByText(cardNews.title)).toBeOnTheScreen();
});

it('shows a skeleton while the list loads', async () => {
  network.stallRequests('GET /articles');
  await openMagazine();

  expect(screen.getByRole('progressbar', { name: 'Loading stories' })).toBeOnTheScreen();
});

it('offers every kind when the filter matches nothing', async () => {
  server.catalog.articles = [article];
  await openMagazine();
  await pressControl('radio', 'Card news');
  await pressButton('Show all stories');

  expect(screen.getByText(article.title)).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const endFault = network.failRequests('GET /articles?kind=article', 'unavailable', {
    status: 500,
  });
  await openMagazine();
  await pressControl('radio', 'Articles');
  endFault();
  await pressButton('Retry');

  expect(screen.getByText(article.title)).toBeOnTheScreen();
});
