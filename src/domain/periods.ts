import { range } from 'd3-array';

import {
  type DateRange,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekdayIndex,
  getYearStart,
  listDates,
  shiftDate,
} from './calendar';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period extends DateRange {
  kind: PeriodKind;
}

const MONTHS_PER_YEAR = 12;

export function shiftByPeriods(date: string, kind: PeriodKind, periodCount: number): string {
  if (kind === 'week') return shiftDate(date, { days: periodCount * DAYS_PER_WEEK });
  return shiftDate(date, { months: kind === 'year' ? periodCount * MONTHS_PER_YEAR : periodCount });
}

function buildPeriod(kind: PeriodKind, startDate: string): Period {
  return { kind, startDate, endDate: shiftDate(shiftByPeriods(startDate, kind, 1), { days: -1 }) };
}

export function getPeriodContaining(date: string, kind: PeriodKind, firstWeekday: number): Period {
  if (kind === 'week') return buildPeriod(kind, shiftDate(date, { days: -getWeekdayIndex(date, firstWeekday) }));
  return buildPeriod(kind, kind === 'year' ? getYearStart(date) : getMonthStart(date));
}

/** The months of a year, or the days of a week or month. */
export function listBucketRanges(period: Period): DateRange[] {
  if (period.kind !== 'year') return listDates(period).map((date) => ({ startDate: date, endDate: date }));
  return range(MONTHS_PER_YEAR).map((months) => buildPeriod('month', shiftDate(period.startDate, { months })));
}

/** The previous period, or only its matching part while `period` runs past `lastDate`. */
export function getComparisonRange(period: Period, lastDate: string): DateRange {
  return {
    startDate: shiftByPeriods(period.startDate, period.kind, -1),
    endDate:
      lastDate < period.endDate ? shiftByPeriods(lastDate, period.kind, -1) : shiftDate(period.startDate, { days: -1 }),
  };
}
