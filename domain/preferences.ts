import * as z from 'zod';

export const LANGUAGES = ['en', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const DATE_FORMATS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export const TIME_FORMATS = ['24h', '12h'] as const;
export const FIRST_WEEKDAYS = ['monday', 'sunday'] as const;
export type FirstWeekday = (typeof FIRST_WEEKDAYS)[number];

export const HEALTH_DATA_TYPES = [
  'workouts',
  'calories',
  'distance',
  'heartRate',
  'steps',
  'weight',
  'sleep',
  'hrv',
  'restingHr',
] as const;
export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

export const DEFAULT_SPEED_LIMIT_KMH = 12;
export const SPEED_LIMIT_RANGE_KMH = { min: 2, max: 25 } as const;

/** The settings that stay on the phone. They are stored per account and are part of a backup. */
export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGES),
  dateFormat: z.enum(DATE_FORMATS),
  timeFormat: z.enum(TIME_FORMATS),
  firstWeekday: z.enum(FIRST_WEEKDAYS),
  speedLimitKmh: z.number().min(SPEED_LIMIT_RANGE_KMH.min).max(SPEED_LIMIT_RANGE_KMH.max),
  areVoiceCuesEnabled: z.boolean(),
  disabledHealthDataTypes: z.array(z.enum(HEALTH_DATA_TYPES)),
});

export type Preferences = z.infer<typeof preferencesSchema>;
