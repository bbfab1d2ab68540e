import { DAY_MS } from '../../utils/durations';
import { FileRejectedError } from '../FileRejectedError';
import type { Activity, Timeline } from './types';

/** A device whose clock was never set counts from 1970 or 1989. */
const MIN_START_TIME_MS = Date.UTC(2000, 0, 1);
/** Some apps write local time as UTC, which can be up to 14 hours ahead. */
const MAX_CLOCK_LEAD_MS = DAY_MS;
/** Several times what an athlete achieves, so that only a corrupt total exceeds them. */
const MAX_TOTAL_PER_SECOND = { distanceM: 100, kcal: 5 };
/** A console's first counter step can fall into a workout of a few seconds. */
const MIN_RATED_DURATION_S = 60;

/** Throws `FileRejectedError` for a date or a total that would distort Progress and the records. */
export function validateActivity(
  activity: Activity,
  { startedAtMs, activeSeconds }: Timeline,
  nowMs: number,
): void {
  if (startedAtMs < MIN_START_TIME_MS || startedAtMs > nowMs + MAX_CLOCK_LEAD_MS) {
    throw new FileRejectedError(
      'invalidDate',
      `startedAtMs ${startedAtMs} is implausible at nowMs ${nowMs}`,
    );
  }
  const durationS = Math.max(activeSeconds.length, MIN_RATED_DURATION_S);
  for (const field of ['distanceM', 'kcal'] as const) {
    const total = activity[field] ?? 0;
    if (total > MAX_TOTAL_PER_SECOND[field] * durationS) {
      throw new FileRejectedError(
        'invalidValue',
        `${field} ${total} is implausible for durationS ${durationS}`,
        total,
      );
    }
  }
}
