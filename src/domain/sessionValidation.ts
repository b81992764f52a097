import type { ParseResult } from './schema';
import type { Session } from './session';

// The limits are far outside any real workout, because refusing a real one is worse than keeping an odd one.
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const MAX_ELAPSED_SECONDS = 7 * 24 * 60 * 60;
const TOLERANCE_SECONDS = 60;
/** Twice the pace of double-unders at the detector's fastest cadence. */
const MAX_JPM = 1200;
const MAX_BPM = 400;
const MAX_KCAL = 100_000;

type Range = [name: string, value: number | null, minimum: number, maximum: number];

function listRanges({ summary }: Session): Range[] {
  const elapsedSeconds = (Date.parse(summary.endedAt) - Date.parse(summary.startedAt)) / 1000;
  const maxSeconds = elapsedSeconds + TOLERANCE_SECONDS;
  // Rounding a very short active time to whole seconds can multiply the pace.
  const maxJpm = summary.activeSeconds < TOLERANCE_SECONDS ? Math.max(MAX_JPM, summary.jumps * 60) : MAX_JPM;
  return [
    ['The year of startedAt', Number.parseInt(summary.startedAt, 10), MIN_YEAR, MAX_YEAR],
    ['endedAt minus startedAt in seconds', elapsedSeconds, 0, MAX_ELAPSED_SECONDS],
    ['activeSeconds', summary.activeSeconds, 0, maxSeconds],
    ['pausedSeconds', summary.pausedSeconds, 0, maxSeconds],
    ['totalRestSeconds', summary.totalRestSeconds, 0, maxSeconds],
    ['jumps', summary.jumps, 0, (maxSeconds * MAX_JPM) / 60],
    ['longestRun', summary.longestRun, 0, summary.jumps],
    ['doubleUnderCount', summary.doubleUnderCount, 0, summary.jumps],
    ['avgJpm', summary.avgJpm, 0, maxJpm],
    ['peakJpm', summary.peakJpm, 0, maxJpm],
    ['avgHr', summary.avgHr, 0, MAX_BPM],
    ['maxHr', summary.maxHr, 0, MAX_BPM],
    ['activeKcal', summary.activeKcal, 0, MAX_KCAL],
    ['restingKcal', summary.restingKcal, 0, MAX_KCAL],
  ];
}

/** Refuses a well-formed session that cannot be a workout. */
export function validateSession(session: Session): ParseResult<Session> {
  for (const [name, value, minimum, maximum] of listRanges(session)) {
    if (value !== null && (value < minimum || value > maximum)) {
      return { status: 'invalid', error: new Error(`${name} is ${value}; expected ${minimum} to ${maximum}`) };
    }
  }
  return { status: 'valid', value: session };
}
