const BASE_DELAY_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

/** Doubles with `failureCount`. The jitter spreads out the phones that lost the same server. */
export function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
