import type * as Localization from 'expo-localization';

import type { DeviceLocale } from '../domain/localeDefaults';

export function readDeviceLocale(
  localization: Pick<typeof Localization, 'getLocales' | 'getCalendars' | 'Weekday'>,
): DeviceLocale {
  const locales = localization.getLocales();
  const [calendar] = localization.getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    uses24HourClock: calendar.uses24hourClock ?? true,
    startsWeekOnSunday: calendar.firstWeekday === localization.Weekday.SUNDAY,
  };
}
