import * as z from 'zod/mini';

import type { PersonalRecord } from './records';
import { defaultToNull, formatVersionedJson, parseVersionedJson, timestampSchema, type ParseResult } from './schema';
import { WATCH_DEFAULT_NAMES, type StoredSettings } from './settings';

const watchContextSchema = z.object({ trialStartedAt: defaultToNull(timestampSchema) });

type SharedSettings = Pick<StoredSettings, 'installationId' | 'language' | 'dailyGoal' | 'trialStartedAt' | 'unlocked'>;

interface PhoneContext extends SharedSettings {
  records: readonly PersonalRecord[];
  defaults: Record<string, { value: boolean | number; updatedAt: string }>;
}

export function parseWatchContext(text: string): ParseResult<z.infer<typeof watchContextSchema>> {
  return parseVersionedJson(text, watchContextSchema);
}

export function buildPhoneContext(settings: StoredSettings, records: readonly PersonalRecord[]): PhoneContext {
  const defaults: PhoneContext['defaults'] = {};
  for (const name of WATCH_DEFAULT_NAMES) {
    const updatedAt = settings.defaultsUpdatedAt[name];
    if (updatedAt) defaults[name] = { value: settings[name], updatedAt };
  }
  const { installationId, language, dailyGoal, trialStartedAt, unlocked } = settings;
  return { installationId, language, dailyGoal, trialStartedAt, unlocked, records, defaults };
}

export function formatPhoneContext(context: PhoneContext, sentAt: string): string {
  return formatVersionedJson({ sentAt, ...context });
}

export function formatWatchMessage(type: 'acknowledgement' | 'deletion', sessionId: string): string {
  return formatVersionedJson({ type, sessionId });
}
