import { screen } from '@testing-library/react-native';

import { pressButton, pressCard, runOutsideApp } from '@test/actions';
import { device, network } from '@test/environment';
import { articles } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { getWebView } from '@test/standIns';

const article = articles.jejuByBus;

async function openArticle() {
  await renderApp();
  await pressCard(article.title);
}

it('loads the body URL without waiting for the API', async () => {
  network.stallRequests('GET /articles/');
  await openArticle();

  expect(getWebView().url).toBe(article.bodyUrl);
});

it('shows a skeleton until the page has loaded', async () => {
  await openArticle();
  const skeleton = screen.getByRole('progressbar', { name: 'Loading article' });
  await runOutsideApp(getWebView().onLoad);

  expect(skeleton).not.toBeOnTheScreen();
});

it('reports a page that fails, even if a load event follows', async () => {
  await openArticle();
  const { onError, onLoad } = getWebView();
  await runOutsideApp(onError);
  await runOutsideApp(onLoad);

  expect(screen.getByRole('heading', { name: 'Couldn’t load this story' })).toBeOnTheScreen();
});

it('loads a failed page again on Retry', async () => {
  await openArticle();
  await runOutsideApp(getWebView().onError);
  await pressButton('Retry');

  expect(getWebView().url).toBe(article.bodyUrl);
});

it('explains that a withdrawn article is unavailable', async () => {
  network.failRequests('GET /articles/', 'not_found');
  await openArticle();

  expect(screen.getByRole('heading', { name: 'Story unavailable' })).toBeOnTheScreen();
});

it('shares the title and the body URL', async () => {
  await openArticle();
  await pressButton('Share');

  expect(device.sharedMessages).toEqual([`${article.title}\n${article.bodyUrl}`]);
});

it('copies the link if the share sheet fails', async () => {
  await renderApp({ services: { shareText: () => Promise.reject(new Error('No activity')) } });
  await pressCard(article.title);
  await pressButton('Share');

  expect(device.copiedTexts).toEqual([`${article.title}\n${article.bodyUrl}`]);
});
