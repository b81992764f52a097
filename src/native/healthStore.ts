import * as z from 'zod/mini';

import { createResultParser } from './nativeResult';
import { HealthError, type HealthErrorCode } from '../services/errors';
import type { HealthStore, HealthWorkoutInput } from '../services/services';

interface NativeWorkoutInput extends Omit<HealthWorkoutInput, 'startedAt' | 'endedAt'> {
  startEpochMs: number;
  endEpochMs: number;
}

/** The interface of modules/health-store. */
export interface HealthStoreModule {
  requestPermissions: () => Promise<unknown>;
  saveWorkout: (workout: NativeWorkoutInput) => Promise<unknown>;
  deleteWorkout: (sessionId: string) => Promise<unknown>;
  readWorkouts: (sinceEpochMs: number | null) => Promise<unknown>;
}

const permissionSchema = z.enum(['granted', 'denied']);
/** Swift's `nil` arrives as null or as an absent value, depending on its container. */
const optionalStringSchema = z._default(z.nullable(z.string()), null);
const workoutsSchema = z.array(
  z.object({
    healthWorkoutId: z.string(),
    sessionId: optionalStringSchema,
    metadata: z.record(z.string(), z.string()),
  }),
);

function mapErrorCode(nativeCode: string | undefined): HealthErrorCode {
  if (nativeCode === 'ERR_HEALTH_DENIED') return 'denied';
  if (nativeCode === 'ERR_HEALTH_LOCKED') return 'locked';
  return 'unreachable';
}

const parseResult = createResultParser((nativeCode, cause) => new HealthError(mapErrorCode(nativeCode), { cause }));

function encodeWorkout({ startedAt, endedAt, ...workout }: HealthWorkoutInput): NativeWorkoutInput {
  return { ...workout, startEpochMs: Date.parse(startedAt), endEpochMs: Date.parse(endedAt) };
}

export function createHealthStore(nativeModule: HealthStoreModule): HealthStore {
  return {
    requestPermissions: () => parseResult(nativeModule.requestPermissions(), permissionSchema),
    saveWorkout: (workout) => parseResult(nativeModule.saveWorkout(encodeWorkout(workout)), optionalStringSchema),
    deleteWorkout: (sessionId) => parseResult(nativeModule.deleteWorkout(sessionId), z.uint32()),
    readWorkouts: (since) =>
      parseResult(nativeModule.readWorkouts(since === null ? null : Date.parse(since)), workoutsSchema),
  };
}
