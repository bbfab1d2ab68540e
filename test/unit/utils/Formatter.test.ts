import { formatDuration } from '../../../utils/Formatter';
import { createTestContext, type TestContextOptions } from '../../support/createTestContext';

async function createFormatter(options?: TestContextOptions) {
  return (await createTestContext(options)).getFormatter();
}

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [754, '12:34'],
  [36_061, '10:01:01'],
])('formatDuration(%d) is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['metric', 'treadmill', 12, '5:00 /km'],
  ['imperial', 'treadmill', 12, '8:03 /mi'],
  ['imperial', 'rower', 15, '2:00 /500 m'],
  ['metric', 'treadmill', 1, '60:00 /km'],
  ['metric', 'treadmill', 0.49, '-- /km'],
] as const)('%s pace of a %s at %d km/h is %s', async (units, machineKind, speedKmh, expected) => {
  const formatter = await createFormatter({ profile: { units } });
  expect(formatter.formatPace(speedKmh, machineKind).text).toBe(expected);
});

test.each([
  ['metric', 'bike', '5.00 km'],
  ['imperial', 'bike', '3.11 mi'],
  ['imperial', 'rower', '5,000 m'],
] as const)('%s distance of a %s at 5000 m is %s', async (units, machineKind, expected) => {
  const formatter = await createFormatter({ profile: { units } });
  expect(formatter.formatDistance(5000, machineKind).text).toBe(expected);
});

test('formats numbers in the selected language', async () => {
  const formatter = await createFormatter({ preferences: { language: 'de' } });
  expect(formatter.formatNumber(12_345.6, 1)).toBe('12.345,6');
});

test.each([
  ['en', 'dayFirst', '09/03/2027'],
  ['en', 'monthFirst', '03/09/2027'],
  ['de', 'dayFirst', '09.03.2027'],
  ['de', 'yearFirst', '2027-03-09'],
] as const)('formats a date in %s with %s as %s', async (language, dateFormat, expected) => {
  const formatter = await createFormatter({ preferences: { language, dateFormat } });
  expect(formatter.formatDate('2027-03-09')).toBe(expected);
});

test.each([
  ['dayFirst', '9 Mar'],
  ['monthFirst', 'Mar 9'],
] as const)('formats an English day and month with %s as %s', async (dateFormat, expected) => {
  const formatter = await createFormatter({ preferences: { dateFormat } });
  const text = formatter.formatDateParts('2027-03-09', { day: 'numeric', month: 'short' });
  expect(text).toBe(expected);
});

test('formats a time at its stored UTC offset', async () => {
  const formatter = await createFormatter({ preferences: { timeFormat: '12h' } });
  expect(formatter.formatTime(Date.parse('2027-03-09T23:30:00Z'), -300)).toBe('6:30 PM');
});
