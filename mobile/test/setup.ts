// The automatic cleanup first yields to the event loop, where library timers fire outside `act`.
import '@testing-library/react-native/dont-cleanup-after-each';
import './mocks/libraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

import { network, resetEnvironment } from './environment';
import { resetNativeModules } from './mocks/nativeModules';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
fc.configureGlobal({ seed: 1 });

// The five-minute timers that evict unused queries would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timerId) => clearTimeout(timerId),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearInterval: (timerId) => clearInterval(timerId),
});

beforeEach(async () => {
  jest.clearAllMocks();
  resetEnvironment();
  resetNativeModules();
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanup();
  network.close();
  await act(() => void toast.dismiss());
  jest.useRealTimers();
});
