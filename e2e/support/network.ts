import type { Page } from '@playwright/test';

import { API_URL } from './environment';

function matchPath(pathPattern: RegExp): (url: URL) => boolean {
  return (url) => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Leaves the API requests whose path matches `pathPattern` without a response. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchPath(pathPattern), () => {});
}

/** Ends the API requests whose path matches `pathPattern` with a network error. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchPath(pathPattern), (route) => route.abort());
}

/** Answers the API requests whose path matches `pathPattern` with `response`. */
export async function stubResponse(
  page: Page,
  pathPattern: RegExp,
  response: { json: unknown; status?: number },
): Promise<void> {
  await page.route(matchPath(pathPattern), (route) => route.fulfill(response));
}
