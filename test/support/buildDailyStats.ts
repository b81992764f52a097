/** `jumpsByDate` must list its dates oldest first. */
export function buildDailyStats(jumpsByDate) {
  return Object.entries(jumpsByDate).map(([date, jumps]) => ({
    date,
    jumps,
    sessions: 1,
    activeSeconds: 60,
    activeKcal: null,
  }));
}
