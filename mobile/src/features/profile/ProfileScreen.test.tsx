import { screen } from '@testing-library/react-native';

import { fillField, goOffline, openTab, pressButton, pressControl } from '@test/actions';
import { network, server } from '@test/environment';
import { jun, mina } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

async function openProfile() {
  await renderApp();
  await pressButton('Profile');
}

it('shows the name and email', async () => {
  await openProfile();

  expect(screen.getByText('Mina')).toBeOnTheScreen();
  expect(screen.getByText(mina.email)).toBeOnTheScreen();
});

it('shows an edited name', async () => {
  await openProfile();
  await pressButton(/^Edit name/);
  await fillField('Display name', '김민아');
  await pressButton('Save');

  expect(screen.getByText('김민아')).toBeOnTheScreen();
});

it('shows the chosen maps app', async () => {
  await openProfile();
  await pressButton(/^Preferred maps app/);
  await pressControl('radio', /^Naver Map/);

  expect(screen.getByRole('button', { name: 'Preferred maps app, Naver Map' })).toBeOnTheScreen();
});

describe('Sign out', () => {
  it('returns to Sign-in', async () => {
    await openProfile();
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('warns about unsent changes', async () => {
    await renderApp();
    await goOffline();
    await openTab('Plans');
    await pressButton('Create');
    await fillField('Title', 'Busan weekend');
    await pressButton('Create plan');
    await pressButton('Back');
    await openTab('Home');
    await pressButton('Profile');
    await pressButton('Sign out');

    expect(screen.getByText(/loses 1 unsent change/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('lists only the shared plans that the user owns', async () => {
    seedPlan({ title: 'Trip that is shared', members: [jun] });
    seedPlan({ title: 'Trip that is private' });
    seedPlan({ title: 'Trip that Jun owns', owner: jun, members: [mina] });
    await openProfile();
    await pressButton('Delete account');

    expect(screen.getByText(/^Trip that/)).toHaveTextContent('Trip that is shared');
  });

  it('offers no deletion while the plans are unknown', async () => {
    network.failRequests('GET /plans', 'unavailable', { status: 500 });
    await openProfile();
    await pressButton('Delete account');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).not.toBeOnTheScreen();
  });

  it('deletes the account’s plans and returns to Sign-in', async () => {
    seedPlan({ members: [jun] });
    await openProfile();
    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
    expect(server.plans.getPlans(jun)).toEqual([]);
  });

  it('says that it needs a connection', async () => {
    await openProfile();
    await goOffline();
    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
