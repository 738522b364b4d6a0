import { randomBytes } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './environment';

export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

export const JEJU_DESCRIPTION = `Two days around Jeju, by bus 🍊

0:00 Intro
0:42 Breakfast at Dongmun Market
Open daily 08:00 - 21:00
[3:15] 함덕해수욕장 🏖️
6:08 Halla Arboretum
9:51 Grandma's noodle counter
12 Harbour Rd, Jeju
12:30 Outro`;

export function createVideoId(prefix = ''): string {
  return `${prefix}${randomBytes(8).toString('hex')}`.slice(0, 11);
}

export async function openConsole(page: Page, path = ''): Promise<void> {
  await page.goto(`${API_URL}/admin/${path}`);
}

export async function signInAsEditor(page: Page): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openConsole(page);
  await page.getByLabel('Email').fill('editor@example.com');
  await page.getByLabel('Password').fill('seenthere');
  await page.getByRole('button', { name: 'Log in' }).click();
  await expect(page.getByRole('link', { name: 'Add a video' })).toBeVisible();
}

export async function pasteDescription(
  page: Page,
  videoId: string,
  description: string,
): Promise<void> {
  await openConsole(page, 'from-description/');
  await page.getByLabel('YouTube link').fill(`https://youtu.be/${videoId}?si=share`);
  await page.getByLabel('Description').fill(description);
  await page.getByRole('button', { name: 'Find the places' }).click();
  await expect(page.getByText('Places chosen')).toBeVisible();
}

export function getChapter(page: Page, name: string): Locator {
  return page.getByRole('listitem', { name });
}
