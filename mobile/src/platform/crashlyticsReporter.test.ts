import { getApps } from '@react-native-firebase/app';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => ['default']) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

it('records an error', () => {
  const error = new Error('GET /plans returned 500.');
  createCrashlyticsReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

it('records nothing in a build without Firebase', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  createCrashlyticsReporter().recordError(new Error('GET /plans returned 500.'));

  expect(recordError).not.toHaveBeenCalled();
});

it.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sets the user id %p as %p', (userId, expected) => {
  createCrashlyticsReporter().setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith('instance', expected);
});
