import { createModeControl, SLOW_CALL_MS, waitForDelay, type ModeControl } from './fakeMode';
import { encodeHealthMetadata } from '../../src/domain/healthMetadata';
import { parseSessionFile } from '../../src/domain/sessionFile';
import { HealthError } from '../../src/services/errors';
import type { HealthStore, HealthWorkout } from '../../src/services/services';

export const HEALTH_STORE_MODES = ['working', 'slow', 'unreachable', 'denied', 'locked'] as const;
export type HealthStoreMode = (typeof HEALTH_STORE_MODES)[number];

/** In mode `locked` a save succeeds without an id, while reads and deletions reject. */
export interface FakeHealthStore extends HealthStore, ModeControl<HealthStoreMode> {
  /** Stores the file's workout as the watch would have, whatever the mode. */
  addSessionFile: (text: string) => void;
  /** Deletes a workout as the watch or the Health app would, whatever the mode. */
  removeWorkout: (sessionId: string) => void;
  /** The sync identifiers of the stored workouts, whatever the mode. */
  listSessionIds: () => string[];
}

export function createFakeHealthStore(): FakeHealthStore {
  const { getMode, setMode } = createModeControl<HealthStoreMode>('working');
  const entriesBySessionId = new Map<string, { startMs: number; workout: HealthWorkout }>();
  let saveCount = 0;

  /** Like HealthKit, ignores a workout whose sync identifier and version are already stored. */
  function addWorkout(sessionId: string, startedAt: string, metadata: Record<string, string>): string {
    saveCount += 1;
    const workout = { healthWorkoutId: `health-workout-${saveCount}`, sessionId, metadata };
    if (!entriesBySessionId.has(sessionId))
      entriesBySessionId.set(sessionId, { startMs: Date.parse(startedAt), workout });
    return workout.healthWorkoutId;
  }

  async function beginCall(failingModes: readonly HealthError['code'][]): Promise<void> {
    const failingMode = failingModes.find((mode) => mode === getMode());
    if (failingMode) throw new HealthError(failingMode);
    if (getMode() === 'slow') await waitForDelay(SLOW_CALL_MS);
  }

  return {
    getMode,
    setMode,
    addSessionFile: (text) => {
      const result = parseSessionFile(text);
      if (result.status !== 'valid') throw result.error;
      addWorkout(result.value.summary.id, result.value.summary.startedAt, encodeHealthMetadata(result.value));
    },
    removeWorkout: (sessionId) => void entriesBySessionId.delete(sessionId),
    listSessionIds: () => [...entriesBySessionId.keys()],
    requestPermissions: async () => {
      await beginCall(['unreachable']);
      return getMode() === 'denied' ? 'denied' : 'granted';
    },
    saveWorkout: async ({ sessionId, startedAt, metadata }) => {
      await beginCall(['unreachable', 'denied']);
      const healthWorkoutId = addWorkout(sessionId, startedAt, metadata);
      return getMode() === 'locked' ? null : healthWorkoutId;
    },
    deleteWorkout: async (sessionId) => {
      await beginCall(['unreachable', 'denied', 'locked']);
      return entriesBySessionId.delete(sessionId) ? 1 : 0;
    },
    readWorkouts: async (since) => {
      await beginCall(['unreachable', 'denied', 'locked']);
      const sinceMs = since === null ? -Infinity : Date.parse(since);
      return [...entriesBySessionId.values()].filter(({ startMs }) => startMs >= sinceMs).map(({ workout }) => workout);
    },
  };
}
