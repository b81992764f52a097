import * as z from 'zod/mini';

import { computeDailyStats, computeSkippedDates, dailyStatsSchema } from './dailyStats';
import { computeRecords, personalRecordSchema, type Badge } from './records';
import { sortByStart, type SessionSummary } from './session';

export const historyOverviewSchema = z.object({
  /** Oldest first; only days with a session. */
  dailyStats: dailyStatsSchema,
  records: z.readonly(z.array(personalRecordSchema)),
  /** Dates that the user skipped by crossing the date line. They do not break a streak. */
  skippedDates: z.readonly(z.array(z.iso.date())),
});

/** What the Dashboard shows. It is stored, so that launch need not wait for every session. */
export type HistoryOverview = z.infer<typeof historyOverviewSchema>;

export interface SessionIndex {
  newestFirst: readonly SessionSummary[];
  byId: ReadonlyMap<string, SessionSummary>;
  /** Holds only the sessions that set a record. */
  badgesById: ReadonlyMap<string, readonly Badge[]>;
}

export interface History {
  overview: HistoryOverview;
  sessions: SessionIndex;
}

export function computeHistory(summaries: readonly SessionSummary[]): History {
  const oldestFirst = sortByStart(summaries);
  const { records, badgesById } = computeRecords(oldestFirst);
  return {
    overview: { dailyStats: computeDailyStats(oldestFirst), records, skippedDates: computeSkippedDates(oldestFirst) },
    sessions: {
      newestFirst: [...oldestFirst].reverse(),
      byId: new Map(summaries.map((summary) => [summary.id, summary])),
      badgesById,
    },
  };
}
