import { max, sum } from 'd3-array';

import type { DateRange } from './calendar';
import { sumJumps } from './dayTotals';
import { computePace } from './metrics';
import { getComparisonRange, listBucketRanges, type Period } from './periods';
import type { SessionSummary } from './session';
import { selectSessions } from './sessionGroups';

export const TREND_METRICS = ['jumps', 'longestRun', 'pace', 'sessionCount'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** Without sessions there is no pace and no longest run. */
export type TrendValues = Record<TrendMetric, number | null>;

export interface TrendBucket {
  startDate: string;
  /** Null in the future. */
  values: TrendValues | null;
}

export interface Trend {
  period: Period;
  buckets: TrendBucket[];
  values: TrendValues;
  comparisonRange: DateRange;
  comparisonValues: TrendValues;
}

function computeValues(sessions: readonly SessionSummary[]): TrendValues {
  const jumps = sumJumps(sessions);
  const activeSeconds = sum(sessions, (session) => session.activeSeconds);
  return {
    jumps,
    longestRun: max(sessions, (session) => session.longestRun) ?? null,
    pace: computePace(jumps, activeSeconds),
    sessionCount: sessions.length,
  };
}

export function computeTrend(sessions: readonly SessionSummary[], period: Period, lastDate: string): Trend {
  const periodSessions = selectSessions(sessions, period);
  const comparisonRange = getComparisonRange(period, lastDate);
  return {
    period,
    buckets: listBucketRanges(period).map((bucketRange) => ({
      startDate: bucketRange.startDate,
      values: bucketRange.startDate > lastDate ? null : computeValues(selectSessions(periodSessions, bucketRange)),
    })),
    values: computeValues(periodSessions),
    comparisonRange,
    comparisonValues: computeValues(selectSessions(sessions, comparisonRange)),
  };
}
