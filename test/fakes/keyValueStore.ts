import { createModeControl, waitForDelay, type ModeControl } from './fakeMode';
import type { KeyValueStore } from '../../src/services/services';

export const KEY_VALUE_STORE_MODES = ['working', 'slow', 'readsFail', 'writesFail'] as const;
export type KeyValueStoreMode = (typeof KEY_VALUE_STORE_MODES)[number];

/** Shorter than the other fakes' delay, because a launch makes a call for each month. */
const SLOW_STORAGE_CALL_MS = 400;

export interface FaultyKeyValueStore extends KeyValueStore, ModeControl<KeyValueStoreMode> {}

export function createFakeKeyValueStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(valuesByKey.get(key) ?? null),
    setItem: (key, value) => {
      valuesByKey.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      valuesByKey.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...valuesByKey.keys()]),
  };
}

export function createFaultyKeyValueStore(inner: KeyValueStore): FaultyKeyValueStore {
  const modeControl = createModeControl<KeyValueStoreMode>('working');

  async function runCall<Result>(failingMode: KeyValueStoreMode, call: () => Promise<Result>): Promise<Result> {
    const mode = modeControl.getMode();
    if (mode === failingMode) throw new Error(`The key-value store is in mode "${mode}"`);
    if (mode === 'slow') await waitForDelay(SLOW_STORAGE_CALL_MS);
    return call();
  }

  return {
    ...modeControl,
    getItem: (key) => runCall('readsFail', () => inner.getItem(key)),
    setItem: (key, value) => runCall('writesFail', () => inner.setItem(key, value)),
    removeItem: (key) => runCall('writesFail', () => inner.removeItem(key)),
    getAllKeys: () => runCall('readsFail', () => inner.getAllKeys()),
  };
}
