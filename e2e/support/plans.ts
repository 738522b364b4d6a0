import { expect, type Page } from '@playwright/test';

import { createAccount, type Account } from './accounts';
import { pressButton, pressCard } from './navigation';

/** 40 characters each, the longest that a plan's title can be. */
export const LONG_TITLE = 'Grandma’s 80th birthday tour around Jeju';
export const LONG_KOREAN_TITLE =
  '부모님과 함께 떠나는 제주도 동쪽 해안 맛집과 카페 완전 정복 삼박사일!';

const friendNames = [
  'Jun',
  'Sora',
  'Hana',
  '제주도를사랑하는여행자김민준입니다반가워',
  'Maximilian Schneider',
];

export async function createFriends(count: number): Promise<Account[]> {
  const friends: Account[] = [];
  for (let index = 0; index < count; index += 1) {
    friends.push(await createAccount(friendNames[index] ?? `Friend ${index + 1}`));
  }
  return friends;
}

/** Adds a place of the open video to a plan. */
export async function addToPlan(page: Page, placeName: string, planTitle: string): Promise<void> {
  await pressCard(page, `Add to plan: ${placeName}`);
  await page.getByRole('checkbox', { name: planTitle }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog', { name: placeName })).toBeHidden();
}

/** Picks `day`, such as "April 9, 2031", from the month on which the field's picker opens. */
export async function selectDate(
  page: Page,
  field: 'Start date' | 'End date',
  day: string,
): Promise<void> {
  await pressCard(page, field);
  await pressButton(page, day);
}

export async function selectPlanOption(page: Page, option: string): Promise<void> {
  await pressButton(page, 'Plan options');
  await pressButton(page, option);
}

export async function confirmSheet(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
