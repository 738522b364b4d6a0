import { screen } from '@testing-library/react-native';

import type { Plan } from '@/shared/api/types';
import {
  fillField,
  goOffline,
  openLink,
  openPlan,
  openTab,
  openVideo,
  pressButton,
  pressControl,
  runOutsideApp,
  submitSignIn,
} from '@test/actions';
import { network, server } from '@test/environment';
import {
  createNewItem,
  createUser,
  FAKE_API_URL,
  jun,
  mina,
  places,
  sora,
  videos,
} from '@test/fixtures';
import { killApp, renderApp, restartApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

const INVITATION = 'Mina invited you to';

function getLink({ inviteCode }: Plan) {
  return `${FAKE_API_URL}/join/${inviteCode}`;
}

function createMembers(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createUser(`Friend ${index}`, `friend${index}@example.com`),
  );
}

describe('an invite link', () => {
  it('shows the plan’s title and owner on a cold start', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan()) });

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Jeju with the crew' })).toBeOnTheScreen();
  });

  it.each(['https://seenthere.example/join/', 'seenthere://join/'])(
    'opens in the running app as %sCODE',
    async (prefix) => {
      const plan = seedPlan();
      await renderApp({ user: jun });
      await openLink(prefix + plan.inviteCode);

      expect(screen.getByText(INVITATION)).toBeOnTheScreen();
    },
  );

  it('replaces the invite that is on screen', async () => {
    const secondPlan = seedPlan({ title: 'Busan weekend' });
    await renderApp({ user: jun, url: getLink(seedPlan()) });
    await openLink(getLink(secondPlan));

    expect(screen.getByRole('heading', { name: 'Busan weekend' })).toBeOnTheScreen();
  });

  it('survives sign-in and profile setup', async () => {
    await renderApp({ user: null, url: getLink(seedPlan()) });
    await submitSignIn('new@example.com');
    await fillField('Display name', 'Hana');
    await pressButton('Continue');

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  it('survives a restart before sign-in', async () => {
    await renderApp({ user: null, url: getLink(seedPlan()) });
    await restartApp();
    await submitSignIn(jun.email);

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  it('survives an expired session', async () => {
    const plan = seedPlan();
    await renderApp({ user: jun });
    const endFailure = network.failRequests('GET /invites', 'not_authenticated');
    await openLink(getLink(plan));
    endFailure();
    await submitSignIn(jun.email);

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  it('does not return after Cancel and a restart', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan()) });
    await pressButton('Cancel');
    await restartApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('takes a member straight to the plan', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan({ members: [jun] })) });

    expect(screen.getByRole('button', { name: 'Plan options' })).toBeOnTheScreen();
  });

  it('takes a member to the plan while offline', async () => {
    const plan = seedPlan({ members: [jun] });
    await renderApp({ user: jun });
    await goOffline();
    await openLink(getLink(plan));

    expect(screen.getByRole('button', { name: 'Plan options' })).toBeOnTheScreen();
  });

  it('has expired for a third user after the owner resets it', async () => {
    const plan = seedPlan({ members: [jun] });
    await renderApp();
    await openPlan(plan);
    await pressButton('2 members');
    await pressButton('Reset invite link');
    await pressButton('Reset link');
    await killApp();
    await renderApp({ user: sora, url: getLink(plan) });

    expect(screen.getByRole('heading', { name: 'Invite expired' })).toBeOnTheScreen();
  });

  it('offers no Join for a full plan', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan({ members: createMembers(19) })) });

    expect(screen.getByText('This plan is full.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).not.toBeOnTheScreen();
  });

  it('shows a skeleton during the lookup', async () => {
    network.stallRequests('GET /invites');
    await renderApp({ user: jun, url: getLink(seedPlan()) });

    expect(screen.getByRole('progressbar', { name: 'Loading invite' })).toBeOnTheScreen();
  });

  it('opens on Retry after a failed lookup', async () => {
    const endFailure = network.failRequests('GET /invites', 'throttled');
    await renderApp({ user: jun, url: getLink(seedPlan()) });
    endFailure();
    await pressButton('Retry');

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });
});

describe('Join', () => {
  it('opens the plan with the user as a member', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan()) });
    await pressButton('Join');

    expect(screen.getByRole('button', { name: '2 members' })).toBeOnTheScreen();
  });

  it('lets the new member add a place to the owner’s plan', async () => {
    const plan = seedPlan();
    await renderApp({ user: jun, url: getLink(plan) });
    await pressButton('Join');
    await pressButton('Back');
    await openVideo(videos.jejuEastCoast);
    await pressButton('Add to plan: Hamdeok Beach');
    await pressControl('checkbox', /^Jeju with the crew/);
    await pressButton('Save');

    expect(server.plans.getPlan(mina, plan.id).items).toMatchObject([{ addedBy: jun.id }]);
  });

  it('shows the owner a new member’s place without a refresh', async () => {
    const plan = seedPlan();
    await renderApp();
    await openPlan(plan);
    await runOutsideApp(() => server.plans.joinPlan(jun, plan.inviteCode));
    const items = [createNewItem(places.olleMarket)];
    await runOutsideApp(() =>
      server.plans.applyWrite(jun, { type: 'addItems', planId: plan.id, items }),
    );

    expect(screen.getByRole('button', { name: /^Olle Market, added by Jun/ })).toBeOnTheScreen();
  });

  it('reports a plan that filled up after the lookup', async () => {
    const plan = seedPlan({ members: createMembers(18) });
    await renderApp({ user: jun, url: getLink(plan) });
    await runOutsideApp(() => server.plans.joinPlan(sora, plan.inviteCode));
    await pressButton('Join');

    expect(screen.getByText('This plan is full.')).toBeOnTheScreen();
  });

  it('reports an invite that was reset after the lookup', async () => {
    const plan = seedPlan();
    await renderApp({ user: jun, url: getLink(plan) });
    await runOutsideApp(() => server.plans.resetInvite(mina, plan.id));
    await pressButton('Join');

    expect(screen.getByRole('heading', { name: 'Invite expired' })).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderApp({ user: jun, url: getLink(seedPlan()) });
    await goOffline();
    await pressButton('Join');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});

describe('Join with a code', () => {
  async function submitCode(text: string) {
    await renderApp({ user: jun });
    await openTab('Plans');
    await pressButton('Join with a code');
    await fillField('Code or link', text);
    await pressButton('Continue');
  }

  it('opens the invite of a typed code', async () => {
    await submitCode(seedPlan().inviteCode.toLowerCase());

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  it('opens the invite of a pasted link', async () => {
    await submitCode(getLink(seedPlan()));

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  it('refuses text that is not a code', async () => {
    await submitCode('hello');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 10-character code/);
  });
});
