import { unparse } from 'papaparse';

import { getSessionDate, type SessionSummary } from './session';
import { getUtcOffsetMinutes } from './timestamp';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function roundToTenth(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

// Excel reads a date and a time as values, but a timestamp as text and an offset such as +09:00 as a formula.
const COLUMNS: Record<string, (summary: SessionSummary) => string | number | null> = {
  date: getSessionDate,
  start_time: (summary) => summary.startedAt.slice('yyyy-MM-ddT'.length, 'yyyy-MM-ddTHH:mm:ss'.length),
  utc_offset_hours: (summary) => getUtcOffsetMinutes(summary.startedAt) / 60,
  mode: (summary) => summary.mode,
  jumps: (summary) => summary.jumps,
  double_unders: (summary) => summary.doubleUnderCount,
  longest_run: (summary) => summary.longestRun,
  active_seconds: (summary) => summary.activeSeconds,
  paused_seconds: (summary) => summary.pausedSeconds,
  rest_seconds: (summary) => summary.totalRestSeconds,
  average_jumps_per_minute: (summary) => roundToTenth(summary.avgJpm),
  peak_jumps_per_minute: (summary) => roundToTenth(summary.peakJpm),
  active_kcal: (summary) => roundToTenth(summary.activeKcal),
  resting_kcal: (summary) => roundToTenth(summary.restingKcal),
  average_heart_rate: (summary) => summary.avgHr,
  max_heart_rate: (summary) => summary.maxHr,
  target_seconds: (summary) => summary.targetSeconds,
  target_count: (summary) => summary.targetCount,
  status: (summary) => summary.status,
  started_at: (summary) => summary.startedAt,
  ended_at: (summary) => summary.endedAt,
  session_id: (summary) => summary.id,
};

export function formatSessionCsv(summaries: readonly SessionSummary[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = summaries.map((summary) => cellGetters.map((getCell) => getCell(summary)));
  return BYTE_ORDER_MARK + unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: true });
}
