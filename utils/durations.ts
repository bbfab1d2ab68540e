export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function splitDuration(durationS: number): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(durationS / 3600),
    minutes: Math.floor(durationS / 60) % 60,
    seconds: durationS % 60,
  };
}
