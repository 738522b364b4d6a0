import { signIn } from './support/accounts';
import { openTab, pressButton, pressCard } from './support/navigation';
import { JEJU_FOOD_VIDEO_TITLE } from './support/seed';
import { expect, test } from './support/test';

const VIDEO_CARD_NAME = /, \d+ places?$/;

test.beforeEach(({ page, account }) => signIn(page, account));

test('filters narrow the videos, and clearing them shows more', async ({ page }) => {
  const cards = page.getByRole('button', { name: VIDEO_CARD_NAME });
  const nonMatchingCards = cards.filter({ hasNotText: 'Jeju · 1–2 nights' });
  await pressButton(page, 'Search videos');
  await page.getByRole('searchbox').fill('Jeju');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('checkbox', { name: '1–2 nights' }).click();
  await page.getByRole('checkbox', { name: 'Food' }).click();

  await expect(cards.filter({ hasText: JEJU_FOOD_VIDEO_TITLE })).toBeVisible();
  await expect(nonMatchingCards).toHaveCount(0);

  await pressButton(page, 'Clear filters');
  await expect(nonMatchingCards).not.toHaveCount(0);
});

test('a Korean alias finds the videos of its region', async ({ page }) => {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('부산');
  await page.getByRole('searchbox').press('Enter');

  await expect(page.getByRole('button', { name: VIDEO_CARD_NAME }).first()).toContainText('Busan');
});

test('a suggested place opens its spot card', async ({ page }) => {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('hamd');
  await pressCard(page, 'Hamdeok Beach');

  await expect(page.getByRole('dialog', { name: 'Hamdeok Beach' })).toContainText('3:15');
});

test('scrolling to the end requests the next page', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openTab(page, 'Search');
  await page.getByRole('button', { name: VIDEO_CARD_NAME }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(requestUrls).toContainEqual(expect.stringMatching(/\/videos\?.*cursor=/));
  }).toPass();
});
