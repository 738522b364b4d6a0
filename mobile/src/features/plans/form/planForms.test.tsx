import { screen } from '@testing-library/react-native';

import type { Plan } from '@/shared/api/types';
import {
  fillField,
  goOffline,
  goOnline,
  openPlan,
  openTab,
  pressButton,
  runOutsideApp,
} from '@test/actions';
import { device, server } from '@test/environment';
import { FAKE_API_URL, jun, mina, places } from '@test/fixtures';
import { renderApp, waitForIdle } from '@test/renderApp';
import { seedPlan } from '@test/seed';
import { getDatePicker, pickDate } from '@test/standIns';

const aprilDates = { startDate: '2027-04-09', endDate: '2027-04-12' };
const DATE_ORDER_ERROR = 'The end date must be on or after the start date.';

async function selectDate(label: 'Start date' | 'End date', date: string) {
  await pressButton(new RegExp(`^${label}`));
  await pickDate(date);
  await waitForIdle();
}

function getSavedPlan() {
  return server.plans.getPlans(mina)[0];
}

describe('Create plan', () => {
  async function fillTitle(title: string, options?: Parameters<typeof renderApp>[0]) {
    await renderApp(options);
    await openTab('Plans');
    await pressButton('Create');
    await fillField('Title', title);
  }

  it('opens the share sheet with the invite link', async () => {
    await fillTitle('Busan weekend');
    await pressButton('Create plan');

    const link = `${FAKE_API_URL}/join/${getSavedPlan()?.inviteCode}`;
    expect(device.sharedMessages).toEqual([expect.stringContaining(link)]);
  });

  it('lists the plan after going back from its detail', async () => {
    await fillTitle('Busan weekend');
    await pressButton('Create plan');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Busan weekend/ })).toBeOnTheScreen();
  });

  it('copies the link when the share sheet fails', async () => {
    const shareText = () => Promise.reject(new Error('No activity handles the intent.'));
    await fillTitle('Busan weekend', { services: { shareText } });
    await pressButton('Create plan');

    expect(device.copiedTexts).toEqual([`${FAKE_API_URL}/join/${getSavedPlan()?.inviteCode}`]);
  });

  it('opens the plan without waiting for the share sheet’s result', async () => {
    await fillTitle('Busan weekend', { services: { shareText: () => new Promise(() => {}) } });
    await pressButton('Create plan');

    expect(screen.getByRole('button', { name: 'Plan options' })).toBeOnTheScreen();
  });

  it('saves the picked dates', async () => {
    await fillTitle('Busan weekend');
    await selectDate('Start date', aprilDates.startDate);
    await selectDate('End date', aprilDates.endDate);
    await pressButton('Create plan');

    expect(getSavedPlan()).toMatchObject(aprilDates);
  });

  it('opens the end date’s picker on the start date', async () => {
    await fillTitle('Busan weekend');
    await selectDate('Start date', '2027-04-09');
    await pressButton(/^End date/);

    expect(getDatePicker().initialDate).toBe('2027-04-09');
  });

  it.each([
    ['   ', 'Give your plan a title.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the title %p', async (title, expected) => {
    await fillTitle(title);
    await pressButton('Create plan');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('counts an emoji as one character', async () => {
    const title = '🌊'.repeat(40);
    await fillTitle(title);
    await pressButton('Create plan');

    expect(getSavedPlan()).toMatchObject({ title });
  });

  it('refuses a 51st plan', async () => {
    for (let index = 0; index < 50; index += 1) seedPlan();
    await fillTitle('Busan weekend');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 plans/);
    expect(screen.getByRole('button', { name: 'Create plan' })).toBeDisabled();
  });

  it('says that a link shared offline works once synced', async () => {
    await fillTitle('Busan weekend');
    await goOffline();
    await pressButton('Create plan');

    expect(screen.getByText('The invite link works once this plan has synced.')).toBeOnTheScreen();
  });

  it('gives the server the code that was shared offline', async () => {
    await fillTitle('Busan weekend');
    await goOffline();
    await pressButton('Create plan');
    await goOnline();

    expect(device.sharedMessages[0]).toContain(`/join/${getSavedPlan()?.inviteCode}`);
  });

  it('keeps the typed title when the user declines to discard it', async () => {
    await fillTitle('Busan weekend');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Busan weekend');
  });

  it('closes without a plan on Discard', async () => {
    await fillTitle('Busan weekend');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });
});

async function selectPlanOption(plan: Plan, option: 'Rename' | 'Number of days' | 'Delete') {
  await renderApp();
  await openPlan(plan);
  await pressButton('Plan options');
  await pressButton(option);
}

describe('Rename', () => {
  const scheduledItems = [
    { place: places.hamdeokBeach, day: 2 },
    { place: places.olleMarket, day: 3 },
  ];

  it('shows the new title on the plan', async () => {
    await selectPlanOption(seedPlan(), 'Rename');
    await fillField('Title', 'Jeju in spring');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Jeju in spring' })).toBeOnTheScreen();
  });

  it('blocks an end date before the start date', async () => {
    await selectPlanOption(seedPlan(aprilDates), 'Rename');
    await selectDate('End date', '2027-04-08');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(DATE_ORDER_ERROR);
    expect(getSavedPlan()).toMatchObject(aprilDates);
  });

  it('clears the date error when the start date corrects it', async () => {
    await selectPlanOption(seedPlan(aprilDates), 'Rename');
    await selectDate('End date', '2027-04-08');
    await pressButton('Save');
    await selectDate('Start date', '2027-04-08');

    expect(screen.queryByText(DATE_ORDER_ERROR)).not.toBeOnTheScreen();
  });

  it('blocks a trip of 367 days', async () => {
    await selectPlanOption(seedPlan(aprilDates), 'Rename');
    await selectDate('End date', '2028-04-09');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A trip can last up to 366 days.');
  });

  it('keeps the day count when the dates are cleared', async () => {
    await selectPlanOption(seedPlan(aprilDates), 'Rename');
    await pressButton('Clear start date');
    await pressButton('Clear end date');
    await pressButton('Save');

    expect(getSavedPlan()).toMatchObject({ startDate: null, endDate: null, dayCount: 4 });
  });

  it('sets the day count of a plan without dates', async () => {
    await selectPlanOption(seedPlan({ dayCount: 2 }), 'Rename');
    await pressButton('More days');
    await pressButton('Save');

    expect(getSavedPlan()).toMatchObject({ dayCount: 3 });
  });

  it('keeps a day count that another member sets meanwhile', async () => {
    const plan = seedPlan({ members: [jun] });
    await selectPlanOption(plan, 'Rename');
    await fillField('Title', 'Jeju in spring');
    await runOutsideApp(() =>
      server.plans.applyWrite(jun, {
        type: 'updatePlan',
        planId: plan.id,
        changes: { dayCount: 3 },
      }),
    );
    await pressButton('Save');

    expect(getSavedPlan()).toMatchObject({ title: 'Jeju in spring', dayCount: 3 });
  });

  it('names only the places that a shorter trip unschedules', async () => {
    await selectPlanOption(seedPlan({ ...aprilDates, items: scheduledItems }), 'Rename');
    await selectDate('End date', '2027-04-10');
    await pressButton('Save');

    expect(screen.getByText('Olle Market')).toBeOnTheScreen();
    expect(screen.queryByText('Hamdeok Beach')).not.toBeOnTheScreen();
  });

  it('deletes no place when the trip is shortened', async () => {
    await selectPlanOption(seedPlan({ dayCount: 3, items: scheduledItems }), 'Rename');
    await pressButton('Fewer days');
    await pressButton('Save');
    await pressButton('Shorten trip');

    expect(getSavedPlan()?.items.map((item) => item.day)).toEqual([2, null]);
  });

  it('keeps the days when the dates move', async () => {
    await selectPlanOption(seedPlan({ ...aprilDates, items: scheduledItems }), 'Rename');
    await selectDate('Start date', '2027-05-01');
    await selectDate('End date', '2027-05-04');
    await pressButton('Save');

    expect(getSavedPlan()).toMatchObject({
      startDate: '2027-05-01',
      items: [{ day: 2 }, { day: 3 }],
    });
  });

  it('asks before Back discards an edit', async () => {
    await selectPlanOption(seedPlan(), 'Rename');
    await fillField('Title', 'Jeju in spring');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('Number of days', () => {
  it('offers a member neither the title nor the dates', async () => {
    await selectPlanOption(seedPlan({ owner: jun, members: [mina] }), 'Number of days');

    expect(screen.queryAllByLabelText(/^(Title|Start date|End date)/)).toEqual([]);
  });

  it('saves a member’s day count', async () => {
    await selectPlanOption(seedPlan({ owner: jun, members: [mina] }), 'Number of days');
    await pressButton('More days');
    await pressButton('Save');

    expect(getSavedPlan()).toMatchObject({ dayCount: 1 });
  });
});

describe('Delete', () => {
  it('names what is lost', async () => {
    await selectPlanOption(seedPlan({ members: [jun], items: [places.hamdeokBeach] }), 'Delete');

    expect(screen.getByText(/and its 1 place will be deleted for all 2 members/)).toBeOnTheScreen();
  });

  it('returns to a list without the plan', async () => {
    await selectPlanOption(seedPlan(), 'Delete');
    await pressButton('Delete plan');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await selectPlanOption(seedPlan(), 'Delete');
    await goOffline();
    await pressButton('Delete plan');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
