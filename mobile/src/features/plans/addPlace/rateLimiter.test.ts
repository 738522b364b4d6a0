import { createRateLimiter } from './rateLimiter';

const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves simultaneous calls one interval apart', async () => {
  const waitForRateLimit = createRateLimiter(1000);

  const calls = [1, 2, 3].map(() => waitForRateLimit(signal).then(() => performance.now()));
  await jest.runAllTimersAsync();

  expect(await Promise.all(calls)).toEqual([0, 1000, 2000]);
});

it('does not delay a call for an aborted one', async () => {
  const waitForRateLimit = createRateLimiter(1000);
  const controller = new AbortController();
  await waitForRateLimit(signal);

  const results = Promise.allSettled([
    waitForRateLimit(controller.signal),
    waitForRateLimit(signal).then(() => performance.now()),
  ]);
  controller.abort();
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([{ status: 'rejected' }, { value: 1000 }]);
});
