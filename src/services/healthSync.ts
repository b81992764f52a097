import type { AppModel, ProgressListener, ReloadResult } from './appModel';
import { HealthError, StorageError } from './errors';
import { importHealthWorkouts } from './healthImporter';
import { savePendingWorkouts } from './healthWriter';
import type { LocalData } from './localData';
import type { Services } from './services';
import { createSerialQueue } from '../utils/serialQueue';

/** Health work has its own queue, so that a slow store delays no storage call and a deletion follows its save. */
export interface HealthSync extends Pick<AppModel, 'reloadFromHealth'> {
  /** Retries the pending deletions and saves without asking for access. */
  retryPendingWork: () => Promise<void>;
  /** Asks for access and deletes the pending workouts. A denial is reported only if `hasWorkout`. */
  deleteWorkouts: (options: { hasWorkout: boolean }) => Promise<void>;
}

function isDenial(error: unknown): boolean {
  return error instanceof HealthError && error.code === 'denied';
}

export function createHealthSync({ healthStore }: Services, localData: LocalData): HealthSync {
  const { notices, settings, recovery, tombstones, history } = localData;
  const enqueue = createSerialQueue();

  async function completeDeletions(): Promise<void> {
    // A delete count of 0 also ends the retries, since a reload deletes a workout that reaches the phone later.
    await tombstones.processPending('pendingHealthDeletionIds', (sessionId) => healthStore.deleteWorkout(sessionId));
    notices.dismissNotice('healthDeletionPending');
  }

  async function runDeletions(options: { requestsAccess: boolean; reportsDenial: boolean }): Promise<void> {
    async function attemptDeletions(): Promise<void> {
      try {
        if (options.requestsAccess) await healthStore.requestPermissions();
        await completeDeletions();
      } catch (error) {
        // A denial is the user's choice, so it is not repeated at every launch. The deletion stays pending.
        if (options.reportsDenial || !isDenial(error)) throw error;
      }
    }
    await notices.runOperation(() => enqueue(attemptDeletions), { failureKind: 'healthDeletionPending' });
  }

  async function runSaves(): Promise<void> {
    try {
      await enqueue(() => history.applyChange(() => savePendingWorkouts(healthStore, localData)));
    } catch (error) {
      // A Health failure shows as the session's `isSavedToHealth`, and a reload reports its cause.
      if (!(error instanceof HealthError)) throw error;
    }
  }

  async function runReload(onProgress: ProgressListener): Promise<ReloadResult> {
    const canWrite = (await healthStore.requestPermissions()) === 'granted';
    // Read access is granted separately and is never reported, so the read is tried either way.
    const counts = await history.applyChange(async () => {
      const importCounts = await importHealthWorkouts(healthStore, localData, onProgress);
      if (!canWrite && importCounts.addedCount === 0) throw new HealthError('denied');
      await recovery.markHistoryComplete();
      return importCounts;
    });
    if (!canWrite) return { status: 'completed', ...counts, savedToHealthCount: 0, unsavedCount: 0 };

    await completeDeletions();
    const saveCounts = await history.applyChange(() => savePendingWorkouts(healthStore, localData));
    return { status: 'completed', ...counts, ...saveCounts };
  }

  return {
    retryPendingWork: async () => {
      await runDeletions({ requestsAccess: false, reportsDenial: false });
      await notices.runOperation(runSaves);
    },
    deleteWorkouts: ({ hasWorkout }) => runDeletions({ requestsAccess: true, reportsDenial: hasWorkout }),
    reloadFromHealth: async (onProgress) => {
      try {
        const result = await enqueue(() => runReload(onProgress));
        await settings.updateSettings({ isReloadCardDismissed: true });
        return result;
      } catch (error) {
        if (error instanceof StorageError) return { status: 'writeFailed', cause: error };
        return { status: error instanceof HealthError ? error.code : 'unreachable', cause: error };
      }
    },
  };
}
