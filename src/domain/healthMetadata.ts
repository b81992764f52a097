import * as z from 'zod/mini';

import { parseValue, parseVersionedJson, SCHEMA_VERSION, type ParseResult } from './schema';
import {
  sessionDetailSchema,
  SPEED_BUCKET_SECONDS,
  watchSummarySchema,
  type Run,
  type Session,
  type SpeedPoint,
} from './session';
import { sessionFileSchema } from './sessionFile';
import { validateSession } from './sessionValidation';

const MAX_VALUE_LENGTH = 4000;
const SPEED_RADIX = 36;
const BUCKETS_PER_MINUTE = 60 / SPEED_BUCKET_SECONDS;
const SPEED_PATTERN = /^[0-9a-z]*$/;

const summaryMetadataSchema = z.pick(sessionFileSchema, { session: true, intervalPlan: true });

function encodeSummary({ summary, detail }: Session): string {
  // Parsing drops the fields that only the phone has.
  const session = watchSummarySchema.parse(summary);
  const fields = { schemaVersion: SCHEMA_VERSION, session, intervalPlan: detail.intervalPlan };
  return JSON.stringify(fields, (_key, value: unknown) => value ?? undefined);
}

function encodeRuns(runs: readonly Run[]): string {
  return runs.map((run) => `${run.startOffsetSec},${run.jumps},${run.seconds}`).join(';');
}

function encodeSpeed(speedPoints: readonly SpeedPoint[]): string {
  const jumpCounts = speedPoints.map(({ jpm }) => Math.min(Math.round(jpm / BUCKETS_PER_MINUTE), SPEED_RADIX - 1));
  return jumpCounts.map((jumpCount) => jumpCount.toString(SPEED_RADIX)).join('');
}

export function encodeHealthMetadata(session: Session): Record<string, string> {
  const metadata: Record<string, string> = { RopebeatSummary: encodeSummary(session) };
  const runs = encodeRuns(session.detail.runs);
  const speed = encodeSpeed(session.detail.speedPoints);
  if (runs.length <= MAX_VALUE_LENGTH) metadata.RopebeatRuns = runs;
  if (speed.length <= MAX_VALUE_LENGTH) metadata.RopebeatSpeed = speed;
  return metadata;
}

function decodeRuns(text: string): Run[] {
  if (text === '') return [];
  const rows = text.split(';').map((row, index) => {
    const [startOffsetSec, jumps, seconds] = row.split(',').map(Number);
    return { index, startOffsetSec, jumps, seconds };
  });
  const result = parseValue(rows, sessionDetailSchema.shape.runs);
  return result.status === 'valid' ? result.value : [];
}

function decodeSpeed(text: string): SpeedPoint[] {
  if (!SPEED_PATTERN.test(text)) return [];
  return text.split('').map((digit, index) => ({
    offsetSec: index * SPEED_BUCKET_SECONDS,
    jpm: Number.parseInt(digit, SPEED_RADIX) * BUCKETS_PER_MINUTE,
  }));
}

/**
 * Rebuilds a session from its workout; null for another app's workout.
 * Malformed runs or speed read like absent ones, because the summary alone is worth keeping.
 */
export function decodeHealthMetadata(
  metadata: Record<string, string>,
  healthWorkoutId: string,
): ParseResult<Session> | null {
  if (metadata.RopebeatSummary === undefined) return null;
  const result = parseVersionedJson(metadata.RopebeatSummary, summaryMetadataSchema);
  if (result.status !== 'valid') return result;
  return validateSession({
    summary: { ...result.value.session, healthWorkoutId, isSavedToHealth: true, isRebuiltFromHealth: true },
    detail: {
      intervalPlan: result.value.intervalPlan,
      runs: decodeRuns(metadata.RopebeatRuns ?? ''),
      speedPoints: decodeSpeed(metadata.RopebeatSpeed ?? ''),
      hrSamples: [],
    },
  });
}
