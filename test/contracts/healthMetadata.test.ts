import { decodeHealthMetadata, encodeHealthMetadata } from '../../src/domain/healthMetadata';
import { parseValidFile } from '../support/buildSession';
import { readFixture } from '../support/readFixture';

const { sessionFile, expectedMetadata } = readFixture('contracts/health-metadata.json');

test('the phone encodes the metadata that the watch does', () => {
  expect(encodeHealthMetadata(parseValidFile(sessionFile))).toEqual(expectedMetadata);
});

test('the metadata rebuilds the session, except for its heart rate samples', () => {
  const { summary, detail } = parseValidFile(sessionFile);

  expect(decodeHealthMetadata(expectedMetadata, 'workout-1').value).toEqual({
    summary: { ...summary, healthWorkoutId: 'workout-1', isSavedToHealth: true, isRebuiltFromHealth: true },
    detail: { ...detail, hrSamples: [] },
  });
});
