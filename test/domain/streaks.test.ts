import { computeStreaks } from '../../src/domain/streaks';
import { buildDailyStats } from '../support/buildDailyStats';

function buildOverview(dates, skippedDates = []) {
  return { dailyStats: buildDailyStats(Object.fromEntries(dates.map((date) => [date, 100]))), skippedDates };
}

test.each([
  ['is 0 without sessions', [], '2027-01-08', 0],
  ['ends yesterday when today has no jumps', ['2027-01-06', '2027-01-07'], '2027-01-08', 2],
  ['is 0 after a whole day without jumps', ['2027-01-05', '2027-01-06'], '2027-01-08', 0],
  ['starts again after a gap', ['2027-01-05', '2027-01-07', '2027-01-08'], '2027-01-08', 2],
  ['runs across a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['runs across a daylight saving change', ['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15', 3],
  ['counts a session dated tomorrow after a flight west', ['2027-01-08', '2027-01-09'], '2027-01-08', 2],
  ['ignores a session dated far ahead by a wrong clock', ['2027-01-07', '2027-01-08', '2028-05-01'], '2027-01-08', 2],
])('the current streak %s', (_behaviour, dates, today, expectedDays) => {
  expect(computeStreaks(buildOverview(dates), today).currentDays).toBe(expectedDays);
});

test('a date skipped at the date line does not break the streak', () => {
  const overview = buildOverview(['2027-01-06', '2027-01-08'], ['2027-01-07']);

  expect(computeStreaks(overview, '2027-01-08').currentDays).toBe(2);
});

test('the best streak can lie in the past', () => {
  const overview = buildOverview(['2026-06-01', '2026-06-02', '2026-06-03', '2027-01-08']);

  expect(computeStreaks(overview, '2027-01-08').bestDays).toBe(3);
});
