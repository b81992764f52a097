import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

/** Exports the production entry and returns the path of its bundle. */
function exportBundle(outputDirectory, ...options) {
  execFileSync('npx', ['expo', 'export', '--platform', 'ios', '--output-dir', outputDirectory, ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, fileMetadata.ios.bundle);
}

// As in the release build, a source map takes the debug information out of the bytecode.
const bytecode = readFileSync(exportBundle('dist/bytecode', '--source-maps'));
// The source map of the bytecode omits JSON modules, such as test fixtures, so the module list needs a second export.
const scriptPath = exportBundle('dist/script', '--no-bytecode', '--no-minify', '--source-maps');
const sourcePaths = JSON.parse(readFileSync(`${scriptPath}.map`, 'utf8')).sources;

function listBundledFiles(directory) {
  return sourcePaths.filter((sourcePath) => sourcePath.startsWith(`/${directory}/`));
}

test('the bundle is Hermes bytecode', () => {
  assert.equal(bytecode.readBigUInt64LE(0), HERMES_MAGIC_NUMBER);
});

test('the bundle holds the native services', () => {
  assert.ok(listBundledFiles('src').includes('/src/native/createNativeServices.ts'));
});

for (const directory of ['dev', 'test']) {
  test(`the bundle holds nothing from ${directory}/`, () => {
    assert.deepEqual(listBundledFiles(directory), []);
  });
}

test('the bundle is at most 5 MB', (context) => {
  context.diagnostic(`Bundle size: ${(bytecode.length / 1_000_000).toFixed(2)} MB from ${sourcePaths.length} modules`);

  assert.ok(
    bytecode.length <= MAX_BUNDLE_BYTES,
    `Bundle is ${bytecode.length} bytes; expected at most ${MAX_BUNDLE_BYTES}`,
  );
});
