import { screen } from '@testing-library/react-native';

import { fillField, pressButton, runOutsideApp } from '@test/actions';
import { server } from '@test/environment';
import { jun, mina, places } from '@test/fixtures';
import { aprilDates, getSavedPlan, selectDate, selectPlanOption } from '@test/planForms';
import { seedPlan } from '@test/seed';

const DATE_ORDER_ERROR = 'The end date must be on or after the start date.';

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
