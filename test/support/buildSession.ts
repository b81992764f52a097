import { SPEED_BUCKET_SECONDS, type SessionSummary } from '../../src/domain/session';
import { parseSessionFile } from '../../src/domain/sessionFile';
import { getUtcOffsetMinutes } from '../../src/domain/timestamp';

const DEFAULT_JUMPS = 600;
const DEFAULT_JUMPS_PER_SECOND = 2;
const LOCAL_TIME_LENGTH = 'yyyy-MM-ddTHH:mm:ss'.length;

let uuidCount = 0;

export function createTestUuid() {
  uuidCount += 1;
  return `abcdef00-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

/** Keeps the UTC offset of `timestamp`. */
function addSeconds(timestamp: string, seconds: number) {
  const localMs = Date.parse(timestamp) + (seconds + getUtcOffsetMinutes(timestamp) * 60) * 1000;
  return new Date(localMs).toISOString().slice(0, LOCAL_TIME_LENGTH) + timestamp.slice(LOCAL_TIME_LENGTH);
}

/** 600 jumps at 120 a minute in one run, saved to Health. Fields that depend on an override follow it. */
export function buildSessionSummary(overrides: Partial<SessionSummary> = {}): SessionSummary {
  const { startedAt = '2027-01-08T07:30:00+00:00', mode = 'free', pausedSeconds = 0, totalRestSeconds = 0 } = overrides;
  const jumps =
    overrides.jumps ?? Math.min(DEFAULT_JUMPS, (overrides.activeSeconds || Infinity) * DEFAULT_JUMPS_PER_SECOND);
  const activeSeconds = overrides.activeSeconds ?? Math.ceil(jumps / DEFAULT_JUMPS_PER_SECOND);
  const avgJpm = overrides.avgJpm ?? (activeSeconds === 0 ? 0 : (jumps * 60) / activeSeconds);
  return {
    id: createTestUuid(),
    startedAt,
    endedAt: addSeconds(startedAt, activeSeconds + pausedSeconds + totalRestSeconds),
    mode,
    targetSeconds: mode === 'timed' ? activeSeconds : null,
    targetCount: mode === 'target' ? jumps : null,
    jumps,
    activeSeconds,
    pausedSeconds,
    totalRestSeconds,
    avgJpm,
    peakJpm: avgJpm,
    longestRun: jumps,
    doubleUnderCount: 0,
    activeKcal: activeSeconds / 5,
    restingKcal: activeSeconds / 50,
    avgHr: 140,
    maxHr: 160,
    status: 'completed',
    healthWorkoutId: null,
    source: 'watch',
    isSavedToHealth: true,
    hasLiveHealthSamples: true,
    bestEfforts: [30, 60, 180]
      .filter((windowSeconds) => windowSeconds <= activeSeconds)
      .map((windowSeconds) => ({ windowSeconds, jumpCount: Math.floor((jumps * windowSeconds) / activeSeconds) })),
    isRebuiltFromHealth: false,
    ...overrides,
  };
}

function buildRuns({ id, jumps, longestRun, activeSeconds }: SessionSummary) {
  const runCount = longestRun > 0 ? Math.ceil(jumps / longestRun) : 0;
  return Array.from({ length: runCount }, (_, index) => {
    const runJumps = Math.min(longestRun, jumps - index * longestRun);
    const startOffsetSec = Math.floor((index * longestRun * activeSeconds) / jumps);
    return {
      sessionId: id,
      index,
      startOffsetSec,
      jumps: runJumps,
      seconds: Math.floor((runJumps * activeSeconds) / jumps),
    };
  });
}

/** A version 1 session file, as an object. */
export function buildSessionFile(sessionOverrides: Partial<SessionSummary> = {}, fileOverrides: object = {}) {
  const summary = buildSessionSummary(sessionOverrides);
  const { isRebuiltFromHealth, ...session } = summary;
  const { id: sessionId, activeSeconds, avgHr } = session;
  const bucketCount = Math.ceil(activeSeconds / SPEED_BUCKET_SECONDS);
  const offsets = Array.from({ length: bucketCount }, (_, index) => index * SPEED_BUCKET_SECONDS);
  const intervalPlan = {
    sessionId,
    jumpSec: activeSeconds,
    restSec: 0,
    sets: 1,
    setsDone: 1,
    jumpCountsBySet: [session.jumps],
  };
  return {
    schemaVersion: 1,
    session,
    intervalPlan: session.mode === 'interval' ? intervalPlan : null,
    runs: buildRuns(summary),
    speedPoints: offsets.map((offsetSec) => ({ sessionId, offsetSec, jpm: session.avgJpm })),
    hrSamples: avgHr === null ? [] : offsets.map((offsetSec) => ({ sessionId, offsetSec, bpm: avgHr })),
    ...fileOverrides,
  };
}

/** The session that the phone reads from a valid file object. */
export function parseValidFile(file: object) {
  const result = parseSessionFile(JSON.stringify(file));
  if (result.status !== 'valid') throw result.error;
  return result.value;
}
