import { parseSessionFile } from '../../src/domain/sessionFile';
import { buildSessionFile } from '../support/buildSession';

function parseFile(sessionOverrides, fileOverrides) {
  return parseSessionFile(JSON.stringify(buildSessionFile(sessionOverrides, fileOverrides)));
}

/** Changes the fields of a 300-second session of 600 jumps without adjusting the others. */
function parseEditedFile(changes) {
  const file = buildSessionFile();
  return parseSessionFile(JSON.stringify({ ...file, session: { ...file.session, ...changes } }));
}

test.each([
  ['no active time', { jumps: 12, activeSeconds: 0 }],
  ['a pace that one active second inflates', { jumps: 30, activeSeconds: 1 }],
  ['active time one second over its elapsed time', { activeSeconds: 301, endedAt: '2027-01-08T07:35:00+00:00' }],
  ['ten hours of jumping', { jumps: 72_000, activeSeconds: 36_000 }],
  ['a Z offset', { startedAt: '2027-01-08T07:30:00Z' }],
  [
    'an end after the clocks went back',
    { startedAt: '2026-11-01T01:58:00-04:00', endedAt: '2026-11-01T01:03:00-05:00' },
  ],
  ['an unknown field', { cadenceVariance: 3 }],
])('a session with %s is accepted', (_name, overrides) => {
  expect(parseFile(overrides).status).toBe('valid');
});

test.each([
  [{ id: 'session-1' }, 'session.id'],
  [{ jumps: -1 }, 'session.jumps'],
  [{ jumps: 600.5 }, 'session.jumps'],
  [{ jumps: '600' }, 'session.jumps'],
  [{ jumps: undefined }, 'session.jumps'],
  [{ mode: 'running' }, 'session.mode'],
  [{ status: 'recording' }, 'session.status'],
  [{ startedAt: '2027-02-30T07:30:00Z' }, 'session.startedAt'],
  [{ startedAt: '2027-01-08T07:30:00' }, 'session.startedAt'],
  [{ startedAt: '1970-01-01T00:00:00Z' }, 'The year of startedAt is 1970'],
  [{ endedAt: '2027-01-08T07:29:00Z' }, 'endedAt minus startedAt in seconds is -60'],
  [{ activeSeconds: 9000 }, 'activeSeconds is 9000; expected 0 to 360'],
  [{ jumps: 1_000_000 }, 'jumps is 1000000'],
  [{ longestRun: 601 }, 'longestRun is 601; expected 0 to 600'],
  [{ avgJpm: 5000 }, 'avgJpm is 5000'],
  [{ maxHr: 900 }, 'maxHr is 900'],
])('a session with %j is refused with an error that names the field', (changes, expectedMessage) => {
  expect(parseEditedFile(changes)).toMatchObject({
    status: 'invalid',
    error: { message: expect.stringContaining(expectedMessage) },
  });
});

test('an absent optional field reads as null', () => {
  const { summary, detail } = parseFile({ activeKcal: undefined }, { intervalPlan: undefined }).value;

  expect([summary.activeKcal, detail.intervalPlan]).toEqual([null, null]);
});

test.each([0, '1', undefined])('schemaVersion %j is invalid', (schemaVersion) => {
  expect(parseFile({}, { schemaVersion }).status).toBe('invalid');
});

test.each(['null', '[]', '42'])('the JSON text %s is invalid', (text) => {
  expect(parseSessionFile(text).status).toBe('invalid');
});
