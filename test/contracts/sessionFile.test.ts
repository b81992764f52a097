import { parseValidFile } from '../support/buildSession';
import { listFixtures, readFixture } from '../support/readFixture';

const FIXTURE_PATHS = listFixtures('sessions');

/** The fields that the watch writes and the phone deliberately does not keep. */
const DROPPED_FIELDS = [
  'schemaVersion',
  'intervalPlan.sessionId',
  'runs.sessionId',
  'speedPoints.sessionId',
  'hrSamples.sessionId',
];

function listFieldPaths(value) {
  if (Array.isArray(value)) return value.flatMap(listFieldPaths);
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map((path) => `${key}.${path}`),
  ]);
}

function parseToFileShape(file) {
  const { summary, detail } = parseValidFile(file);
  const { isRebuiltFromHealth, ...session } = summary;
  return { session, ...detail };
}

test.each(FIXTURE_PATHS)('the phone reads every session value that the Swift encoder wrote in %s', (path) => {
  const file = readFixture(path);

  expect(parseValidFile(file).summary).toMatchObject(file.session);
});

test('the Swift encoder and the TypeScript schema have the same fields', () => {
  const files = FIXTURE_PATHS.map(readFixture);

  const schemaFields = new Set([...listFieldPaths(files.map(parseToFileShape)), ...DROPPED_FIELDS]);

  expect(schemaFields).toEqual(new Set(listFieldPaths(files)));
});
