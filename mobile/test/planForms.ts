import type { Plan } from '@/shared/api/types';

import { openPlan, pressButton } from './actions';
import { server } from './environment';
import { mina } from './fixtures';
import { renderApp, waitForIdle } from './renderApp';
import { pickDate } from './standIns';

export const aprilDates = { startDate: '2027-04-09', endDate: '2027-04-12' };

export async function selectDate(label: 'Start date' | 'End date', date: string) {
  await pressButton(new RegExp(`^${label}`));
  await pickDate(date);
  await waitForIdle();
}

export function getSavedPlan() {
  return server.plans.getPlans(mina)[0];
}

export async function selectPlanOption(plan: Plan, option: 'Rename' | 'Number of days' | 'Delete') {
  await renderApp();
  await openPlan(plan);
  await pressButton('Plan options');
  await pressButton(option);
}
