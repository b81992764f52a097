import { computeRecords } from '../../src/domain/records';
import { getAccess } from '../../src/domain/trial';
import { buildSessionSummary } from '../support/buildSession';
import { readFixture } from '../support/readFixture';

function buildRecordHolders({ mostJumps, longestRun, fastestAvgJpm, longestActive }) {
  if (mostJumps === undefined) return [];
  return [buildSessionSummary({ jumps: mostJumps, longestRun, avgJpm: fastestAvgJpm, activeSeconds: longestActive })];
}

test.each(readFixture('contracts/record-rule.json'))('$name', ({ previousValues, session, expectedKinds }) => {
  const summary = buildSessionSummary(session);

  const { badgesById } = computeRecords([...buildRecordHolders(previousValues), summary]);

  expect((badgesById.get(summary.id) ?? []).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each(readFixture('contracts/trial-rule.json'))('$name', ({ trialStartedAt, unlocked, now, expectedHasAccess }) => {
  const access = getAccess({ trialStartedAt, unlocked }, new Date(now));

  expect(access.kind !== 'expired').toBe(expectedHasAccess);
});
