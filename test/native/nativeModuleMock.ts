import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readSwiftSource(moduleDirectory) {
  const sourceDirectory = path.join('modules', moduleDirectory, 'ios');
  return readdirSync(sourceDirectory)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => readFileSync(path.join(sourceDirectory, name), 'utf8'))
    .join('\n');
}

/** Has only the names that the module's Swift source declares, so a test fails when one side renames something. */
export function createNativeModuleMock(moduleDirectory) {
  const source = readSwiftSource(moduleDirectory);
  const findNames = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);
  const listeners = new Set();
  return {
    ...Object.fromEntries(findNames(/AsyncFunction\("(\w+)"\)/g).map((name) => [name, jest.fn()])),
    moduleName: findNames(/\bName\("(\w+)"\)/g)[0],
    addListener: (eventName, listener) => {
      expect(findNames(/EventName = "(\w+)"/g)).toContain(eventName);
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    createException: (code) => {
      expect(findNames(/var code: String \{ "(\w+)" \}/g)).toContain(code);
      return Object.assign(new Error(code), { code });
    },
  };
}
