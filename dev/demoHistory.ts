import { range } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { max as getLatestDate } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { buildDemoSessionFile } from './demoSession';
import type { DemoPlan } from './demoWorkout';
import { createRandom, type Random } from './random';

export interface DemoHistoryOptions {
  now: Date;
  dayCount: number;
  /** Spreads exactly this many sessions evenly. Without it the history has rest days and ends in a streak. */
  sessionCount?: number;
}

const SEED = 20_270_108;
const FINAL_STREAK_DAYS = 12;
const MAX_SESSION_MINUTES = 30;

function listSessionAgesInDays({ dayCount, sessionCount }: DemoHistoryOptions, random: Random): number[] {
  if (sessionCount !== undefined) {
    return range(sessionCount - 1, -1, -1).map((index) => Math.floor((index * dayCount) / sessionCount));
  }
  return range(dayCount - 1, -1, -1).flatMap((ageInDays) => {
    const activeProbability = 0.86 - (0.5 * ageInDays) / dayCount;
    const isActive =
      ageInDays < FINAL_STREAK_DAYS || (ageInDays > FINAL_STREAK_DAYS && random.getBoolean(activeProbability));
    if (!isActive) return [];
    return ageInDays > 0 && random.getBoolean(0.12) ? [ageInDays, ageInDays] : [ageInDays];
  });
}

/** `skill` runs from 0 in the first session to 1 in the last. */
function choosePlan(skill: number, random: Random): DemoPlan {
  const jumpCount = (320 + 780 * skill) * random.getNumber(0.55, 1.45) * (random.getBoolean(0.04) ? 2 : 1);
  if (random.getBoolean(0.35)) return { mode: 'free', jumpCount: Math.round(jumpCount) };
  if (random.getBoolean(0.3)) return { mode: 'target', targetCount: Math.ceil(jumpCount / 250) * 250 };
  if (random.getBoolean(0.45)) return { mode: 'timed', targetSeconds: Math.ceil(jumpCount / 130) * 60 };
  return { mode: 'interval', jumpSec: 60, restSec: 20, sets: Math.max(3, Math.round(jumpCount / 135)) };
}

/** Session files of a jumper who improves over `dayCount` days that end today, oldest first. */
export function buildDemoHistory(options: DemoHistoryOptions): string[] {
  const random = createRandom(SEED);
  const agesInDays = listSessionAgesInDays(options, random);

  return agesInDays.map((ageInDays, index) => {
    const skill = index / agesInDays.length;
    const dayStart = startOfDay(subDays(options.now, ageInDays));
    const latestStart = getLatestDate([dayStart, addMinutes(options.now, -MAX_SESSION_MINUTES)]);
    const isFirstOfTwo = agesInDays[index + 1] === ageInDays;
    const isEvening = agesInDays[index - 1] === ageInDays || (!isFirstOfTwo && random.getBoolean(0.3));
    const startMinute = Math.round((isEvening ? 17.5 : 6.5) * 60 + random.getNumber(0, 110));
    const hasDoubleUnders = skill > 0.6 && random.getBoolean(0.4);

    return buildDemoSessionFile({
      sequenceNumber: index,
      startedAt: clamp(addMinutes(dayStart, startMinute), { start: dayStart, end: latestStart }),
      plan: choosePlan(skill, random),
      jumper: { cadenceJpm: 114 + 32 * skill + random.getNumber(-7, 7), meanRunSeconds: 28 + 85 * skill },
      random,
      overrides: { doubleUnderCount: hasDoubleUnders ? Math.round(random.getNumber(4, 30 * skill)) : 0 },
    });
  });
}
