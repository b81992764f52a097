import type { DailyStat } from './dailyStats';
import type { Badge, PersonalRecord } from './records';
import type { SessionSummary } from './session';

/** What the Dashboard shows. It is stored, so that launch need not wait for every session. */
export interface HistoryOverview {
  /** Oldest first; only days with a session. */
  dailyStats: readonly DailyStat[];
  records: readonly PersonalRecord[];
  /** Dates that the user skipped by crossing the date line. They do not break a streak. */
  skippedDates: readonly string[];
}

export interface SessionIndex {
  newestFirst: readonly SessionSummary[];
  byId: ReadonlyMap<string, SessionSummary>;
  /** Holds only the sessions that set a record. */
  badgesById: ReadonlyMap<string, readonly Badge[]>;
}
