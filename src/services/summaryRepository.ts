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
  const summariesByMonth = new Map<string, SessionSummary[]>();
  const changedMonths = new Set<string>();
  let revision = 0;

  function updateMonth(month: string, update: (summaries: SessionSummary[]) => SessionSummary[]): void {
    summariesByMonth.set(month, update(summariesByMonth.get(month) ?? []));
    changedMonths.add(month);
    revision += 1;
  }

  function removeSummary(sessionId: string): void {
    const summary = summariesById.get(sessionId);
    if (!summary) return;
    summariesById.delete(sessionId);
    updateMonth(getSessionMonth(summary), (summaries) => summaries.filter(({ id }) => id !== sessionId));
  }

  return {
    readMonth: async (month, onCorrupt) => {
      const summaries = (await storage.readValue(STORAGE_KEYS.month(month), monthSchema, onCorrupt))?.summaries ?? [];
      summariesByMonth.set(month, summaries);
      summaries.forEach((summary) => summariesById.set(summary.id, summary));
    },
    getSummary: (sessionId) => summariesById.get(sessionId),
    listSummaries: () => [...summariesById.values()],
    getRevision: () => revision,
    setSummary: (summary) => {
      removeSummary(summary.id);
      summariesById.set(summary.id, summary);
      updateMonth(getSessionMonth(summary), (summaries) => [...summaries, summary]);
    },
    removeSummary,
    writeChangedMonths: async () => {
      for (const month of changedMonths) {
        const key = STORAGE_KEYS.month(month);
        const summaries = summariesByMonth.get(month) ?? [];
        await (summaries.length > 0 ? storage.writeValue(key, { summaries }) : storage.removeValue(key));
        changedMonths.delete(month);
      }
    },
  };
}
