import { bisectRight, sort } from 'd3-array';

import { DAYS_PER_WEEK, getRangeEndingOn, getWeekdayIndex } from './calendar';
import type { DailyStat } from './dailyStats';
import { type DayTotal, listDayTotals } from './dayTotals';

export interface HeatmapCell extends DayTotal {
  /** 0 without jumps, else the quartile from 1 to 4. */
  shade: number;
  weekIndex: number;
  weekdayIndex: number;
}

const HEATMAP_DAY_COUNT = 365;
const QUARTILE_COUNT = 4;

/** A day ranks with the last of its equals, so equal totals share a shade and the best day has the strongest. */
function computeShade(jumpCount: number, sortedActiveTotals: readonly number[]): number {
  if (jumpCount === 0) return 0;
  return Math.ceil((QUARTILE_COUNT * bisectRight(sortedActiveTotals, jumpCount)) / sortedActiveTotals.length);
}

/** The 365 days that end on `lastDate`, oldest first. */
export function buildHeatmap(dailyStats: readonly DailyStat[], lastDate: string, firstWeekday: number): HeatmapCell[] {
  const dateRange = getRangeEndingOn(lastDate, HEATMAP_DAY_COUNT);
  const days = listDayTotals(dailyStats, dateRange);
  const sortedActiveTotals = sort(days.map((day) => day.jumps).filter((jumps) => jumps > 0));
  const leadingBlankCount = getWeekdayIndex(dateRange.startDate, firstWeekday);

  return days.map(({ date, jumps }, dayIndex) => ({
    date,
    jumps,
    shade: computeShade(jumps, sortedActiveTotals),
    weekIndex: Math.floor((leadingBlankCount + dayIndex) / DAYS_PER_WEEK),
    weekdayIndex: (leadingBlankCount + dayIndex) % DAYS_PER_WEEK,
  }));
}
