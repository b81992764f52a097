import type { SessionSummary } from './session';

export const STREAK_MILESTONES_DAYS = [3, 7, 30, 100, 365] as const;
export const LIFETIME_MILESTONES_JUMPS = [1_000, 10_000, 100_000, 500_000, 1_000_000] as const;
export const EFFORT_WINDOWS_SECONDS = [30, 60, 180] as const;

export interface BestEffortRecord {
  jumpCount: number;
  session: SessionSummary;
}

/** Null once every milestone is reached. */
export function findNextMilestone(milestones: readonly number[], bestValue: number): number | null {
  return milestones.find((milestone) => milestone > bestValue) ?? null;
}

/** A tie goes to the earlier session, as for every record. */
export function findBestEffort(newestFirst: readonly SessionSummary[], windowSeconds: number): BestEffortRecord | null {
  let bestRecord: BestEffortRecord | null = null;
  for (const session of newestFirst) {
    for (const effort of session.bestEfforts) {
      if (effort.windowSeconds === windowSeconds && effort.jumpCount >= (bestRecord?.jumpCount ?? 1)) {
        bestRecord = { jumpCount: effort.jumpCount, session };
      }
    }
  }
  return bestRecord;
}
