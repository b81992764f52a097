import { findBestEffort, findNextMilestone, STREAK_MILESTONES_DAYS } from '../../src/domain/milestones';
import { buildSessionSummary } from '../support/buildSession';

test.each([
  [0, 3],
  [7, 30],
  [365, null],
])('the streak milestone after %i days is %s', (bestDays, expectedMilestone) => {
  expect(findNextMilestone(STREAK_MILESTONES_DAYS, bestDays)).toBe(expectedMilestone);
});

test('an equal effort stays with the earlier session', () => {
  const earlierSession = buildSessionSummary({ startedAt: '2027-01-07T07:30:00+00:00' });

  expect(findBestEffort([buildSessionSummary(), earlierSession], 60).session).toBe(earlierSession);
});

test('a window that no session spans has no best effort', () => {
  expect(findBestEffort([buildSessionSummary({ activeSeconds: 100 })], 180)).toBeNull();
});
