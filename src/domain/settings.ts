import * as z from 'zod/mini';

import { defaultToNull, timestampSchema } from './schema';

export const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ANNOUNCE_EVERY_RANGE = { minimum: 50, maximum: 500, step: 50 } as const;
export const DAILY_GOAL_RANGE = { minimum: 100, maximum: 10_000, step: 100 } as const;

/** The preferences that the watch can change too. */
export const WATCH_DEFAULT_NAMES = ['voice', 'haptics', 'autoPause', 'announceEvery'] as const;
/** Dismissed cards are not restored, so that a new phone still shows the trial terms and offers the reload. */
const RESTORABLE_NAMES = [...WATCH_DEFAULT_NAMES, 'dailyGoal', 'language'] as const;

function createRangeSchema(range: { minimum: number; maximum: number; step: number }): z.ZodMiniType<number> {
  return z.int().check(z.gte(range.minimum), z.lte(range.maximum), z.multipleOf(range.step));
}

export const preferencesSchema = z.object({
  voice: z.boolean(),
  haptics: z.boolean(),
  autoPause: z.boolean(),
  announceEvery: createRangeSchema(ANNOUNCE_EVERY_RANGE),
  dailyGoal: createRangeSchema(DAILY_GOAL_RANGE),
  /** Null follows the device. */
  language: defaultToNull(z.enum(LANGUAGES)),
  isTrialCardDismissed: z.boolean(),
  isReloadCardDismissed: z.boolean(),
});

/** What the user chooses. */
export type Preferences = z.infer<typeof preferencesSchema>;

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

const settingsSchema = z.extend(preferencesSchema, { trialStartedAt: timestampSchema, unlocked: z.boolean() });
export type Settings = z.infer<typeof settingsSchema>;

export const storedSettingsSchema = z.extend(settingsSchema, {
  /** The watch resends its sessions when this changes. */
  installationId: z.string(),
  /** When the user last changed each watch default on the phone. */
  defaultsUpdatedAt: z.partialRecord(z.enum(WATCH_DEFAULT_NAMES), timestampSchema),
});
export type StoredSettings = z.infer<typeof storedSettingsSchema>;

export function applySettingsChanges(
  settings: StoredSettings,
  changes: Partial<StoredSettings>,
  changedAt: string,
): StoredSettings {
  const changed = { ...settings, ...changes, defaultsUpdatedAt: { ...settings.defaultsUpdatedAt } };
  for (const name of WATCH_DEFAULT_NAMES) {
    if (changed[name] !== settings[name]) changed.defaultsUpdatedAt[name] = changedAt;
  }
  return changed;
}

/** The values of `restored` for the preferences that are at their default in `current`. */
export function selectRestorablePreferences(current: Preferences, restored: Preferences): Partial<Preferences> {
  const unchangedNames = RESTORABLE_NAMES.filter((name) => current[name] === DEFAULT_PREFERENCES[name]);
  return Object.fromEntries(unchangedNames.map((name) => [name, restored[name]]));
}
