import type { ProgressListener } from './appModel';
import { processInBatches } from './batches';
import type { LocalData } from './localData';
import type { HealthStore, HealthWorkout } from './services';
import { decodeHealthMetadata } from '../domain/healthMetadata';
import type { Session } from '../domain/session';

interface ImportCounts {
  addedCount: number;
  unreadableCount: number;
}

/** Merges Health's workouts into the sessions, and schedules the deletion of those that have a tombstone. */
export async function importHealthWorkouts(
  healthStore: HealthStore,
  { sessions, tombstones }: LocalData,
  onProgress: ProgressListener,
): Promise<ImportCounts> {
  const workouts = await healthStore.readWorkouts(null);
  const counts = { addedCount: 0, unreadableCount: 0 };

  async function importBatch(batch: HealthWorkout[]): Promise<void> {
    const rebuiltSessions: Session[] = [];
    for (const { metadata, healthWorkoutId } of batch) {
      const result = decodeHealthMetadata(metadata, healthWorkoutId);
      if (result?.status === 'valid') rebuiltSessions.push(result.value);
      else if (result) counts.unreadableCount += 1;
    }
    counts.addedCount += await sessions.upsertSessions(rebuiltSessions);
  }

  const sessionIds = workouts.flatMap(({ sessionId }) => sessionId?.toLowerCase() ?? []);
  await tombstones.scheduleHealthDeletions(sessionIds);
  await processInBatches(workouts, importBatch, onProgress);
  return counts;
}
