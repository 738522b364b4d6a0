import {
  createVideoId,
  getChapter,
  JEJU_DESCRIPTION,
  openConsole,
  pasteDescription,
  signInAsEditor,
} from './support/console';
import { openTab, pressButton, pressCard } from './support/navigation';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => signInAsEditor(page));

test('a video published from its description is found in the app', async ({
  page,
  account,
  openDevice,
}) => {
  const videoId = createVideoId();
  const title = `Jeju by bus ${videoId}`;
  await pasteDescription(page, videoId, JEJU_DESCRIPTION);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('5+ nights').check();
  await page.getByLabel('Healing').check();
  await page.getByRole('radio', { name: 'Halla Arboretum' }).check();
  const unlisted = getChapter(page, "Grandma's noodle counter");
  await unlisted.getByRole('radio', { name: 'New place at coordinates' }).check();
  await unlisted.getByRole('textbox', { name: 'Coordinates' }).fill('33.5171, 126.5301');
  await pressButton(page, 'Publish');
  await expect(page.getByText('is now in the app')).toBeVisible();

  const phone = await openDevice(account);
  await openTab(phone, 'Search');
  await phone.getByRole('searchbox').fill('Jeju');
  await phone.getByRole('searchbox').press('Enter');
  await phone.getByRole('checkbox', { name: '5+ nights' }).click();
  await pressCard(phone, title);

  for (const text of ['3:15', 'Hamdeok Beach', 'Halla Arboretum', "Grandma's noodle counter"]) {
    await expect(phone.getByText(text, { exact: true })).toBeVisible();
  }
});

test('chapters without a place are unticked together', async ({ page }) => {
  await pasteDescription(page, createVideoId(), 'Jeju\n0:42 Bijarim Forest\n3:15 We got lost');
  await expect(page.getByText('Places chosen: 1 of 2')).toBeVisible();

  await pressButton(page, 'Untick the rest');

  await expect(getChapter(page, 'We got lost').getByLabel('Include')).not.toBeChecked();
  await expect(page.getByText('Places chosen: 1 of 1')).toBeVisible();
});

test('Enter in an added chapter searches for its place', async ({ page }) => {
  await pasteDescription(page, createVideoId(), 'A Jeju video without chapters');
  await pressButton(page, 'Add a chapter');

  await getChapter(page, 'New chapter').getByLabel('Name').fill('비자림');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('radio', { name: 'Bijarim Forest' })).toBeChecked();
});

test('choosing an unrecognised column shows the preview of an import', async ({ page }) => {
  await openConsole(page, 'import/places/');
  await page.getByLabel('Spreadsheet').setInputFiles({
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Stop;lat;lng\nGwakji Beach;33,4508;126,3056'),
  });
  await pressButton(page, 'Preview');
  await page.waitForLoadState();

  await page.getByLabel('Name', { exact: true }).selectOption('Stop');

  await expect(page.getByRole('row', { name: /Gwakji Beach.*Jeju/ })).toBeVisible();
});
