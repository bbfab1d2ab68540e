import moment from 'moment';

import { addDays } from '../../utils/dates';
import { listDates, type DateRange, type TimeInterval } from './intervals';

/** The time whose health data counts toward `localDate`. */
export interface HealthDay extends TimeInterval {
  localDate: string;
}

/**
 * Each day ends where the next one starts. A date in `storedStartsMs` keeps that start, and any
 * other starts at midnight in the phone's current time zone. So travel changes the length of one
 * day, and no time belongs to two days or to none. A date that travel skipped is left out.
 */
export function listHealthDays(
  range: DateRange,
  storedStartsMs: ReadonlyMap<string, number>,
): HealthDay[] {
  const getStartMs = (localDate: string): number =>
    storedStartsMs.get(localDate) ?? moment(localDate).valueOf();
  return listDates(range)
    .map((localDate) => ({
      localDate,
      startMs: getStartMs(localDate),
      endMs: getStartMs(addDays(localDate, 1)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
