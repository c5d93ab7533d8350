/** Doubles with each failure. The jitter spreads the retries of all phones after a server outage. */
export function calculateBackoffMs(failureCount: number, minDelayMs: number, maxDelayMs: number): number {
  const ceilingMs = Math.min(minDelayMs * 2 ** failureCount, maxDelayMs);
  return ceilingMs * (0.5 + Math.random() / 2);
}
