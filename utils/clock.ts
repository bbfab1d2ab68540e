export type CancelTimer = () => void;

/** The only source of time and timers for code outside React. */
export interface Clock {
  /** Milliseconds since the Unix epoch. The value can step backward or forward. */
  getTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation did not complete within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. It does not cancel `operation`. */
export function awaitWithTimeout<T>(
  clock: Clock,
  operation: Promise<T>,
  timeoutMs: number,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.finally(cancelTimer).then(resolve, reject);
  });
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}

/** A backward step of the clock counts as elapsed time, so it never makes old data look recent. */
export function getElapsedMs(sinceMs: number, timeMs: number): number {
  return Math.abs(timeMs - sinceMs);
}
