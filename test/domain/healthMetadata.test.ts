import { decodeHealthMetadata, encodeHealthMetadata } from '../../src/domain/healthMetadata';
import { buildSessionFile, parseValidFile } from '../support/buildSession';

function encodeSession(sessionOverrides) {
  return encodeHealthMetadata(parseValidFile(buildSessionFile(sessionOverrides)));
}

test('a speed string of 4,000 characters is kept', () => {
  expect(encodeSession({ activeSeconds: 20_000 }).RopebeatSpeed).toHaveLength(4000);
});

test('a speed string of 4,001 characters is left out', () => {
  expect(Object.keys(encodeSession({ activeSeconds: 20_005 }))).toEqual(['RopebeatSummary', 'RopebeatRuns']);
});

test('a runs string over 4,000 characters is left out', () => {
  expect(Object.keys(encodeSession({ jumps: 6000, longestRun: 10 }))).toEqual(['RopebeatSummary', 'RopebeatSpeed']);
});

test('a bucket of more than 35 jumps is written as 35', () => {
  expect(encodeSession({ jumps: 80, activeSeconds: 10 }).RopebeatSpeed).toBe('zz');
});

test.each([
  ['absent', { RopebeatRuns: undefined, RopebeatSpeed: undefined }],
  ['malformed', { RopebeatRuns: '0,49;x', RopebeatSpeed: 'a?b' }],
])('a summary with %s runs and speed still rebuilds the session', (_name, changes) => {
  const result = decodeHealthMetadata({ ...encodeSession({ jumps: 250 }), ...changes }, 'workout-1');

  expect(result.value).toMatchObject({ summary: { jumps: 250 }, detail: { runs: [], speedPoints: [] } });
});
