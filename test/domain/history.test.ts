import { computeHistory } from '../../src/domain/history';
import { buildSessionSummary } from '../support/buildSession';

function computeOverview(...startTimestamps) {
  return computeHistory(startTimestamps.map((startedAt) => buildSessionSummary({ startedAt }))).overview;
}

describe('daily stats', () => {
  test('a day sums its sessions', () => {
    const summaries = [
      buildSessionSummary({ jumps: 100, activeSeconds: 50, activeKcal: 8 }),
      buildSessionSummary({ jumps: 200, activeSeconds: 90, activeKcal: null }),
    ];

    expect(computeHistory(summaries).overview.dailyStats).toEqual([
      { date: '2027-01-08', jumps: 300, sessions: 2, activeSeconds: 140, activeKcal: 8 },
    ]);
  });

  test('a day without measured energy has null, not 0', () => {
    const { overview } = computeHistory([buildSessionSummary({ activeKcal: null })]);

    expect(overview.dailyStats[0].activeKcal).toBeNull();
  });

  test.each([
    ['a session across midnight belongs to its start', ['2026-12-31T23:59:00-08:00'], ['2026-12-31']],
    ['a session at midnight belongs to the new day', ['2027-01-01T00:00:00+09:00'], ['2027-01-01']],
    ['a 25-hour day is one day', ['2026-11-01T00:10:00-04:00', '2026-11-01T23:50:00-05:00'], ['2026-11-01']],
    [
      'a 23-hour day ends at midnight',
      ['2027-03-14T00:30:00-05:00', '2027-03-15T00:10:00-04:00'],
      ['2027-03-14', '2027-03-15'],
    ],
    [
      'days stay in date order after a flight west',
      ['2027-01-08T01:00:00+09:00', '2027-01-07T18:00:00-08:00'],
      ['2027-01-07', '2027-01-08'],
    ],
  ])('%s', (_name, startTimestamps, expectedDates) => {
    expect(computeOverview(...startTimestamps).dailyStats.map(({ date }) => date)).toEqual(expectedDates);
  });
});

describe('skipped dates', () => {
  test.each([
    ['crossing the date line skips the date between', '2027-01-02T08:00:00+11:00', ['2027-01-01']],
    ['an offset that advances exactly 12 hours skips it', '2027-01-02T08:00:00+04:00', ['2027-01-01']],
    ['an offset that advances less skips nothing', '2027-01-02T08:00:00+03:30', []],
    ['a break of two days is not a skipped date', '2027-01-03T08:00:00+11:00', []],
    ['consecutive dates skip nothing', '2027-01-01T23:00:00+11:00', []],
  ])('%s', (_name, nextStartedAt, expectedDates) => {
    expect(computeOverview('2026-12-31T09:00:00-08:00', nextStartedAt).skippedDates).toEqual(expectedDates);
  });
});

describe('the session index', () => {
  test('orders sessions by instant, not by local time', () => {
    const tokyo = buildSessionSummary({ startedAt: '2027-01-08T01:00:00+09:00' });
    const losAngeles = buildSessionSummary({ startedAt: '2027-01-07T18:00:00-08:00' });

    expect(computeHistory([losAngeles, tokyo]).sessions.newestFirst).toEqual([losAngeles, tokyo]);
  });

  test('does not depend on the arrival order of sessions with the same start', () => {
    const [first, second] = [buildSessionSummary(), buildSessionSummary()];

    expect(computeHistory([second, first])).toEqual(computeHistory([first, second]));
  });
});

describe('records', () => {
  const monday = buildSessionSummary({ startedAt: '2027-01-04T08:00:00Z', jumps: 900 });
  const tuesday = buildSessionSummary({ startedAt: '2027-01-05T08:00:00Z', jumps: 400 });
  const wednesday = buildSessionSummary({ startedAt: '2027-01-06T08:00:00Z', jumps: 600 });

  test('a record names its session and when it started', () => {
    expect(computeHistory([tuesday, wednesday]).overview.records).toContainEqual({
      kind: 'mostJumps',
      value: 600,
      sessionId: wednesday.id,
      achievedAt: wednesday.startedAt,
    });
  });

  test('a badge holds the value that it beat', () => {
    const { badgesById } = computeHistory([tuesday, wednesday]).sessions;

    expect(badgesById.get(wednesday.id)).toContainEqual({ kind: 'mostJumps', value: 600, previousValue: 400 });
  });

  test('a session keeps its badge after its record is beaten', () => {
    const { badgesById } = computeHistory([tuesday, wednesday]).sessions;

    expect(badgesById.get(tuesday.id)).toContainEqual({ kind: 'mostJumps', value: 400, previousValue: null });
  });

  test('an earlier, better session that arrives late takes the badges', () => {
    const { badgesById } = computeHistory([tuesday, wednesday, monday]).sessions;

    expect([...badgesById.keys()]).toEqual([monday.id]);
  });
});
