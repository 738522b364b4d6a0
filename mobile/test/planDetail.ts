import { screen } from '@testing-library/react-native';

import type { Plan, User } from '@/shared/api/types';
import type { PlanWrite } from '@/shared/sync/writes';

import { openPlan, pressButton, pressCard, runOutsideApp } from './actions';
import { server } from './environment';
import { mina } from './fixtures';
import { renderApp } from './renderApp';
import { seedPlan } from './seed';

/** Creates a plan on the server, starts the app and opens the plan. */
export async function openSeededPlan(seed: Parameters<typeof seedPlan>[0]): Promise<Plan> {
  const plan = seedPlan(seed);
  await renderApp();
  await openPlan(plan);
  return plan;
}

export function openItem({ name }: { name: string }): Promise<void> {
  return pressCard(`${name}, added by`);
}

export async function pressPlanOption(name: string): Promise<void> {
  await pressButton('Plan options');
  await pressButton(name);
}

/** Applies `write` on the server as `author`, as if from another phone. */
export function applyRemoteWrite(author: User, write: PlanWrite): Promise<void> {
  return runOutsideApp(() => server.plans.applyWrite(author, write));
}

/** Returns the place names of Plan detail's rows, from top to bottom. */
export function getRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, added by / })
    .map((row) => row.props.accessibilityLabel.split(', added by ')[0]);
}

export function getSavedPlan({ id }: Plan): Plan {
  return server.plans.getPlan(mina, id);
}

/** Returns the names of the places that the server has on `day`, in order. */
export function getSavedNames(plan: Plan, day: number | null = null): string[] {
  return getSavedPlan(plan)
    .items.filter((item) => item.day === day)
    .map((item) => item.place.name);
}
