import { descending, groups } from 'd3-array';

import { type DateRange, getMonthStart, isInRange } from './calendar';
import { sumJumps } from './dayTotals';
import { getSessionDate, type SessionSummary } from './session';

export interface MonthGroup {
  monthStart: string;
  jumps: number;
  sessions: SessionSummary[];
}

export function selectSessions(sessions: readonly SessionSummary[], dateRange: DateRange): SessionSummary[] {
  return sessions.filter((session) => isInRange(getSessionDate(session), dateRange));
}

/** Newest month first; the sessions of a month keep their order. */
export function groupSessionsByMonth(sessions: readonly SessionSummary[]): MonthGroup[] {
  return groups(sessions, (session) => getMonthStart(getSessionDate(session)))
    .map(([monthStart, monthSessions]) => ({ monthStart, jumps: sumJumps(monthSessions), sessions: monthSessions }))
    .sort((first, second) => descending(first.monthStart, second.monthStart));
}
