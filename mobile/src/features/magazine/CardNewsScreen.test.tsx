import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { goOffline, pressButton, pressCard } from '@test/actions';
import { network, server } from '@test/environment';
import { articles, regions } from '@test/fixtures';
import { renderApp, waitForIdle } from '@test/renderApp';

const cardNews = articles.threeSeasons;

async function openCardNews() {
  await renderApp();
  await pressCard(cardNews.title);
}

async function scrollToPage(index: number) {
  const contentOffset = { x: index * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(screen.getByLabelText('Cards'), { nativeEvent: { contentOffset } });
  await waitForIdle();
}

it('describes the image of the current card', async () => {
  await openCardNews();

  expect(screen.getByLabelText('Cherry blossom over tiled roofs')).toBeOnTheScreen();
});

it('advances the progress with a swipe', async () => {
  await openCardNews();
  await scrollToPage(1);

  expect(screen.getByRole('progressbar', { name: 'Card 2 of 3' })).toBeOnTheScreen();
});

it('exposes only the current card to screen readers', async () => {
  await openCardNews();
  await scrollToPage(1);

  expect(screen.getByText('Swim on Jeju’s north coast.')).toBeOnTheScreen();
  expect(screen.queryByText('Walk the hanok lanes before nine.')).not.toBeOnTheScreen();
});

it('stays on the last card during an overscroll', async () => {
  await openCardNews();
  await scrollToPage(2.7);

  expect(screen.getByRole('progressbar', { name: 'Card 3 of 3' })).toBeOnTheScreen();
});

it.each([
  ['Previous card', 0],
  ['Next card', 2],
])('disables "%s" at page index %i', async (name, index) => {
  await openCardNews();
  await scrollToPage(index);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('leads to the briefing of its region', async () => {
  server.catalog.articles = [{ ...cardNews, regionId: regions.seoul.id, regionName: 'Seoul' }];
  await openCardNews();
  await pressButton('Explore Seoul');

  expect(screen.getByRole('heading', { name: 'Seoul' })).toBeOnTheScreen();
});

it('opens offline from a list that has loaded', async () => {
  await renderApp();
  await goOffline();
  await pressCard(cardNews.title);

  expect(screen.getByText('Walk the hanok lanes before nine.')).toBeOnTheScreen();
});

it('explains that withdrawn card news is unavailable', async () => {
  network.failRequests('GET /articles/', 'not_found');
  await openCardNews();

  expect(screen.getByRole('heading', { name: 'Story unavailable' })).toBeOnTheScreen();
});
