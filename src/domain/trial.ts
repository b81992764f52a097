import { millisecondsInDay } from 'date-fns/constants';

import type { Settings } from './settings';

export const TRIAL_DAYS = 7;

export interface Access {
  kind: 'trial' | 'expired' | 'unlocked';
  /** Rounded up; 0 outside the trial. */
  trialDaysLeft: number;
}

/** The trial is measured in elapsed time, so daylight saving and travel do not change it. */
export function getAccess(settings: Pick<Settings, 'trialStartedAt' | 'unlocked'>, now: Date): Access {
  if (settings.unlocked) return { kind: 'unlocked', trialDaysLeft: 0 };
  const elapsedDays = Math.max(0, now.getTime() - Date.parse(settings.trialStartedAt)) / millisecondsInDay;
  if (elapsedDays >= TRIAL_DAYS) return { kind: 'expired', trialDaysLeft: 0 };
  return { kind: 'trial', trialDaysLeft: Math.ceil(TRIAL_DAYS - elapsedDays) };
}
