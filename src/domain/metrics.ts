import type { SessionSummary } from './session';

export function getElapsedSeconds({ activeSeconds, pausedSeconds, totalRestSeconds }: SessionSummary): number {
  return activeSeconds + pausedSeconds + totalRestSeconds;
}

/** Jumps a minute; null without active time. */
export function computePace(jumpCount: number, activeSeconds: number): number | null {
  return activeSeconds > 0 ? (jumpCount / activeSeconds) * 60 : null;
}

/** 0.18 for a rise of 18 %; null when there is nothing to compare. */
export function computeRelativeChange(value: number | null, previousValue: number | null): number | null {
  if (value === null || previousValue === null || previousValue === 0) return null;
  return value / previousValue - 1;
}
