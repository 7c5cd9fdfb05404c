const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the devices' retries after a server outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
