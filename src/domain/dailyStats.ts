import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';

import { getSessionDate, type SessionSummary } from './session';
import { getTimestampDate, getUtcOffsetMinutes } from './timestamp';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

export interface DailyStat {
  /** yyyy-MM-dd */
  date: string;
  jumps: number;
  sessions: number;
  activeSeconds: number;
  /** Null when no session of the day measured energy. */
  activeKcal: number | null;
}

function isDailyStat(value: unknown): value is DailyStat {
  const stat: Partial<Record<keyof DailyStat, unknown>> = value ?? {};
  return (
    typeof stat.date === 'string' &&
    DATE_PATTERN.test(stat.date) &&
    typeof stat.jumps === 'number' &&
    typeof stat.sessions === 'number' &&
    typeof stat.activeSeconds === 'number' &&
    (stat.activeKcal === null || typeof stat.activeKcal === 'number')
  );
}

// A predicate, because the Dashboard waits for this array and an object schema for each day is several times slower.
export const dailyStatsSchema = z.custom<readonly DailyStat[]>(
  (value) => Array.isArray(value) && value.every(isDailyStat),
);

/** Oldest first; only days with a session. */
export function computeDailyStats(summaries: readonly SessionSummary[]): DailyStat[] {
  const statsByDate = new Map<string, DailyStat>();
  for (const summary of summaries) {
    const date = getSessionDate(summary);
    const stat = statsByDate.get(date) ?? { date, jumps: 0, sessions: 0, activeSeconds: 0, activeKcal: null };
    stat.jumps += summary.jumps;
    stat.sessions += 1;
    stat.activeSeconds += summary.activeSeconds;
    if (summary.activeKcal !== null) stat.activeKcal = (stat.activeKcal ?? 0) + summary.activeKcal;
    statsByDate.set(date, stat);
  }
  return [...statsByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

function findSkippedDate(previous: SessionSummary, next: SessionSummary): string | null {
  const offsetChangeMinutes = getUtcOffsetMinutes(next.startedAt) - getUtcOffsetMinutes(previous.startedAt);
  if (offsetChangeMinutes < DATE_LINE_OFFSET_MINUTES) return null;
  // A date without a time parses as UTC, where every day has the same length.
  const previousDateMs = Date.parse(getSessionDate(previous));
  if (Date.parse(getSessionDate(next)) - previousDateMs !== 2 * millisecondsInDay) return null;
  return getTimestampDate(new Date(previousDateMs + millisecondsInDay).toISOString());
}

/** Each date that lies alone between two sessions whose UTC offset advances by 12 hours or more. */
export function computeSkippedDates(oldestFirst: readonly SessionSummary[]): string[] {
  const skippedDates: string[] = [];
  let previous: SessionSummary | null = null;
  for (const summary of oldestFirst) {
    const skippedDate = previous && findSkippedDate(previous, summary);
    if (skippedDate) skippedDates.push(skippedDate);
    previous = summary;
  }
  return skippedDates;
}
