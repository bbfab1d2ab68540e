import { DEFAULT_SPEED_LIMIT_KMH, LANGUAGES, type Preferences } from './preferences';
import type { UnitSystem } from './profile';

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: readonly string[];
  units: UnitSystem;
  uses24HourClock: boolean;
  startsWeekOnSunday: boolean;
}

function getDateFormat(languageTag: string | undefined): Preferences['dateFormat'] {
  // 22 November 2033 has no digit pair that two of its parts share.
  const text = new Date(2033, 10, 22).toLocaleDateString(languageTag);
  if (text.startsWith('2033')) return 'yearFirst';
  return text.startsWith('11') ? 'monthFirst' : 'dayFirst';
}

export function getDefaultPreferences(locale: DeviceLocale): Preferences {
  const [language = 'en'] = locale.languageTags.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.split('-')[0]),
  );
  return {
    appearance: 'system',
    language,
    dateFormat: getDateFormat(locale.languageTags[0]),
    timeFormat: locale.uses24HourClock ? '24h' : '12h',
    firstWeekday: locale.startsWeekOnSunday ? 'sunday' : 'monday',
    speedLimitKmh: DEFAULT_SPEED_LIMIT_KMH,
    areVoiceCuesEnabled: false,
    disabledHealthDataTypes: [],
  };
}
