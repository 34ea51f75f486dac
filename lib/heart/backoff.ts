export type BackoffPolicy = { initialDelayMs: number; maxDelayMs: number };

/** Returns `initialDelayMs` doubled `failureCount` times, limited to `maxDelayMs`. */
export function getBackoffDelayMs(policy: BackoffPolicy, failureCount: number): number {
  return Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** failureCount);
}
