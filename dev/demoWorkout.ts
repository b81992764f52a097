import { range } from 'd3-array';

import type { Random } from './random';

export type DemoPlan =
  | { mode: 'free'; jumpCount: number }
  | { mode: 'target'; targetCount: number }
  | { mode: 'timed'; targetSeconds: number }
  | { mode: 'interval'; jumpSec: number; restSec: number; sets: number };

export interface Jumper {
  cadenceJpm: number;
  meanRunSeconds: number;
}

export interface DemoRun {
  startSeconds: number;
  endSeconds: number;
  jumpOffsetsSeconds: number[];
}

interface RunLimits {
  startSeconds: number;
  durationSeconds: number;
  maxJumpCount: number;
}

const MIN_RUN_JUMP_COUNT = 3;
const MIN_RUN_SECONDS = 3;

function simulateRun(
  { startSeconds, durationSeconds, maxJumpCount }: RunLimits,
  jumper: Jumper,
  random: Random,
): DemoRun {
  const cadenceJpm = jumper.cadenceJpm * random.getNumber(0.96, 1.1);
  const driftPhase = random.getNumber(0, 2 * Math.PI);
  const jumpOffsetsSeconds: number[] = [];
  let runSeconds = 60 / cadenceJpm;
  while (runSeconds < durationSeconds && jumpOffsetsSeconds.length < maxJumpCount) {
    jumpOffsetsSeconds.push(startSeconds + runSeconds);
    const drift = 0.05 * Math.sin(driftPhase + runSeconds / 14);
    const fatigue = (0.09 * runSeconds) / durationSeconds;
    runSeconds += 60 / (cadenceJpm * (1 + drift - fatigue));
  }
  return { startSeconds, endSeconds: jumpOffsetsSeconds.at(-1) ?? startSeconds, jumpOffsetsSeconds };
}

function simulateRunsUntil(limit: { jumpCount: number; seconds: number }, jumper: Jumper, random: Random): DemoRun[] {
  const runs: DemoRun[] = [];
  const maxBreakSeconds = Number.isFinite(limit.seconds) ? 6 : 24;
  let startSeconds = 0;
  let maxJumpCount = limit.jumpCount;
  while (maxJumpCount > 0 && limit.seconds - startSeconds > MIN_RUN_SECONDS) {
    const durationSeconds = Math.min(jumper.meanRunSeconds * random.getNumber(0.5, 1.6), limit.seconds - startSeconds);
    const run = simulateRun({ startSeconds, durationSeconds, maxJumpCount }, jumper, random);
    const remainingJumpCount = maxJumpCount - run.jumpOffsetsSeconds.length;
    // The watch never confirms a run of one or two jumps, so a run that would leave one is drawn again.
    if (remainingJumpCount > 0 && remainingJumpCount < MIN_RUN_JUMP_COUNT) continue;
    runs.push(run);
    maxJumpCount = remainingJumpCount;
    startSeconds = run.endSeconds + random.getNumber(3, maxBreakSeconds);
  }
  return runs;
}

export function simulateRuns(plan: DemoPlan, jumper: Jumper, random: Random): DemoRun[] {
  switch (plan.mode) {
    case 'free':
      return simulateRunsUntil({ jumpCount: plan.jumpCount, seconds: Infinity }, jumper, random);
    case 'target':
      return simulateRunsUntil({ jumpCount: plan.targetCount, seconds: Infinity }, jumper, random);
    case 'timed':
      return simulateRunsUntil({ jumpCount: Infinity, seconds: plan.targetSeconds }, jumper, random);
    case 'interval':
      return range(plan.sets).map((setIndex) => {
        const startSeconds = setIndex * (plan.jumpSec + plan.restSec);
        return simulateRun({ startSeconds, durationSeconds: plan.jumpSec, maxJumpCount: Infinity }, jumper, random);
      });
  }
}
