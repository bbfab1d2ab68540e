import { getDefaultPreferences, type DeviceLocale } from '../../../domain/localeDefaults';

const LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  units: 'imperial',
  uses24HourClock: false,
  startsWeekOnSunday: true,
};

test.each([
  [['es-MX'], 'es'],
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['ja-JP'], 'en'],
])('languageTags %p select language %s', (languageTags, expected) => {
  expect(getDefaultPreferences({ ...LOCALE, languageTags }).language).toBe(expected);
});

test.each([
  ['en-US', 'monthFirst'],
  ['en-GB', 'dayFirst'],
  ['sv-SE', 'yearFirst'],
])('%s selects dateFormat %s', (languageTag, expected) => {
  expect(getDefaultPreferences({ ...LOCALE, languageTags: [languageTag] }).dateFormat).toBe(
    expected,
  );
});

test('follows the calendar settings of the phone', () => {
  expect(getDefaultPreferences(LOCALE)).toMatchObject({
    timeFormat: '12h',
    firstWeekday: 'sunday',
  });
});
