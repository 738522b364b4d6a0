import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  createVideoId,
  DESKTOP_VIEWPORT,
  getChapter,
  JEJU_DESCRIPTION,
  openConsole,
  pasteDescription,
  signInAsEditor,
} from '../support/console';
import { PROJECT_DIRECTORY } from '../support/environment';
import { pressButton } from '../support/navigation';
import { test } from '../support/test';

const PLACES_CSV = `Places to add,,,,
이름,위도,경도,주소,category
Gwakji Beach,33.4508,126.3056,"Aewol-eup, Jeju",nature
Hamdeok Beach,33.5432,126.6697,"Jocheon-eup, Jeju",nature
Manjanggul Cave,126.7714,33.5283,"Gujwa-eup, Jeju",nature
Jeju Folk Village,33.3225,126.8419,"Pyoseon-myeon, Seogwipo",sight`;

const CATALOG_CSV = `video_url,title,creator,date,region,length,moods,time,Stop,lat,lng
youtu.be/demo0000001,Tongyeong by ferry,Window Seat,2026-05-02,Tongyeong,day,food,1:20,Dongpirang,34.8455,128.4277`;

test.use({ deviceScaleFactor: 1 });

test.beforeEach(() => {
  const { name } = test.info().project;
  test.skip(!['screens-light', 'screens-dark'].includes(name), 'The console is a desktop page.');
});

async function capturePage(page: Page, name: string): Promise<void> {
  const directory = path.join(PROJECT_DIRECTORY, '.local/screenshots', test.info().project.name);
  await page.waitForLoadState('networkidle');
  // The sidebar and the footers stick to the viewport, so it is enlarged to hold the page.
  const height = await page.evaluate(() => Math.min(document.body.scrollHeight, 2400));
  await page.setViewportSize({ ...DESKTOP_VIEWPORT, height });
  await page.screenshot({ path: path.join(directory, `console-${name}.png`) });
  await page.setViewportSize(DESKTOP_VIEWPORT);
}

async function uploadSpreadsheet(page: Page, name: string, content: string): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await pressButton(page, 'Preview');
}

test('console sign-in, dashboard and review', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openConsole(page);
  await capturePage(page, 'sign-in');
  await signInAsEditor(page);
  await capturePage(page, 'dashboard');
  await openConsole(page, 'from-description/');
  await capturePage(page, 'paste');

  await pasteDescription(page, createVideoId('outage'), 'Jeju');
  await capturePage(page, 'review-empty');
  await pasteDescription(page, createVideoId(), JEJU_DESCRIPTION);
  await page.getByRole('radio', { name: 'Halla Arboretum' }).check();
  await page.getByLabel('1–2 nights').check();
  await capturePage(page, 'review');
  await getChapter(page, 'Grandma').getByLabel('New place at coordinates').check();
  await pressButton(page, 'Publish');
  await capturePage(page, 'review-errors');
});

test('console lists and forms', async ({ page }) => {
  await signInAsEditor(page);
  for (const [name, listPath, linkName] of [
    ['video', 'catalog/video/', 'Two slow days'],
    ['place', 'catalog/place/?q=beach', 'Hamdeok Beach'],
    ['spot', 'catalog/popularspot/?q=market', 'Dongmun Market'],
    ['region', 'catalog/region/', 'Jeju'],
    ['article', 'magazine/article/', 'Jeju without a car'],
    ['card-news', 'magazine/article/?kind__exact=cardnews', 'When to go'],
  ]) {
    await openConsole(page, listPath);
    await capturePage(page, `${name}-list`);
    await page.getByRole('table').getByRole('link', { name: linkName }).click();
    await capturePage(page, name!);
  }
  await page.getByRole('link', { name: 'Delete' }).click();
  await capturePage(page, 'delete');
});

test('console imports and merge', async ({ page }) => {
  await signInAsEditor(page);
  await openConsole(page, 'import/places/');
  await uploadSpreadsheet(page, 'jeju.csv', PLACES_CSV);
  await capturePage(page, 'import-places');

  await openConsole(page, 'import/videos/');
  await capturePage(page, 'import-upload');
  await uploadSpreadsheet(page, 'videos.csv', CATALOG_CSV);
  await capturePage(page, 'import-columns');
  await page.getByLabel('Place name').selectOption('Stop');
  await page.getByRole('button', { name: 'Import 1 row' }).waitFor();
  await capturePage(page, 'import-videos');

  await openConsole(page, 'catalog/place/?q=seongsan');
  await page.getByRole('table').getByRole('checkbox').first().check();
  await page.getByLabel('Select action').selectOption('Merge into one place');
  await capturePage(page, 'list-action');
  await pressButton(page, /Run/);
  await capturePage(page, 'merge');
});
