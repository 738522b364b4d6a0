import type { Page } from '@playwright/test';

import type { VideoDetail } from '@/shared/api/types';

import { signIn, type Account } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { waitForMap } from '../support/map';
import { pressButton, pressCard } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { fetchItems, fetchVideos, JEJU_VIDEO_TITLE, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

const VIDEO_PATH = /^\/videos\/./;

async function showMap(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await waitForMap(page);
}

async function fetchJejuVideo(account: Account): Promise<VideoDetail> {
  return (await fetchVideos(account, 'Jeju')).find(({ title }) => title === JEJU_VIDEO_TITLE)!;
}

/** Opens the video from Home with an empty query cache. */
async function reopenVideo(page: Page) {
  await page.goto('/');
  await pressCard(page, JEJU_VIDEO_TITLE);
}

test('video detail', async ({ page, account }) => {
  await seedPlan(account, {
    title: 'Jeju with the crew',
    items: await fetchItems(account, 'Jeju', 1),
  });
  await signIn(page, account);
  await pressCard(page, JEJU_VIDEO_TITLE);
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  await captureScreen(page, 'video-idle');

  await pressCard(page, 'Hamdeok Beach');
  await captureScreen(page, 'video-timeline');

  await pressButton(page, 'Open in maps: Hamdeok Beach');
  await captureScreen(page, 'video-open-in-maps');
  await pressButton(page, 'Close');

  await showMap(page);
  await captureScreen(page, 'video-map');
});

test('video detail with long Korean text', async ({ page, account }) => {
  const video = await fetchJejuVideo(account);
  const places = video.places.map(({ place, startSec }) => ({
    startSec: startSec * 8,
    note: '아침 일찍 가면 줄을 서지 않아도 되고 주차장은 건물 뒤편에 있습니다.',
    place: { ...place, name: `${place.localName} 바로 앞 오션뷰 전망대 본점`, localName: '' },
  }));
  const title =
    '[제주 브이로그] 2박 3일 동쪽 코스 총정리 | 현지인 맛집, 오션뷰 카페, 감성 숙소까지 한 번에';
  await stubResponse(page, VIDEO_PATH, {
    json: { ...video, title, creatorName: '바닷가 기록장', places },
  });
  await signIn(page, account);
  await pressCard(page, JEJU_VIDEO_TITLE);
  await pressCard(page, places[1]!.place.name);
  await captureScreen(page, 'video-korean');
});

test('video detail without playback', async ({ page, account }) => {
  const video = await fetchJejuVideo(account);
  await signIn(page, account);

  for (const [state, changes] of Object.entries<Partial<VideoDetail>>({
    removed: { isAvailable: false },
    'embedding-disabled': { providerVideoId: 'demo-failure-embeddingDisabled' },
    'never-ready': { providerVideoId: 'demo-failure-neverReady' },
    'playback-error': { providerVideoId: 'demo-failure-playbackError' },
    'no-places': { places: [], placeCount: 0 },
  })) {
    await stubResponse(page, VIDEO_PATH, { json: { ...video, ...changes } });
    await reopenVideo(page);
    await expect(page.getByRole('heading', { name: video.title })).toBeVisible();
    await captureScreen(page, `video-${state}`);
  }
});

test('video detail offline', async ({ page, account, context }) => {
  await signIn(page, account);
  await pressCard(page, JEJU_VIDEO_TITLE);
  await showMap(page);
  await context.setOffline(true);
  await pressCard(page, 'Bookmark:');
  await expect(page.getByText('The video needs a connection')).toBeVisible();
  await captureScreen(page, 'video-map-offline');

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await captureScreen(page, 'video-offline');
});

test('video detail without data', async ({ page, account }) => {
  await stallRequests(page, VIDEO_PATH);
  await signIn(page, account);
  await pressCard(page, JEJU_VIDEO_TITLE);
  await captureScreen(page, 'video-loading');

  await stubResponse(page, VIDEO_PATH, { status: 500, json: { code: 'unavailable', detail: '' } });
  await reopenVideo(page);
  await expect(page.getByText('Couldn’t load this video')).toBeVisible();
  await captureScreen(page, 'video-error');

  await stubResponse(page, VIDEO_PATH, { status: 404, json: { code: 'not_found', detail: '' } });
  await pressButton(page, 'Retry');
  await expect(page.getByText('Video unavailable')).toBeVisible();
  await captureScreen(page, 'video-not-found');
});
