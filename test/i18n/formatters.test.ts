import { createDateFormatter } from '../../src/i18n/dateFormatter';
import { createNumberFormatter } from '../../src/i18n/numberFormatter';

function buildLocale(language, uses24HourClock = null) {
  return { language, formatTag: language, firstWeekday: 0, uses24HourClock };
}

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [522, '8:42'],
  [7265, '2:01:05'],
])('formatDuration writes %d s as %s', (seconds, expectedText) => {
  expect(createNumberFormatter(buildLocale('en')).formatDuration(seconds)).toBe(expectedText);
});

test.each([
  ['en', 2_000, '2,000'],
  ['en', 40_000, '40k'],
  ['en', 1_500_000, '1.5M'],
  ['ja', 15_000, '1.5万'],
])('formatCompactNumber in %s writes %i as %s', (language, value, expectedText) => {
  expect(createNumberFormatter(buildLocale(language)).formatCompactNumber(value)).toBe(expectedText);
});

test.each([
  [0.18, '+18%'],
  [-0.5, '−50%'],
  [-0.001, '0%'],
  [null, '–'],
])('formatChange writes %s as %s', (change, expectedText) => {
  expect(createNumberFormatter(buildLocale('en')).formatChange(change)).toBe(expectedText);
});

test('formatDate follows the language', () => {
  expect(createDateFormatter(buildLocale('ja')).formatDate('2027-01-08', 'yearMonthDay')).toBe('2027年1月8日');
});

test("formatTime keeps the timestamp's own wall-clock time", () => {
  expect(createDateFormatter(buildLocale('en', true)).formatTime('2027-01-08T18:05:00+09:00')).toBe('18:05');
});
