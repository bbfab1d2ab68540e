import moment from 'moment';

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `timeMs` in the phone's current time zone. */
export function getLocalDate(timeMs: number): string {
  return moment(timeMs).format(LOCAL_DATE_FORMAT);
}

/** Returns the phone's offset at `timeMs`, in minutes east of UTC. */
export function getUtcOffsetMin(timeMs: number): number {
  return 0 - new Date(timeMs).getTimezoneOffset();
}

export function addDays(localDate: string, dayCount: number): string {
  return moment.utc(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}
