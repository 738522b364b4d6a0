import { moodLabels, tripLengthLabels } from '@/shared/format/labels';

import { getBody, signIn, type Account } from './support/accounts';
import { pressButton, pressCard } from './support/navigation';
import { expect, test } from './support/test';

async function fetchSlotResult({ api }: Account) {
  const { results } = await getBody(api.GET('/slot-results'));
  return results[0]!;
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await pressCard(page, 'Spin for a trip');
  await pressButton(page, 'Spin');
  await expect(page.getByText('Your ticket to')).toBeVisible();
});

test('the reels stop on the region, mood and length of the ticket', async ({ page, account }) => {
  const { region, mood, tripLength } = await fetchSlotResult(account);

  for (const label of [region.name, moodLabels[mood], tripLengthLabels[tripLength]]) {
    const reel = page.getByRole('img', { name: `: ${label}` });
    const getCenterLabel = () =>
      reel.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
        return stack.find(({ textContent }) => textContent)?.textContent;
      });
    await expect.poll(getCenterLabel).toBe(label);
  }
});

test('the ticket shows a region, a mood and a length', async ({ page, account }) => {
  const { region, mood, tripLength } = await fetchSlotResult(account);

  await expect(page.getByRole('heading', { name: region.name })).toBeVisible();
  await expect(page.getByText(`Mood${moodLabels[mood]}`)).toBeVisible();
  await expect(page.getByText(`Length${tripLengthLabels[tripLength]}`)).toBeVisible();
});

test('the ticket recommends a video that opens', async ({ page, account }) => {
  const { video } = await fetchSlotResult(account);
  await pressCard(page, video.title);

  await expect(page.getByRole('heading', { name: video.title })).toBeVisible();
});

test('See briefing opens the region of the ticket', async ({ page, account }) => {
  const { region } = await fetchSlotResult(account);
  await pressButton(page, 'See briefing');

  await expect(page.getByText('Region briefing')).toBeVisible();
  await expect(page.getByRole('heading', { name: region.name })).toBeVisible();
});
