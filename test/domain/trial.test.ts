import { getAccess } from '../../src/domain/trial';

const settings = { trialStartedAt: '2027-01-01T12:00:00Z', unlocked: false };

test.each([
  ['2026-12-01T12:00:00Z', 7],
  ['2027-01-01T12:00:00Z', 7],
  ['2027-01-02T11:59:59Z', 7],
  ['2027-01-02T12:00:00Z', 6],
  ['2027-01-08T11:59:59Z', 1],
])('at %s the trial has %i days left', (now, trialDaysLeft) => {
  expect(getAccess(settings, new Date(now))).toEqual({ kind: 'trial', trialDaysLeft });
});

test('an unlock during the trial replaces it', () => {
  expect(getAccess({ ...settings, unlocked: true }, new Date('2027-01-02T12:00:00Z'))).toEqual({
    kind: 'unlocked',
    trialDaysLeft: 0,
  });
});
