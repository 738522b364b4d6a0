import { screen } from '@testing-library/react-native';

import { openPlan, pressButton } from '@test/actions';
import { device, network, server } from '@test/environment';
import { FAKE_API_URL, jun, mina, places } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

async function openMembers(user = mina) {
  const plan = seedPlan({ members: [jun], items: [{ place: places.olleMarket, addedBy: jun }] });
  await renderApp({ user });
  await openPlan(plan);
  await pressButton('2 members');
  return plan;
}

it('shows how many places each member added', async () => {
  await openMembers();

  expect(screen.getByText('You · No places yet')).toBeOnTheScreen();
  expect(screen.getByText('Added 1 place')).toBeOnTheScreen();
});

it('copies the invite link', async () => {
  const plan = await openMembers();
  await pressButton('Copy invite link');

  expect(device.copiedTexts).toEqual([`${FAKE_API_URL}/join/${plan.inviteCode}`]);
});

it('dismisses an earlier toast when a confirmation opens', async () => {
  await openMembers();
  await pressButton('Copy invite link');
  const toast = screen.getByText('Invite link copied');
  await pressButton('Reset invite link');

  expect(toast).not.toBeOnTheScreen();
});

describe('the owner', () => {
  it('shares the new link after a reset', async () => {
    const plan = await openMembers();
    await pressButton('Reset invite link');
    await pressButton('Reset link');
    await pressButton('Share link');

    const { inviteCode } = server.plans.getPlan(mina, plan.id);
    expect(inviteCode).not.toBe(plan.inviteCode);
    expect(device.sharedMessages).toEqual([expect.stringContaining(inviteCode)]);
  });

  it('sends one reset for two presses', async () => {
    await openMembers();
    network.stallRequests(/invite\/reset/);
    await pressButton('Reset invite link');
    await pressButton('Reset link');
    await pressButton('Reset link');

    expect(network.getRequests(/invite\/reset/)).toHaveLength(1);
  });

  it('is told that a removal resets the invite', async () => {
    await openMembers();
    await pressButton('Manage Jun');
    await pressButton('Remove from plan');

    expect(screen.getByText(/also resets the invite link/)).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    await openMembers();
    await pressButton('Manage Jun');
    await pressButton('Remove from plan');
    await pressButton('Remove');

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('cannot leave', async () => {
    await openMembers();

    expect(screen.queryByRole('button', { name: 'Leave plan' })).not.toBeOnTheScreen();
  });

  it('can leave after transferring ownership', async () => {
    await openMembers();
    await pressButton('Manage Jun');
    await pressButton('Make owner');
    await pressButton('Transfer ownership');

    expect(screen.getByRole('button', { name: 'Leave plan' })).toBeOnTheScreen();
  });

  it('is told when the new owner has too many plans', async () => {
    await openMembers();
    network.failRequests(/\/owner$/, 'plan_limit');
    await pressButton('Manage Jun');
    await pressButton('Make owner');
    await pressButton('Transfer ownership');

    expect(screen.getByRole('alert')).toHaveTextContent(/Jun already owns 50 plans/);
  });
});

describe('another member', () => {
  it('has none of the owner’s actions', async () => {
    await openMembers(jun);

    expect(screen.queryAllByRole('button', { name: /^(Manage|Reset)/ })).toEqual([]);
  });

  it('leaves the plan', async () => {
    await openMembers(jun);
    await pressButton('Leave plan');
    await pressButton('Leave');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });
});
