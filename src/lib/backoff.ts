const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 30_000;

/** `jitterRatio` (0 to 1) spreads the reconnections of all phones after a server restart. */
export function calculateBackoffDelayMs(failureCount: number, jitterRatio: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (maxDelayMs * (1 + jitterRatio)) / 2;
}
