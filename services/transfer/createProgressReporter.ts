import { type Clock, getElapsedMs, waitForDelay } from '../../utils/clock';
import type { ReportProgress } from '../../utils/progress';

const MAX_BLOCKING_DURATION_MS = 50;

/** Publishes the progress and yields to the event loop, once per `MAX_BLOCKING_DURATION_MS`. */
export function createProgressReporter(
  clock: Clock,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let yieldedAtMs = clock.getTimeMs();
  return async (fraction) => {
    if (getElapsedMs(yieldedAtMs, clock.getTimeMs()) < MAX_BLOCKING_DURATION_MS) return;
    onProgress(fraction);
    await waitForDelay(clock, 0);
    yieldedAtMs = clock.getTimeMs();
  };
}
