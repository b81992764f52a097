import * as z from 'zod/mini';

import { defaultToNull, idSchema, timestampSchema } from './schema';
import { getTimestampDate } from './timestamp';

export const SESSION_MODES = ['free', 'timed', 'target', 'interval'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const SPEED_BUCKET_SECONDS = 5;

const countSchema = z.int().check(z.gte(0));
const quantitySchema = z.number().check(z.gte(0));

const bestEffortSchema = z.object({ windowSeconds: countSchema, jumpCount: countSchema });
export type BestEffort = z.infer<typeof bestEffortSchema>;

/** The `session` object that the watch writes. */
export const watchSummarySchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  mode: z.enum(SESSION_MODES),
  targetSeconds: defaultToNull(countSchema),
  targetCount: defaultToNull(countSchema),
  jumps: countSchema,
  activeSeconds: countSchema,
  pausedSeconds: countSchema,
  avgJpm: quantitySchema,
  peakJpm: quantitySchema,
  longestRun: countSchema,
  activeKcal: defaultToNull(quantitySchema),
  restingKcal: defaultToNull(quantitySchema),
  avgHr: defaultToNull(countSchema),
  maxHr: defaultToNull(countSchema),
  status: z.enum(['completed', 'recovered']),
  healthWorkoutId: defaultToNull(z.string()),
  source: z.literal('watch'),
  totalRestSeconds: countSchema,
  doubleUnderCount: countSchema,
  isSavedToHealth: z.boolean(),
  hasLiveHealthSamples: z.boolean(),
  bestEfforts: z.array(bestEffortSchema),
});

export const sessionSummarySchema = z.extend(watchSummarySchema, { isRebuiltFromHealth: z.boolean() });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const intervalPlanSchema = z.object({
  jumpSec: countSchema,
  restSec: countSchema,
  sets: countSchema,
  setsDone: countSchema,
  jumpCountsBySet: z.array(countSchema),
});
export type IntervalPlan = z.infer<typeof intervalPlanSchema>;

const runSchema = z.object({
  index: countSchema,
  startOffsetSec: countSchema,
  jumps: countSchema,
  seconds: countSchema,
});
export type Run = z.infer<typeof runSchema>;

const speedPointSchema = z.object({ offsetSec: countSchema, jpm: quantitySchema });
export type SpeedPoint = z.infer<typeof speedPointSchema>;

const hrSampleSchema = z.object({ offsetSec: countSchema, bpm: countSchema });
export type HrSample = z.infer<typeof hrSampleSchema>;

export const sessionDetailSchema = z.object({
  intervalPlan: defaultToNull(intervalPlanSchema),
  runs: z.array(runSchema),
  speedPoints: z.array(speedPointSchema),
  hrSamples: z.array(hrSampleSchema),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

export const sessionSchema = z.object({ summary: sessionSummarySchema, detail: sessionDetailSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The date in the text of `startedAt`, so that travel never moves a session to another day. */
export function getSessionDate(session: Pick<SessionSummary, 'startedAt'>): string {
  return getTimestampDate(session.startedAt);
}

export function getSessionMonth(session: Pick<SessionSummary, 'startedAt'>): string {
  return session.startedAt.slice(0, 'yyyy-MM'.length);
}

/** Oldest first. The id breaks a tie, so that the order does not depend on the order of arrival. */
export function sortByStart(summaries: readonly SessionSummary[]): SessionSummary[] {
  return summaries
    .map((summary) => ({ summary, startMs: Date.parse(summary.startedAt) }))
    .sort((first, second) => first.startMs - second.startMs || (first.summary.id < second.summary.id ? -1 : 1))
    .map(({ summary }) => summary);
}
