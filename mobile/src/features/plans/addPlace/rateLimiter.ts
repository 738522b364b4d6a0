/**
 * Returns a function whose calls resolve at least `intervalMs` apart. A call whose `signal` aborts
 * while it waits rejects, and does not delay the next one.
 */
export function createRateLimiter(intervalMs: number): (signal: AbortSignal) => Promise<void> {
  let nextAllowedMs = 0;
  return async (signal) => {
    while (performance.now() < nextAllowedMs) {
      await new Promise((resolve) => setTimeout(resolve, nextAllowedMs - performance.now()));
      if (signal.aborted) throw new Error('signal was aborted during the rate limit interval.');
    }
    nextAllowedMs = performance.now() + intervalMs;
  };
}
