import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { parsePlayerMessage } from '@/platform/videoPlayer/playerMessages';
import { createPlayerPage, PLAYER_ORIGIN } from '@/platform/videoPlayer/playerPage';

import { expect, test } from './support/test';

const VIDEO_ID = 'aB3_dE6-gH9';

const serveFakeApi = (route: Route) =>
  route.fulfill({ path: path.join(__dirname, 'support/fakeYouTubeApi.js') });

/** Loads the page as the web view does. Every request is answered locally. */
async function openPlayerPage(page: Page, { videoId = VIDEO_ID, serveApi = serveFakeApi } = {}) {
  await page.clock.install();
  await page.addInitScript(
    'messages = []; ReactNativeWebView = { postMessage: (text) => messages.push(text) };',
  );
  await page.route('**/*', (route) => route.abort());
  await page.route('https://www.youtube.com/iframe_api', serveApi);
  await page.route(`${PLAYER_ORIGIN}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: createPlayerPage(videoId) }),
  );
  await page.goto(PLAYER_ORIGIN);
}

/** Runs `script` in a ready player, and returns the messages of the next two seconds. */
async function collectMessages(page: Page, script: string) {
  await openPlayerPage(page);
  await page.evaluate(`fakePlayer.emitReady(); messages = []; ${script}`);
  await page.clock.runFor(2000);
  return getMessages(page);
}

async function getMessages(page: Page) {
  return (await page.evaluate<string[]>('messages')).map(parsePlayerMessage);
}

test('creates an inline player with the app’s origin', async ({ page }) => {
  await openPlayerPage(page);

  expect(await page.evaluate('fakePlayer.options')).toMatchObject({
    videoId: VIDEO_ID,
    playerVars: { playsinline: 1, origin: 'https://app.seenthere.mobile' },
  });
});

test('sends the app’s origin as the referrer', async ({ page }) => {
  const apiRequest = page.waitForRequest(/iframe_api/);
  await openPlayerPage(page);

  expect((await apiRequest).headers().referer).toBe('https://app.seenthere.mobile/');
});

test('reports readiness', async ({ page }) => {
  await openPlayerPage(page);
  await page.evaluate('fakePlayer.emitReady()');

  expect(await getMessages(page)).toEqual([{ type: 'ready' }]);
});

test('reports the position after a seek once', async ({ page }) => {
  expect(await collectMessages(page, 'seekTo(195)')).toEqual([{ type: 'time', seconds: 195 }]);
});

test('reports no position while buffering', async ({ page }) => {
  const script = 'fakePlayer.seconds = 42; fakePlayer.state = YT.PlayerState.BUFFERING';

  expect(await collectMessages(page, script)).toEqual([]);
});

test('plays after a seek in a paused video', async ({ page }) => {
  await openPlayerPage(page);
  await page.evaluate('fakePlayer.emitReady(); pauseVideo(); seekTo(195)');

  expect(await page.evaluate('fakePlayer.state === YT.PlayerState.PLAYING')).toBe(true);
});

test('reports an error with its code', async ({ page }) => {
  expect(await collectMessages(page, 'fakePlayer.emitError(150)')).toEqual([
    { type: 'error', code: 150 },
  ]);
});

test('reports that the API script did not load', async ({ page }) => {
  await openPlayerPage(page, { serveApi: (route) => route.abort() });

  expect(await getMessages(page)).toEqual([{ type: 'unreachable' }]);
});

test('keeps markup in a video id as text', async ({ page }) => {
  await openPlayerPage(page, { videoId: '"</script>' });

  expect(await page.evaluate('fakePlayer.options.videoId')).toBe('%22%3C%2Fscript%3E');
});
