import { signIn } from './support/accounts';
import { pressButton, pressCard } from './support/navigation';
import { expect, test } from './support/test';

const ARTICLE_TITLE = 'What to eat after dark';
const CARD_NEWS_TITLE = 'A blossom morning among hanok roofs';

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, 'See all: Magazine');
});

test('the reader shows the rendered Markdown of an article', async ({ page }) => {
  await page.getByRole('radio', { name: 'Articles' }).click();
  await pressCard(page, ARTICLE_TITLE);

  const reader = page.getByTitle(ARTICLE_TITLE).contentFrame();
  await expect(reader.getByRole('heading', { name: '18:00 · Fish at Jagalchi' })).toBeVisible();
});

test('Next card brings the second card into view', async ({ page }) => {
  await pressCard(page, CARD_NEWS_TITLE);
  await pressButton(page, 'Next card');

  await expect(page.getByText('Climb early, before the lanes fill up.')).toBeInViewport({
    ratio: 1,
  });
});

test('scrolling card news advances its progress', async ({ page }) => {
  await pressCard(page, CARD_NEWS_TITLE);
  await page.getByRole('group', { name: 'Cards' }).hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByRole('progressbar', { name: 'Card 2 of 5' })).toBeVisible();
});
