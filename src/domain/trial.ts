import { millisecondsInDay } from 'date-fns/constants';

import type { Settings } from './settings';

export const TRIAL_DAYS = 7;

export type Access = { kind: 'unlocked' } | { kind: 'trial'; daysLeft: number; endsAt: Date } | { kind: 'expired' };

/** The trial is measured in elapsed time, so daylight saving and travel do not change it. `daysLeft` rounds up. */
export function getAccess(settings: Pick<Settings, 'trialStartedAt' | 'unlocked'>, now: Date): Access {
  if (settings.unlocked) return { kind: 'unlocked' };
  const endsAt = new Date(Date.parse(settings.trialStartedAt) + TRIAL_DAYS * millisecondsInDay);
  const remainingMs = endsAt.getTime() - now.getTime();
  if (remainingMs <= 0) return { kind: 'expired' };
  return { kind: 'trial', daysLeft: Math.min(TRIAL_DAYS, Math.ceil(remainingMs / millisecondsInDay)), endsAt };
}
