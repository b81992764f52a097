import { bisector, sum } from 'd3-array';

import { type DateRange, listDates, shiftDate } from './calendar';
import type { DailyStat } from './dailyStats';

export interface DayTotal {
  date: string;
  jumps: number;
}

/** UTC offsets span 26 hours, so a session recorded in another zone is dated at most two days ahead. */
const MAX_DAYS_AHEAD = 2;

const dateBisector = bisector((dailyStat: DailyStat) => dailyStat.date);

function selectDailyStats(dailyStats: readonly DailyStat[], { startDate, endDate }: DateRange): DailyStat[] {
  return dailyStats.slice(dateBisector.left(dailyStats, startDate), dateBisector.right(dailyStats, endDate));
}

export function findDailyStat(dailyStats: readonly DailyStat[], date: string): DailyStat | undefined {
  return selectDailyStats(dailyStats, { startDate: date, endDate: date })[0];
}

/** Today, or the later date of a session recorded before a flight west. */
export function getLastShownDate(dailyStats: readonly DailyStat[], today: string): string {
  const endDate = shiftDate(today, { days: MAX_DAYS_AHEAD });
  return selectDailyStats(dailyStats, { startDate: today, endDate }).at(-1)?.date ?? today;
}

/** One entry for every date of the range, with 0 on days without a session. */
export function listDayTotals(dailyStats: readonly DailyStat[], dateRange: DateRange): DayTotal[] {
  const jumpsByDate = new Map(selectDailyStats(dailyStats, dateRange).map(({ date, jumps }) => [date, jumps]));
  return listDates(dateRange).map((date) => ({ date, jumps: jumpsByDate.get(date) ?? 0 }));
}

export function sumJumps(entries: readonly { jumps: number }[]): number {
  return sum(entries, (entry) => entry.jumps);
}
