export const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ANNOUNCE_EVERY_RANGE = { minimum: 50, maximum: 500, step: 50 } as const;
export const DAILY_GOAL_RANGE = { minimum: 100, maximum: 10_000, step: 100 } as const;

/** What the user chooses. */
export interface Preferences {
  voice: boolean;
  haptics: boolean;
  autoPause: boolean;
  announceEvery: number;
  dailyGoal: number;
  /** Null follows the device. */
  language: Language | null;
  isTrialCardDismissed: boolean;
  isReloadCardDismissed: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  voice: true,
  haptics: true,
  autoPause: true,
  announceEvery: 100,
  dailyGoal: 500,
  language: null,
  isTrialCardDismissed: false,
  isReloadCardDismissed: false,
};

export interface Settings extends Preferences {
  trialStartedAt: string;
  unlocked: boolean;
}
