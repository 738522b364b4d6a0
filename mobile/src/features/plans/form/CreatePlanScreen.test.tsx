import { screen } from '@testing-library/react-native';

import { fillField, goOffline, goOnline, openTab, pressButton } from '@test/actions';
import { device } from '@test/environment';
import { FAKE_API_URL } from '@test/fixtures';
import { aprilDates, getSavedPlan, selectDate } from '@test/planForms';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';
import { getDatePicker } from '@test/standIns';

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
