import * as z from 'zod/mini';

import type { JsonStorage } from './jsonStorage';
import { STORAGE_KEYS } from './storageKeys';
import { getSessionMonth, sessionSummarySchema, type SessionSummary } from '../domain/session';

const monthSchema = z.object({ summaries: z.array(sessionSummarySchema) });

/** Every summary in memory, stored as one value a month. The caller serialises the asynchronous calls. */
export interface SummaryRepository {
  readMonth: (month: string, onCorrupt: () => Promise<void>) => Promise<void>;
  getSummary: (sessionId: string) => SessionSummary | undefined;
  listSummaries: () => SessionSummary[];
  /** Increases with each change. */
  getRevision: () => number;
  setSummary: (summary: SessionSummary) => void;
  removeSummary: (sessionId: string) => void;
  /** Writes the months that have changed. One that fails is written by the next call. */
  writeChangedMonths: () => Promise<void>;
}

export function createSummaryRepository(storage: JsonStorage): SummaryRepository {
  const summariesById = new Map<string, SessionSummary>();
  const changedMonths = new Set<string>();
  let revision = 0;

  function markChanged(summary: SessionSummary | undefined): void {
    if (!summary) return;
    changedMonths.add(getSessionMonth(summary));
    revision += 1;
  }

  async function writeChangedMonths(): Promise<void> {
    if (changedMonths.size === 0) return;
    const summariesByMonth = new Map<string, SessionSummary[]>([...changedMonths].map((month) => [month, []]));
    summariesById.forEach((summary) => summariesByMonth.get(getSessionMonth(summary))?.push(summary));
    for (const [month, summaries] of summariesByMonth) {
      const key = STORAGE_KEYS.month(month);
      await (summaries.length > 0 ? storage.writeValue(key, { summaries }) : storage.removeValue(key));
      changedMonths.delete(month);
    }
  }

  return {
    readMonth: async (month, onCorrupt) => {
      const value = await storage.readValue(STORAGE_KEYS.month(month), monthSchema, onCorrupt);
      value?.summaries.forEach((summary) => summariesById.set(summary.id, summary));
    },
    getSummary: (sessionId) => summariesById.get(sessionId),
    listSummaries: () => [...summariesById.values()],
    getRevision: () => revision,
    setSummary: (summary) => {
      markChanged(summariesById.get(summary.id));
      markChanged(summary);
      summariesById.set(summary.id, summary);
    },
    removeSummary: (sessionId) => {
      markChanged(summariesById.get(sessionId));
      summariesById.delete(sessionId);
    },
    writeChangedMonths,
  };
}
