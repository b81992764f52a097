import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');

export function readFixture(relativePath: string) {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, relativePath), 'utf8'));
}

export function listFixtures(directory: string) {
  const fileNames = readdirSync(join(FIXTURE_DIRECTORY, directory)).filter((name) => name.endsWith('.json'));
  return fileNames.map((name) => `${directory}/${name}`);
}
