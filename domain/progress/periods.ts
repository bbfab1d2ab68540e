import moment from 'moment';

import { addDays, LOCAL_DATE_FORMAT } from '../../utils/dates';
import { getTrailingRange, listDates, type DateRange } from '../health/intervals';
import type { FirstWeekday } from '../preferences';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const WEEKDAY_INDEXES = { sunday: 0, monday: 1 } as const;

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Calculated on dates without a time zone, so daylight saving and travel cannot move it. */
export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** Returns the period that contains `localDate`. */
export function getPeriod(unit: PeriodUnit, localDate: string, firstWeekday: FirstWeekday): Period {
  const date = moment.utc(localDate);
  if (unit !== 'week') return createPeriod(unit, date.startOf(unit));
  const dayIndex = (date.day() - WEEKDAY_INDEXES[firstWeekday] + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return createPeriod(unit, date.subtract(dayIndex, 'days'));
}

/** A negative `offset` gives an earlier period. */
export function shiftPeriod({ unit, firstDate }: Period, offset: number): Period {
  return createPeriod(unit, moment.utc(firstDate).add(offset, unit));
}

/** Returns one period per bar. Health data is daily, so a day is shown after the six before it. */
export function listBarPeriods(period: Period): Period[] {
  if (period.unit === 'year') {
    const january = createPeriod('month', moment.utc(period.firstDate));
    return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftPeriod(january, index));
  }
  const range = period.unit === 'day' ? getTrailingRange(period.lastDate, DAYS_PER_WEEK) : period;
  return listDates(range).map((date) => ({ unit: 'day', firstDate: date, lastDate: date }));
}

function createPeriod(unit: PeriodUnit, start: moment.Moment): Period {
  const nextFirstDate = start.clone().add(1, unit).format(LOCAL_DATE_FORMAT);
  return { unit, firstDate: start.format(LOCAL_DATE_FORMAT), lastDate: addDays(nextFirstDate, -1) };
}
