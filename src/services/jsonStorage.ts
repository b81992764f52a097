import type * as z from 'zod/mini';

import { StorageError } from './errors';
import type { Notices } from './notices';
import type { Services } from './services';
import { STORAGE_KEYS } from './storageKeys';
import { formatVersionedJson, parseVersionedJson } from '../domain/schema';

/** Versioned, validated JSON values. Every call rejects with a `StorageError`. */
export interface JsonStorage {
  /**
   * Null when the key is absent, or when its value is corrupt and has been moved to quarantine.
   * `onCorrupt` runs before the move, so that a crash cannot remove the value without its effects.
   */
  readValue: <Value>(
    key: string,
    schema: z.ZodMiniType<Value>,
    onCorrupt?: () => Promise<void>,
  ) => Promise<Value | null>;
  writeValue: (key: string, fields: object) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}

async function wrapError<Result>(description: string, call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    throw new StorageError(`${description} failed`, { cause: error });
  }
}

export function createJsonStorage({ keyValueStore, createUuid }: Services, notices: Notices): JsonStorage {
  function writeText(key: string, text: string): Promise<void> {
    return wrapError(`Writing key "${key}"`, keyValueStore.setItem(key, text));
  }

  function removeValue(key: string): Promise<void> {
    return wrapError(`Removing key "${key}"`, keyValueStore.removeItem(key));
  }

  return {
    readValue: async (key, schema, onCorrupt) => {
      const text = await wrapError(`Reading key "${key}"`, keyValueStore.getItem(key));
      if (text === null) return null;
      const result = parseVersionedJson(text, schema);
      if (result.status === 'valid') return result.value;
      if (result.status === 'newerVersion') {
        throw new StorageError(`Key "${key}" was written by a newer app version`, { cause: result.error });
      }

      await onCorrupt?.();
      await writeText(STORAGE_KEYS.quarantine(key, createUuid()), text);
      await removeValue(key);
      notices.raiseNotice('corruptValue', new StorageError(`Key "${key}" is corrupt`, { cause: result.error }));
      return null;
    },
    writeValue: (key, fields) => writeText(key, formatVersionedJson(fields)),
    removeValue,
    listKeys: () => wrapError('Listing keys', keyValueStore.getAllKeys()),
  };
}
