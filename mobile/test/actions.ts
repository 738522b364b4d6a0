import { act, screen, userEvent } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { Plan, Video } from '@/shared/api/types';

import { device, network, server } from './environment';
import { SIGN_IN_CODE } from './fixtures';
import { waitForIdle } from './renderApp';

type Name = string | RegExp;

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Presses the card or row whose accessible name starts with `title`. */
export function pressCard(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await waitForIdle();
}

export function openTab(name: 'Home' | 'Search' | 'Plans' | 'Bookmarks'): Promise<void> {
  return pressControl('tab', name);
}

/** Opens a plan through Plans, starting from any tab. */
export async function openPlan({ title }: Pick<Plan, 'title'>): Promise<void> {
  await openTab('Plans');
  await pressCard(title);
}

/** Opens a video through Home's popular videos, starting from any tab. */
export async function openVideo({ title }: Pick<Video, 'title'>): Promise<void> {
  await openTab('Home');
  await pressCard(title);
}

/** Completes both sign-in screens, starting from the first. */
export async function submitSignIn(email: string): Promise<void> {
  await fillField('Email address', email);
  await pressButton('Email me a code');
  await fillField('Sign-in code', SIGN_IN_CODE);
}

/** Runs `action`, such as another member's edit, and waits for the app to react. */
export async function runOutsideApp(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await waitForIdle();
}

function setIsConnected(isConnected: boolean): Promise<void> {
  return runOutsideApp(() => {
    network.isConnected = isConnected;
    server.realtime.setIsReachable(isConnected);
    device.netInfoListeners.forEach((listener) => listener({ isConnected }));
  });
}

export const goOffline = () => setIsConnected(false);
export const goOnline = () => setIsConnected(true);

/** Delivers a link to the running app. */
export function openLink(url: string): Promise<void> {
  return runOutsideApp(() => device.linkListeners.forEach((listener) => listener({ url })));
}

export function setAppState(status: AppStateStatus): Promise<void> {
  return runOutsideApp(() => device.appStateListeners.forEach((listener) => listener(status)));
}

/** Lets `advanceTime` skip ahead. Call it before `renderApp`. */
export function installFakeTimers(now?: Date): void {
  jest.useFakeTimers({
    now,
    advanceTimers: 5,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

const TIME_STEP_MS = 50;

/** Lets promises settle after each step. Doing so after each timer is slow while an animation runs. */
export function advanceTime(durationMs: number): Promise<void> {
  return runOutsideApp(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      jest.advanceTimersByTime(Math.min(TIME_STEP_MS, durationMs - elapsedMs));
      await new Promise((resolve) => setImmediate(resolve));
    }
  });
}
