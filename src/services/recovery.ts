import * as z from 'zod/mini';

import type { JsonStorage } from './jsonStorage';
import type { Services } from './services';
import type { SettingsRepository } from './settingsRepository';
import { STORAGE_KEYS } from './storageKeys';

const markerSchema = z.object({});

/** What follows the quarantine of session data. */
export interface Recovery {
  loadRecovery: () => Promise<void>;
  isHistoryIncomplete: () => boolean;
  /** Changes `installationId`, on which the watch resends the files that it has kept. */
  requestResend: () => Promise<void>;
  /** Stores a marker, so that a history with quarantined sessions never reads as complete, and requests a resend. */
  markHistoryIncomplete: () => Promise<void>;
  markHistoryComplete: () => Promise<void>;
}

export function createRecovery({ createUuid }: Services, storage: JsonStorage, settings: SettingsRepository): Recovery {
  let isHistoryIncomplete = false;

  function requestResend(): Promise<void> {
    return settings.updateSettings({ installationId: createUuid() });
  }

  return {
    loadRecovery: async () => {
      isHistoryIncomplete = (await storage.readValue(STORAGE_KEYS.incompleteHistory, markerSchema)) !== null;
    },
    isHistoryIncomplete: () => isHistoryIncomplete,
    requestResend,
    markHistoryIncomplete: async () => {
      await storage.writeValue(STORAGE_KEYS.incompleteHistory, {});
      isHistoryIncomplete = true;
      await requestResend();
    },
    markHistoryComplete: async () => {
      if (!isHistoryIncomplete) return;
      await storage.removeValue(STORAGE_KEYS.incompleteHistory);
      isHistoryIncomplete = false;
    },
  };
}
