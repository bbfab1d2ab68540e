import moment from 'moment';

import { addDays } from '../../utils/dates';

/** Includes `startMs` and excludes `endMs`. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Calendar dates as YYYY-MM-DD. Both are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function getTrailingRange(lastDate: string, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function isDateInRange(localDate: string, { firstDate, lastDate }: DateRange): boolean {
  return localDate >= firstDate && localDate <= lastDate;
}

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** From midnight to midnight in the phone's time zone, so a day can have 23 or 25 hours. */
export function convertRangeToInterval({ firstDate, lastDate }: DateRange): TimeInterval {
  return { startMs: moment(firstDate).valueOf(), endMs: moment(addDays(lastDate, 1)).valueOf() };
}

/** Returns the union of `intervals` as disjoint intervals, oldest first. */
export function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const sortedIntervals = [...intervals].sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals: TimeInterval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedIntervals.push({ startMs, endMs });
  }
  return mergedIntervals;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(
  intervals: readonly TimeInterval[],
  bounds: TimeInterval,
): TimeInterval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
