import { getBody, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { pressButton, pressCard } from '../support/navigation';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { test } from '../support/test';

const ARTICLE_TITLE = 'What to eat after dark';
const LIST_PATH = /^\/articles$/;
const PAGE_PATH = /^\/articles\/.+\/page$/;

test('magazine and its readers', async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, 'See all: Magazine');
  await captureScreen(page, 'magazine');

  await pressCard(page, 'A blossom morning');
  await pressButton(page, 'Next card');
  await page.getByRole('progressbar', { name: 'Card 2 of 5' }).waitFor();
  await captureScreen(page, 'magazine-card-news');

  await pressButton(page, 'Close');
  await pressCard(page, ARTICLE_TITLE);
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'magazine-article');

  await pressButton(page, 'Back');
  await stallRequests(page, PAGE_PATH);
  await pressCard(page, ARTICLE_TITLE);
  await captureScreen(page, 'magazine-article-loading');

  await pressButton(page, 'Back');
  await failRequests(page, PAGE_PATH);
  await pressCard(page, ARTICLE_TITLE);
  await captureScreen(page, 'magazine-article-error');

  await pressButton(page, 'Back');
  await stubResponse(page, /^\/articles\/./, { status: 404, json: { code: 'not_found' } });
  await pressCard(page, 'A blossom morning');
  await captureScreen(page, 'magazine-withdrawn');
});

test('magazine list states', async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, 'See all: Magazine');

  await stubResponse(page, LIST_PATH, { json: { next: null, results: [] } });
  await page.getByRole('radio', { name: 'Card news' }).click();
  await captureScreen(page, 'magazine-empty');

  await failRequests(page, LIST_PATH);
  await page.getByRole('radio', { name: 'Articles' }).click();
  await captureScreen(page, 'magazine-error');

  await page.getByRole('radio', { name: 'All' }).click();
  await stallRequests(page, LIST_PATH);
  await page.getByRole('radio', { name: 'Articles' }).click();
  await captureScreen(page, 'magazine-loading');
});

test('magazine in Korean', async ({ page, account }) => {
  const { results } = await getBody(account.api.GET('/articles'));
  const title =
    '전주 한옥마을 벚꽃 명소 총정리 🌸 사람 없는 아침에 걷기 좋은 골목길과 현지인 맛집 다섯 곳';
  const caption =
    '골목이 붐비기 전에 오목대에 올라 보세요. 기와지붕 사이로 핀 벚꽃이 한눈에 내려다보이는 자리입니다.';
  const cards = results[0]!.cards.map((card) => ({ ...card, caption }));
  const cardNews = { ...results[0], title, summary: caption, cards };
  await stubResponse(page, LIST_PATH, { json: { next: null, results: [cardNews] } });
  await stubResponse(page, /^\/articles\/./, { json: cardNews });
  await signIn(page, account);
  await pressButton(page, 'See all: Magazine');
  await captureScreen(page, 'magazine-korean');

  await pressCard(page, title);
  await captureScreen(page, 'magazine-korean-card-news');
});
