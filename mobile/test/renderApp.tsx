import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { toast } from 'sonner-native';

import { App } from '@/App';
import type { Services } from '@/platform/services';
import type { User } from '@/shared/api/types';
import { saveSession } from '@/shared/session/sessionStorage';

import { device, network, server } from './environment';
import { FAKE_API_URL, mina } from './fixtures';
import { standIns } from './standIns';

// Captured on import, before a test can install fake timers.
const realSetTimeout = setTimeout;

function createServices(overrides: Partial<Services>): Services {
  const currentDevice = device;
  return {
    ...standIns,
    apiUrl: FAKE_API_URL,
    fetch: network.fetch,
    connectRealtime: server.realtime.connect,
    tokenStore: {
      getToken: async () => currentDevice.token,
      setToken: async (token) => void (currentDevice.token = token),
      clearToken: async () => void (currentDevice.token = null),
    },
    crashReporter: {
      setUserId: (userId) => void (currentDevice.crashUserId = userId),
      recordError: (error) => void currentDevice.crashReports.push(error),
    },
    shareText: async (message) => void currentDevice.sharedMessages.push(message),
    ...overrides,
  };
}

/** Waits until the app has rendered the responses to its requests and starts no further one. */
export async function waitForIdle(): Promise<void> {
  let requestCount;
  do {
    requestCount = network.requests.length;
    await act(async () => {
      await new Promise((resolve) => realSetTimeout(resolve));
      // TanStack Query notifies components one timer after the response.
      await new Promise((resolve) => realSetTimeout(resolve));
    });
  } while (network.requests.length > requestCount);
}

interface RenderOptions {
  /** The signed-in user. `null` leaves the phone's storage as it is. */
  user?: User | null;
  /** The link that launches the app. */
  url?: string;
  services?: Partial<Services>;
}

/** Renders the whole app, and waits for its first screen and that screen's data. */
export async function renderApp({
  user = mina,
  url,
  services: overrides = {},
}: RenderOptions = {}) {
  const services = createServices(overrides);
  device.launchUrl = url ?? null;
  if (user) await saveSession(services.tokenStore, server.accounts.createSession(user));

  jest.mocked(SplashScreen.hide).mockClear();
  await render(<App services={services} />);
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  await waitForIdle();
}

/** Ends the app. Only what it has stored remains. */
export async function killApp(): Promise<void> {
  await act(() => void toast.dismiss());
  await screen.unmount();
}

export async function restartApp(options: Omit<RenderOptions, 'user'> = {}): Promise<void> {
  await killApp();
  await renderApp({ ...options, user: null });
}
