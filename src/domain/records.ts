export const RECORD_KINDS = ['mostJumps', 'longestRun', 'fastestAvgJpm', 'longestActive'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface PersonalRecord {
  kind: RecordKind;
  value: number;
  sessionId: string;
  achievedAt: string;
}

/** A record that a session set when it took place. */
export interface Badge {
  kind: RecordKind;
  value: number;
  /** Null for the first record of its kind. */
  previousValue: number | null;
}
