import { countDaysBetween } from './calendar';
import { getLastShownDate } from './dayTotals';
import type { HistoryOverview } from './history';

export interface Streaks {
  currentDays: number;
  bestDays: number;
}

function hasMissedDay(earlierDate: string, laterDate: string, skippedDates: readonly string[]): boolean {
  const gapDayCount = countDaysBetween(earlierDate, laterDate) - 1;
  return gapDayCount > 0 && gapDayCount > skippedDates.filter((date) => date > earlierDate && date < laterDate).length;
}

/** The current streak ends today, or yesterday while today has no jumps. */
export function computeStreaks(
  { dailyStats, skippedDates }: Pick<HistoryOverview, 'dailyStats' | 'skippedDates'>,
  today: string,
): Streaks {
  const lastShownDate = getLastShownDate(dailyStats, today);
  let streakDays = 0;
  let bestDays = 0;
  let lastActiveDate = today;
  for (const { date, jumps } of dailyStats) {
    if (jumps === 0 || date > lastShownDate) continue;
    streakDays = hasMissedDay(lastActiveDate, date, skippedDates) ? 1 : streakDays + 1;
    bestDays = Math.max(bestDays, streakDays);
    lastActiveDate = date;
  }
  return { currentDays: hasMissedDay(lastActiveDate, today, skippedDates) ? 0 : streakDays, bestDays };
}
