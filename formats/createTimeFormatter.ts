import moment from 'moment';

import { MINUTE_MS } from '../utils/durations';

/** Returns a function that formats a time as ISO 8601 at `utcOffsetMin`, in whole seconds. */
export function createTimeFormatter(utcOffsetMin: number): (timeMs: number) => string {
  const zone = utcOffsetMin === 0 ? 'Z' : moment.utc(0).utcOffset(utcOffsetMin).format('Z');
  // A moment per sample would be the largest cost of an export.
  return (timeMs) => new Date(timeMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19) + zone;
}
