import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  goOffline,
  goOnline,
  openPlan,
  openTab,
  pressButton,
  pressControl,
  submitSignIn,
} from '@test/actions';
import { device, network, server } from '@test/environment';
import { jun, mina, places } from '@test/fixtures';
import { killApp, renderApp, restartApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

import { getRecentSearchesKey } from './recentSearchesKey';

/** Marks the place of a plan shared with Jun as visited, offline. Ends on the Plans tab. */
async function renderWithUnsentChange(): Promise<void> {
  const plan = seedPlan({ members: [jun], items: [places.hamdeokBeach] });
  await renderApp();
  await openPlan(plan);
  await goOffline();
  await pressControl('checkbox', 'Visited Hamdeok Beach');
  await pressButton('Back');
}

function isVisitedOnServer(): boolean | undefined {
  return server.plans.getPlans(jun)[0]?.items[0]?.visited;
}

async function openSignOutSheet(): Promise<void> {
  await openTab('Home');
  await pressButton('Profile');
  await pressButton('Sign out');
}

describe('a 401', () => {
  beforeEach(async () => {
    seedPlan({ title: 'Mina’s own plan' });
    await renderWithUnsentChange();
    server.accounts.revokeSessions(mina);
    await goOnline();
  });

  it('returns to Sign-in and says that the change is kept', () => {
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
    expect(screen.getByText('1 change will sync once you do.')).toBeOnTheScreen();
  });

  it('keeps the queue for the same user’s next sign-in', async () => {
    await restartApp();
    await submitSignIn(mina.email);

    expect(isVisitedOnServer()).toBe(true);
  });

  it('does not let another user see or send the queue', async () => {
    await submitSignIn(jun.email);
    await openPlan({ title: 'Jeju with the crew' });

    expect(screen.getByRole('checkbox', { name: 'Visited Hamdeok Beach' })).not.toBeChecked();
    expect(isVisitedOnServer()).toBe(false);
  });

  it('does not let another user see the cached plans', async () => {
    network.failRequests('GET /plans', 'unavailable', { status: 500 });
    await submitSignIn(jun.email);
    await openTab('Plans');

    expect(screen.queryByText('Mina’s own plan')).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('warns about unsent changes', async () => {
    await renderWithUnsentChange();
    await openSignOutSheet();

    expect(screen.getByText(/loses 1 unsent change/)).toBeOnTheScreen();
  });

  it('leaves nothing of the account on the phone, also offline', async () => {
    await AsyncStorage.setItem(getRecentSearchesKey(mina.id), '[]');
    await renderWithUnsentChange();
    await openSignOutSheet();

    await pressButton('Sign out anyway');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(device.token).toBeNull();
  });

  it('revokes the token', async () => {
    await renderApp();
    await openSignOutSheet();

    await pressButton('Sign out');

    expect(server.database.userIdsByToken).toEqual({});
  });
});

describe('a start', () => {
  it('is signed out after a reinstall that kept the keychain', async () => {
    await renderApp();
    await killApp();
    await AsyncStorage.clear();

    await renderApp({ user: null });

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
    expect(device.token).toBeNull();
  });

  it('picks up a name that was changed on another phone', async () => {
    await renderApp();
    server.accounts.renameUser(mina, 'Minji');

    await restartApp();

    expect(screen.getByRole('heading', { name: /Minji/ })).toBeOnTheScreen();
  });
});

it('reports a server error under the user’s id', async () => {
  network.failRequests('GET /regions', 'unavailable', { status: 500 });

  await renderApp();

  expect(device.crashUserId).toBe(mina.id);
  expect(device.crashReports).toMatchObject([{ message: expect.stringContaining('GET /regions') }]);
});
