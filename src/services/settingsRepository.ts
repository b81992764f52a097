import type { JsonStorage } from './jsonStorage';
import type { Notices } from './notices';
import type { Services } from './services';
import { STORAGE_KEYS } from './storageKeys';
import {
  applySettingsChanges,
  DEFAULT_PREFERENCES,
  storedSettingsSchema,
  type StoredSettings,
} from '../domain/settings';
import { formatTimestamp } from '../domain/timestamp';
import { createSerialQueue } from '../utils/serialQueue';
import { createStore, type Store } from '../utils/store';

export interface SettingsRepository {
  store: Store<StoredSettings | null>;
  /** Reads the settings once, and creates them at first launch. Rejects when they cannot be read. */
  loadSettings: () => Promise<StoredSettings>;
  /** Publishes `changes` at once. A failure raises a notice. */
  updateSettings: (changes: Partial<StoredSettings>) => Promise<void>;
  /** Writes the settings if they differ from the stored ones. A failure raises a notice. */
  flushSettings: () => Promise<void>;
}

export function createSettingsRepository(
  { clock, createUuid }: Services,
  storage: JsonStorage,
  notices: Notices,
): SettingsRepository {
  const store = createStore<StoredSettings | null>(null);
  const enqueue = createSerialQueue();
  let storedSettings: StoredSettings | null = null;

  /** Writes the latest settings, so that a retry never stores an older state. */
  function writeSettings(): Promise<void> {
    return enqueue(async () => {
      const settings = store.getState();
      if (!settings || settings === storedSettings) return;
      await storage.writeValue(STORAGE_KEYS.settings, settings);
      storedSettings = settings;
    });
  }

  async function flushSettings(): Promise<void> {
    await notices.runOperation(writeSettings);
  }

  async function readSettings(): Promise<StoredSettings> {
    storedSettings = await storage.readValue(STORAGE_KEYS.settings, storedSettingsSchema);
    const settings = storedSettings ?? {
      ...DEFAULT_PREFERENCES,
      trialStartedAt: formatTimestamp(clock.getNow()),
      unlocked: false,
      installationId: createUuid(),
      defaultsUpdatedAt: {},
    };
    store.setState(settings);
    if (!storedSettings) void flushSettings();
    return settings;
  }

  function loadSettings(): Promise<StoredSettings> {
    return enqueue(async () => store.getState() ?? readSettings());
  }

  async function updateSettings(changes: Partial<StoredSettings>): Promise<void> {
    await notices.runOperation(async () => {
      const loadedSettings = store.getState() ?? (await loadSettings());
      const changed = applySettingsChanges(loadedSettings, changes, formatTimestamp(clock.getNow()));
      // An invalid value is refused here, because at the next launch it would quarantine every setting.
      store.setState(storedSettingsSchema.parse(changed));
      await flushSettings();
    });
  }

  return { store, loadSettings, updateSettings, flushSettings };
}
