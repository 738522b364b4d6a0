import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/shared/api/schema';

import { API_URL } from './environment';
import { waitForSignInCode } from './mailbox';

export interface Account {
  id: string;
  email: string;
  displayName: string;
  token: string;
  /** A client for the real API, authenticated as this account. */
  api: Client<paths>;
}

/** Returns the body of a successful API response, and throws for any other. */
export async function getBody<Body>(
  request: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Body;
}

export function createEmail(): string {
  return `traveller-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(displayName: string): Promise<Account> {
  const email = createEmail();
  const anonymousApi = createClient<paths>({ baseUrl: API_URL });
  await getBody(anonymousApi.POST('/auth/request-code', { body: { email } }));
  const code = await waitForSignInCode(email);
  const { token, user } = await getBody(
    anonymousApi.POST('/auth/verify', { body: { email, code } }),
  );
  const api = createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: `Bearer ${token}` },
  });
  await getBody(api.PATCH('/me', { body: { displayName } }));
  return { id: user.id, email, displayName, token, api };
}

export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  return waitForSignInCode(email);
}

/** Completes both sign-in screens, starting from the first. */
export async function submitSignIn(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Opens the app and signs in, ending on Home. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, account.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
