import * as z from 'zod/mini';

import { createResultParser } from './nativeResult';
import { HealthError, type HealthErrorCode } from '../services/errors';
import type { HealthStore, HealthWorkoutInput } from '../services/services';

interface NativeWorkoutInput extends Omit<HealthWorkoutInput, 'startedAt' | 'endedAt'> {
  startEpochSeconds: number;
  endEpochSeconds: number;
}

/** The interface of modules/health-store. */
export interface HealthStoreModule {
  requestPermissions: () => Promise<unknown>;
  saveWorkout: (workout: NativeWorkoutInput) => Promise<unknown>;
  deleteWorkout: (sessionId: string) => Promise<unknown>;
  readWorkouts: (sinceEpochSeconds: number | null) => Promise<unknown>;
}

const permissionSchema = z.enum(['granted', 'denied']);
const optionalIdSchema = z.nullable(z.string());
const workoutsSchema = z.array(
  z.object({
    healthWorkoutId: z.string(),
    sessionId: optionalIdSchema,
    metadata: z.record(z.string(), z.string()),
  }),
);

function mapErrorCode(nativeCode: string | undefined): HealthErrorCode {
  if (nativeCode === 'ERR_HEALTH_DENIED') return 'denied';
  if (nativeCode === 'ERR_HEALTH_LOCKED') return 'locked';
  return 'unreachable';
}

const parseResult = createResultParser((nativeCode, cause) => new HealthError(mapErrorCode(nativeCode), { cause }));

function parseEpochSeconds(timestamp: string): number {
  return Date.parse(timestamp) / 1000;
}

function encodeWorkout({ startedAt, endedAt, ...workout }: HealthWorkoutInput): NativeWorkoutInput {
  return { ...workout, startEpochSeconds: parseEpochSeconds(startedAt), endEpochSeconds: parseEpochSeconds(endedAt) };
}

export function createHealthStore(nativeModule: HealthStoreModule): HealthStore {
  return {
    requestPermissions: () => parseResult(nativeModule.requestPermissions(), permissionSchema),
    saveWorkout: (workout) => parseResult(nativeModule.saveWorkout(encodeWorkout(workout)), optionalIdSchema),
    deleteWorkout: (sessionId) => parseResult(nativeModule.deleteWorkout(sessionId), z.uint32()),
    readWorkouts: (since) =>
      parseResult(nativeModule.readWorkouts(since === null ? null : parseEpochSeconds(since)), workoutsSchema),
  };
}
