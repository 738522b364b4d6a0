import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

it('records an error', () => {
  const error = new Error('GET /plans returned 500.');
  createCrashlyticsReporter(true).recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

it.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sets the user id %p as %p', (userId, expected) => {
  createCrashlyticsReporter(true).setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith('instance', expected);
});
