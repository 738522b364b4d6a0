import type { Locator, Page } from '@playwright/test';

import type { Plan } from '@/shared/api/types';

import { getBody, type Account } from './accounts';

export function getRows(page: Page): Locator {
  return page.getByRole('button', { name: /, added by / });
}

/** Returns the place names of Plan detail's rows, from top to bottom. */
export function getRowNames(page: Page): Promise<string[]> {
  return getRows(page).evaluateAll((rows) =>
    rows.map((row) => String(row.ariaLabel).replace(/, added by .*/, '')),
  );
}

export async function selectDayChip(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${name}\\b`) }).click();
}

export function fetchPlan({ api }: Account, { id }: Plan): Promise<Plan> {
  return getBody(api.GET('/plans/{id}', { params: { path: { id } } }));
}

/** Returns the names of the places that the server has on `day`, in order. */
export async function fetchDayNames(
  account: Account,
  plan: Plan,
  day: number | null,
): Promise<string[]> {
  const { items } = await fetchPlan(account, plan);
  return items.filter((item) => item.day === day).map((item) => item.place.name);
}

/** Gives the plan's first items the `days` at the same indices. */
export function assignDays({ api }: Account, plan: Plan, days: number[]): Promise<Plan> {
  const items = days.map((day, index) => ({ placeId: plan.items[index]!.placeId, day }));
  const body = { items, dayCount: Math.max(plan.dayCount, ...days) };
  return getBody(api.PATCH('/plans/{id}/items/batch', { params: { path: { id: plan.id } }, body }));
}
