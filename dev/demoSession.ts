import { bisectLeft, max, mean, pairs, range, sum } from 'd3-array';
import { addSeconds } from 'date-fns/addSeconds';
import { formatISO } from 'date-fns/formatISO';

import { type DemoPlan, type DemoRun, type Jumper, simulateRuns } from './demoWorkout';
import type { Random } from './random';
import {
  type BestEffort,
  type HrSample,
  type SessionSummary,
  SPEED_BUCKET_SECONDS,
  type SpeedPoint,
} from '../src/domain/session';

export interface DemoSessionOptions {
  sequenceNumber: number;
  startedAt: Date;
  plan: DemoPlan;
  jumper: Jumper;
  random: Random;
  hasHealthAccess?: boolean;
  overrides?: Partial<SessionSummary>;
}

interface Durations {
  elapsedSeconds: number;
  pausedSeconds: number;
  totalRestSeconds: number;
}

const AUTO_PAUSE_SECONDS = 5;
const BEST_EFFORT_WINDOWS_SECONDS = [30, 60, 180];
const ACTIVE_KCAL_PER_JUMP = 0.09;
const RESTING_KCAL_PER_SECOND = 0.021;

function computeDurations(plan: DemoPlan, runs: DemoRun[]): Durations {
  if (plan.mode === 'timed') return { elapsedSeconds: plan.targetSeconds, pausedSeconds: 0, totalRestSeconds: 0 };
  if (plan.mode === 'interval') {
    const totalRestSeconds = (plan.sets - 1) * plan.restSec;
    return { elapsedSeconds: plan.sets * plan.jumpSec + totalRestSeconds, pausedSeconds: 0, totalRestSeconds };
  }
  const breaksSeconds = pairs(runs, (run, nextRun) => nextRun.startSeconds - run.endSeconds);
  return {
    elapsedSeconds: Math.ceil(runs.at(-1)?.endSeconds ?? 0),
    pausedSeconds: Math.round(sum(breaksSeconds.filter((seconds) => seconds >= AUTO_PAUSE_SECONDS))),
    totalRestSeconds: 0,
  };
}

function countJumps(jumpOffsetsSeconds: number[], startSeconds: number, windowSeconds: number): number {
  return bisectLeft(jumpOffsetsSeconds, startSeconds + windowSeconds) - bisectLeft(jumpOffsetsSeconds, startSeconds);
}

function computeBestEfforts(jumpOffsetsSeconds: number[], elapsedSeconds: number): BestEffort[] {
  const startsSeconds = range(0, elapsedSeconds, SPEED_BUCKET_SECONDS);
  return BEST_EFFORT_WINDOWS_SECONDS.filter((windowSeconds) => windowSeconds <= elapsedSeconds).map(
    (windowSeconds) => ({
      windowSeconds,
      jumpCount: max(startsSeconds, (startSeconds) => countJumps(jumpOffsetsSeconds, startSeconds, windowSeconds)) ?? 0,
    }),
  );
}

/** Heart rate follows the pace with a first-order lag. */
function simulateHeartRate(speedPoints: SpeedPoint[], random: Random): HrSample[] {
  let bpm = random.getNumber(84, 98);
  return speedPoints.map(({ offsetSec, jpm }) => {
    const steadyStateBpm = 96 + 0.4 * jpm + Math.min(offsetSec / 40, 14);
    bpm += 0.13 * (steadyStateBpm - bpm) + random.getNumber(-0.6, 0.6);
    return { offsetSec, bpm: Math.round(bpm) };
  });
}

/** The text of a session file whose totals, runs and curves all derive from one simulated list of jumps. */
export function buildDemoSessionFile(options: DemoSessionOptions): string {
  const { sequenceNumber, startedAt, plan, jumper, random, hasHealthAccess = true, overrides } = options;
  const runs = simulateRuns(plan, jumper, random);
  const jumpCountsByRun = runs.map((run) => run.jumpOffsetsSeconds.length);
  const jumpOffsetsSeconds = runs.flatMap((run) => run.jumpOffsetsSeconds);
  const jumps = jumpOffsetsSeconds.length;
  const { elapsedSeconds, pausedSeconds, totalRestSeconds } = computeDurations(plan, runs);
  const activeSeconds = elapsedSeconds - pausedSeconds - totalRestSeconds;
  const avgJpm = Math.round((jumps / activeSeconds) * 600) / 10;
  const speedPoints = range(0, elapsedSeconds, SPEED_BUCKET_SECONDS).map((offsetSec) => ({
    offsetSec,
    jpm: (countJumps(jumpOffsetsSeconds, offsetSec, SPEED_BUCKET_SECONDS) * 60) / SPEED_BUCKET_SECONDS,
  }));
  const hrSamples = hasHealthAccess ? simulateHeartRate(speedPoints, random) : [];
  const healthFields = hasHealthAccess && {
    activeKcal: Math.round(jumps * ACTIVE_KCAL_PER_JUMP),
    restingKcal: Math.round(elapsedSeconds * RESTING_KCAL_PER_SECOND),
    avgHr: Math.round(mean(hrSamples, (sample) => sample.bpm) ?? 0),
    maxHr: max(hrSamples, (sample) => sample.bpm),
  };

  return JSON.stringify({
    schemaVersion: 1,
    session: {
      id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`,
      startedAt: formatISO(startedAt),
      endedAt: formatISO(addSeconds(startedAt, elapsedSeconds)),
      mode: plan.mode,
      targetSeconds: plan.mode === 'timed' ? plan.targetSeconds : null,
      targetCount: plan.mode === 'target' ? plan.targetCount : null,
      jumps,
      activeSeconds,
      pausedSeconds,
      totalRestSeconds,
      avgJpm,
      peakJpm: Math.max(avgJpm, ...speedPoints.map((point) => point.jpm)),
      longestRun: max(jumpCountsByRun),
      doubleUnderCount: 0,
      status: 'completed',
      source: 'watch',
      isSavedToHealth: hasHealthAccess,
      hasLiveHealthSamples: hasHealthAccess,
      bestEfforts: computeBestEfforts(jumpOffsetsSeconds, elapsedSeconds),
      ...healthFields,
      ...overrides,
    },
    intervalPlan:
      plan.mode === 'interval'
        ? {
            jumpSec: plan.jumpSec,
            restSec: plan.restSec,
            sets: plan.sets,
            setsDone: plan.sets,
            jumpCountsBySet: jumpCountsByRun,
          }
        : null,
    runs: runs.map((run, index) => ({
      index,
      startOffsetSec: Math.floor(run.startSeconds),
      jumps: run.jumpOffsetsSeconds.length,
      seconds: Math.round(run.endSeconds - run.startSeconds),
    })),
    speedPoints,
    hrSamples,
  });
}
