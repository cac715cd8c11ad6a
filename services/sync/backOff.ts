const FIRST_WAIT_MS = 5000;
export const LONGEST_WAIT_MS = 30 * 60 * 1000;

/** 5 s after the first failure, and twice as long after each one since. */
export function backOff(earlierFailures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** earlierFailures, LONGEST_WAIT_MS);
}
