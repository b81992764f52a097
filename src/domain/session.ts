export const SESSION_MODES = ['free', 'timed', 'target', 'interval'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const SPEED_BUCKET_SECONDS = 5;

export interface BestEffort {
  windowSeconds: number;
  jumpCount: number;
}

export interface SessionSummary {
  id: string;
  startedAt: string;
  endedAt: string;
  mode: SessionMode;
  targetSeconds: number | null;
  targetCount: number | null;
  jumps: number;
  activeSeconds: number;
  pausedSeconds: number;
  totalRestSeconds: number;
  avgJpm: number;
  peakJpm: number;
  longestRun: number;
  doubleUnderCount: number;
  activeKcal: number | null;
  restingKcal: number | null;
  avgHr: number | null;
  maxHr: number | null;
  status: 'completed' | 'recovered';
  healthWorkoutId: string | null;
  source: 'watch';
  isSavedToHealth: boolean;
  hasLiveHealthSamples: boolean;
  bestEfforts: BestEffort[];
  isRebuiltFromHealth: boolean;
}

export interface IntervalPlan {
  jumpSec: number;
  restSec: number;
  sets: number;
  setsDone: number;
  jumpCountsBySet: number[];
}

export interface Run {
  index: number;
  startOffsetSec: number;
  jumps: number;
  seconds: number;
}

export interface SpeedPoint {
  offsetSec: number;
  jpm: number;
}

export interface HrSample {
  offsetSec: number;
  bpm: number;
}

export interface SessionDetail {
  intervalPlan: IntervalPlan | null;
  runs: Run[];
  speedPoints: SpeedPoint[];
  hrSamples: HrSample[];
}

/** The date in the text of `startedAt`, so that travel never moves a session to another day. */
export function getSessionDate(session: Pick<SessionSummary, 'startedAt'>): string {
  return session.startedAt.slice(0, 'yyyy-MM-dd'.length);
}
