import * as z from 'zod/mini';

import { idSchema, timestampSchema } from './schema';
import type { SessionSummary } from './session';

export const RECORD_KINDS = ['mostJumps', 'longestRun', 'fastestAvgJpm', 'longestActive'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** The active time that a session needs for its pace to be a record. */
const MIN_PACE_RECORD_SECONDS = 30;

export const personalRecordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  value: z.number(),
  sessionId: idSchema,
  achievedAt: timestampSchema,
});
export type PersonalRecord = z.infer<typeof personalRecordSchema>;

/** A record that a session set when it took place. */
export interface Badge {
  kind: RecordKind;
  value: number;
  /** Null for the first record of its kind. */
  previousValue: number | null;
}

/** Null where the session does not qualify. */
const VALUE_GETTERS: Record<RecordKind, (summary: SessionSummary) => number | null> = {
  mostJumps: (summary) => summary.jumps,
  longestRun: (summary) => summary.longestRun,
  fastestAvgJpm: (summary) => (summary.activeSeconds >= MIN_PACE_RECORD_SECONDS ? summary.avgJpm : null),
  longestActive: (summary) => summary.activeSeconds,
};

interface RecordHistory {
  records: PersonalRecord[];
  badgesById: Map<string, Badge[]>;
}

/** Replays the sessions in start order, so that a late arrival or a deletion corrects the badges. */
export function computeRecords(oldestFirst: readonly SessionSummary[]): RecordHistory {
  const records: PersonalRecord[] = [];
  const badgesById = new Map<string, Badge[]>();
  for (const kind of RECORD_KINDS) {
    const getValue = VALUE_GETTERS[kind];
    let record: PersonalRecord | null = null;
    for (const summary of oldestFirst) {
      const value = getValue(summary);
      if (value === null || (record !== null && value <= record.value)) continue;
      const badge: Badge = { kind, value, previousValue: record?.value ?? null };
      badgesById.set(summary.id, [...(badgesById.get(summary.id) ?? []), badge]);
      record = { kind, value, sessionId: summary.id, achievedAt: summary.startedAt };
    }
    if (record) records.push(record);
  }
  return { records, badgesById };
}
