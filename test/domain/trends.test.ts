import { getComparisonRange, getPeriodContaining } from '../../src/domain/periods';
import { computeTrend } from '../../src/domain/trends';
import { buildSessionSummary } from '../support/buildSession';

const TODAY = '2027-01-08';
const THIS_WEEK = getPeriodContaining(TODAY, 'week', 1);

test.each([
  ['week', 0, '2028-02-06', '2028-02-12'],
  ['week', 1, '2028-02-07', '2028-02-13'],
  ['month', 0, '2028-02-01', '2028-02-29'],
  ['year', 0, '2028-01-01', '2028-12-31'],
])('a %s with firstWeekday %i is a calendar period', (kind, firstWeekday, startDate, endDate) => {
  expect(getPeriodContaining('2028-02-10', kind, firstWeekday)).toEqual({ kind, startDate, endDate });
});

test.each([
  ['an unfinished month with the same part of the previous one', '2027-03-08', '2027-02-08'],
  ['an unfinished month with no more than a shorter previous one', '2027-03-30', '2027-02-28'],
  ['a finished month with the whole previous one', '2027-06-08', '2027-02-28'],
])('getComparisonRange compares %s', (_behaviour, today, endDate) => {
  const march = getPeriodContaining('2027-03-01', 'month', 0);

  expect(getComparisonRange(march, today)).toEqual({ startDate: '2027-02-01', endDate });
});

test("a period's pace is its jumps over its active time", () => {
  const sessions = [
    buildSessionSummary({ jumps: 100, activeSeconds: 30 }),
    buildSessionSummary({ jumps: 450, activeSeconds: 270 }),
  ];

  expect(computeTrend(sessions, THIS_WEEK, TODAY).values.pace).toBeCloseTo(110);
});

test('a bucket without sessions has no pace and no longest run', () => {
  expect(computeTrend([], THIS_WEEK, TODAY).buckets[0].values).toEqual({
    jumps: 0,
    sessionCount: 0,
    pace: null,
    longestRun: null,
  });
});

test('future days have no values', () => {
  const futureBuckets = computeTrend([], THIS_WEEK, TODAY).buckets.filter((bucket) => bucket.values === null);

  expect(futureBuckets.map((bucket) => bucket.startDate)).toEqual(['2027-01-09', '2027-01-10']);
});

test('a session counts in the month of its own local date', () => {
  const sessions = [buildSessionSummary({ startedAt: '2026-02-01T00:30:00+09:00', jumps: 300 })];

  const { buckets } = computeTrend(sessions, getPeriodContaining('2026-02-01', 'year', 0), TODAY);

  expect(buckets.slice(0, 2).map((bucket) => bucket.values.jumps)).toEqual([0, 300]);
});
