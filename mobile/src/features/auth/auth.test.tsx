import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  installFakeTimers,
  openTab,
  pressButton,
  submitSignIn,
} from '@test/actions';
import { network } from '@test/environment';
import { createUser, mina, SIGN_IN_CODE } from '@test/fixtures';
import { renderApp, restartApp } from '@test/renderApp';

const WRONG_CODE = '000000';

async function openCodeEntry() {
  await renderApp({ user: null });
  await fillField('Email address', mina.email);
  await pressButton('Email me a code');
}

async function enterWrongCodes(count: number) {
  for (let attempt = 0; attempt < count; attempt += 1) await fillField('Sign-in code', WRONG_CODE);
}

function findHomeHeading() {
  return screen.findByRole('heading', { name: /^Where to/ });
}

describe('Sign-in', () => {
  async function createAccount() {
    await renderApp({ user: null });
    await submitSignIn('hana@example.com');
    await fillField('Display name', 'Hana');
    await pressButton('Continue');
  }

  it('leads a new user through Profile setup to Home', async () => {
    await createAccount();

    expect(await findHomeHeading()).toHaveTextContent('Where to, Hana?');
  });

  it('starts a new user with no plans', async () => {
    await createAccount();
    await openTab('Plans');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('leads an existing user to Home, however the email is spaced or capitalised', async () => {
    await renderApp({ user: null });
    await submitSignIn(` ${mina.email.toUpperCase()} `);

    expect(await findHomeHeading()).toHaveTextContent('Where to, Mina?');
  });

  it('keeps the session after a restart', async () => {
    await renderApp({ user: null });
    await submitSignIn(mina.email);
    await restartApp();

    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  it('rejects a malformed email', async () => {
    await renderApp({ user: null });
    await fillField('Email address', 'mina@');
    await pressButton('Email me a code');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
  });

  it('says when the code cannot be sent', async () => {
    network.failRequests('POST /auth/request-code', 'mail_unavailable');
    await openCodeEntry();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t send your code/);
  });

  it('ignores a second press while the request is pending', async () => {
    network.stallRequests('POST /auth/request-code');
    await openCodeEntry();
    await pressButton('Email me a code');

    expect(network.getRequests('POST /auth/request-code')).toHaveLength(1);
  });
});

describe('code entry', () => {
  it('accepts a code pasted with a space and other words', async () => {
    await openCodeEntry();
    await fillField('Sign-in code', `Code: ${SIGN_IN_CODE.slice(0, 3)} ${SIGN_IN_CODE.slice(3)}`);

    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await openCodeEntry();
    await enterWrongCodes(1);

    expect(screen.getByRole('alert')).toHaveTextContent('Code incorrect');
  });

  it('disables the field after five wrong codes', async () => {
    await openCodeEntry();
    await enterWrongCodes(5);

    expect(screen.getByLabelText('Sign-in code')).toBeDisabled();
  });

  it('accepts a new code after the lock', async () => {
    await openCodeEntry();
    await enterWrongCodes(5);
    await pressButton('Request a new code');
    await fillField('Sign-in code', SIGN_IN_CODE);

    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  it('keeps the code for another attempt after a network error', async () => {
    await openCodeEntry();
    const restoreNetwork = network.failRequests('POST /auth/verify');
    await fillField('Sign-in code', SIGN_IN_CODE);
    restoreNetwork();
    await pressButton('Sign in');

    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  it('counts down to the next resend', async () => {
    installFakeTimers();
    await openCodeEntry();
    await pressButton('Resend code');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: /^Resend code in 0:[12]/ })).toBeDisabled();
  });
});

describe('Profile setup', () => {
  beforeEach(() => renderApp({ user: createUser('', 'new@example.com') }));

  it.each([' H ', '🙂', 'x'.repeat(21)])('rejects the display name "%s"', async (displayName) => {
    await fillField('Display name', displayName);
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 2 to 20 characters.');
  });

  it('returns to Sign-in for a different email', async () => {
    await pressButton('Use a different email');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});
