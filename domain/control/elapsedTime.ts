/** A backward step of the clock counts as elapsed time, so it never makes old data look recent. */
export function getElapsedMs(sinceMs: number, timeMs: number): number {
  return Math.abs(timeMs - sinceMs);
}
