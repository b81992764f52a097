import { millisecondsInDay } from 'date-fns/constants';

import { HealthError } from './errors';
import type { LocalData } from './localData';
import type { HealthStore, HealthWorkoutInput } from './services';
import { encodeHealthMetadata } from '../domain/healthMetadata';
import { sortByStart, type Session, type SessionSummary } from '../domain/session';
import { formatTimestamp } from '../domain/timestamp';

interface SaveCounts {
  savedToHealthCount: number;
  unsavedCount: number;
}

/** A live workout starts before its session, during the countdown. */
const LOOKUP_MARGIN_MS = millisecondsInDay;

function buildWorkoutInput(session: Session): HealthWorkoutInput {
  const { id, startedAt, endedAt, activeKcal, restingKcal, hasLiveHealthSamples } = session.summary;
  const workout = { sessionId: id, startedAt, endedAt, metadata: encodeHealthMetadata(session) };
  // Samples that the watch collected are in Health even without their workout, and copies would count twice.
  if (hasLiveHealthSamples) return { ...workout, activeKcal: null, restingKcal: null, hrSamples: [] };
  return { ...workout, activeKcal, restingKcal, hrSamples: session.detail.hrSamples };
}

function listUnsavedSessions({ sessions, tombstones }: LocalData): SessionSummary[] {
  const restoredIds = new Set(tombstones.getIds('restoredIds'));
  return sortByStart(
    sessions.listSummaries().filter(({ id, isSavedToHealth }) => !isSavedToHealth || restoredIds.has(id)),
  );
}

async function lookUpWorkoutIds(healthStore: HealthStore, oldest: SessionSummary): Promise<Map<string, string>> {
  const since = formatTimestamp(new Date(Date.parse(oldest.startedAt) - LOOKUP_MARGIN_MS));
  const workoutIdsBySessionId = new Map<string, string>();
  for (const { sessionId, healthWorkoutId } of await healthStore.readWorkouts(since)) {
    if (sessionId !== null) workoutIdsBySessionId.set(sessionId.toLowerCase(), healthWorkoutId);
  }
  return workoutIdsBySessionId;
}

/** Saves the sessions that Health lacks. A workout that Health refuses blocks no other, and counts as unsaved. */
export async function savePendingWorkouts(healthStore: HealthStore, localData: LocalData): Promise<SaveCounts> {
  const unsavedSessions = listUnsavedSessions(localData);
  const counts = { savedToHealthCount: 0, unsavedCount: 0 };
  if (!unsavedSessions[0]) return counts;
  const existingWorkoutIds = await lookUpWorkoutIds(healthStore, unsavedSessions[0]);
  await localData.sessions.markSavedToHealth(existingWorkoutIds);

  for (const { id } of unsavedSessions.filter((summary) => !existingWorkoutIds.has(summary.id))) {
    const session = await localData.sessions.readSession(id);
    if (!session) continue;
    try {
      const healthWorkoutId = await healthStore.saveWorkout(buildWorkoutInput(session));
      await localData.sessions.markSavedToHealth(new Map([[id, healthWorkoutId]]));
      counts.savedToHealthCount += 1;
    } catch (error) {
      if (!(error instanceof HealthError) || error.code !== 'unreachable') throw error;
      counts.unsavedCount += 1;
    }
  }
  return counts;
}
