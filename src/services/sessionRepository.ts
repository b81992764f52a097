import type { JsonStorage } from './jsonStorage';
import { listStoredMonths, listStoredSessionIds, STORAGE_KEYS } from './storageKeys';
import { createSummaryRepository, type SummaryRepository } from './summaryRepository';
import type { TombstoneRepository } from './tombstoneRepository';
import { sessionSchema, type Session, type SessionDetail, type SessionSummary } from '../domain/session';
import { createSerialQueue } from '../utils/serialQueue';

type HealthState = Pick<SessionSummary, 'isSavedToHealth' | 'healthWorkoutId'>;

const EMPTY_DETAIL: SessionDetail = { intervalPlan: null, runs: [], speedPoints: [], hrSamples: [] };

/**
 * The stored sessions. Calls run one at a time, and reject with a `StorageError`.
 * A session is stored once its own value is written, and deleted once its tombstone is. The months follow.
 */
export interface SessionRepository extends Pick<SummaryRepository, 'getSummary' | 'listSummaries' | 'getRevision'> {
  /** Reads the summaries once. The synchronous getters are valid after it. */
  loadSessions: () => Promise<void>;
  /** Resolves with the number of sessions that were added or repaired. Deleted ones are skipped. */
  upsertSessions: (sessions: readonly Session[]) => Promise<number>;
  markSavedToHealth: (healthWorkoutIdsBySessionId: ReadonlyMap<string, string | null>) => Promise<void>;
  /** Writes the tombstone. `flushChanges` removes the stored values. */
  deleteSession: (sessionId: string) => Promise<void>;
  /** Adds tombstones for those of `sessionIds` that are not stored, so that it deletes nothing. */
  importTombstones: (sessionIds: readonly string[]) => Promise<void>;
  flushChanges: () => Promise<void>;
  /** Null when the session is unknown or its detail was quarantined. */
  readDetail: (sessionId: string) => Promise<SessionDetail | null>;
  /** Null when the session is unknown. Without its detail it counts as rebuilt, so that a full copy replaces it. */
  readSession: (sessionId: string) => Promise<Session | null>;
}

interface Dependencies {
  storage: JsonStorage;
  tombstones: TombstoneRepository;
  /** Runs before a value that may hold the only copy of a summary is quarantined. */
  onCorruptSummaries: () => Promise<void>;
  /** Runs before the detail of a listed session is quarantined. */
  onCorruptDetail: () => Promise<void>;
}

/** `isSavedToHealth` only goes from false to true. Returns `summary` itself when `other` adds nothing. */
function mergeHealthState(summary: SessionSummary, other: HealthState): SessionSummary {
  const isSavedToHealth = summary.isSavedToHealth || other.isSavedToHealth;
  const healthWorkoutId = summary.healthWorkoutId ?? other.healthWorkoutId;
  const isUnchanged = isSavedToHealth === summary.isSavedToHealth && healthWorkoutId === summary.healthWorkoutId;
  return isUnchanged ? summary : { ...summary, isSavedToHealth, healthWorkoutId };
}

export function createSessionRepository(dependencies: Dependencies): SessionRepository {
  const { storage, tombstones, onCorruptSummaries, onCorruptDetail } = dependencies;
  const summaries = createSummaryRepository(storage);
  const enqueue = createSerialQueue();
  let idsWithDetail = new Set<string>();
  let isLoaded = false;

  async function readStoredSession(sessionId: string, onCorrupt: () => Promise<void>): Promise<Session | null> {
    const session = await storage.readValue(STORAGE_KEYS.session(sessionId), sessionSchema, onCorrupt);
    if (!session) idsWithDetail.delete(sessionId);
    return session;
  }

  /** Finds the sessions that no month lists, after a crash before the month's write or its quarantine. */
  async function recoverUnlistedSessions(): Promise<void> {
    const unlistedIds = [...idsWithDetail].filter((id) => !summaries.getSummary(id) && !tombstones.isDeleted(id));
    for (const sessionId of unlistedIds) {
      const session = await readStoredSession(sessionId, onCorruptSummaries);
      if (session) summaries.setSummary(session.summary);
    }
  }

  async function loadOnce(): Promise<void> {
    if (isLoaded) return;
    await tombstones.loadTombstones();
    const keys = await storage.listKeys();
    idsWithDetail = new Set(listStoredSessionIds(keys));
    for (const month of listStoredMonths(keys)) await summaries.readMonth(month, onCorruptSummaries);
    tombstones.getIds('deletedIds').forEach(summaries.removeSummary);
    await recoverUnlistedSessions();
    isLoaded = true;
  }

  /** Nothing is written before everything has been read, or a month would be overwritten with a part of itself. */
  function runAfterLoad<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(() => loadOnce().then(task));
  }

  async function flushChanges(): Promise<void> {
    await summaries.writeChangedMonths();
    for (const sessionId of tombstones.getIds('deletedIds').filter((id) => idsWithDetail.has(id))) {
      await storage.removeValue(STORAGE_KEYS.session(sessionId));
      idsWithDetail.delete(sessionId);
    }
  }

  /** Resolves with whether the session, or its detail, was missing. */
  async function upsertSession({ summary, detail }: Session): Promise<boolean> {
    if (tombstones.isDeleted(summary.id)) return false;
    const stored = summaries.getSummary(summary.id);
    const isMissing = !stored || !idsWithDetail.has(summary.id);
    if (isMissing || (stored.isRebuiltFromHealth && !summary.isRebuiltFromHealth)) {
      const replacement = mergeHealthState(summary, stored ?? summary);
      await storage.writeValue(STORAGE_KEYS.session(summary.id), { summary: replacement, detail });
      idsWithDetail.add(summary.id);
      summaries.setSummary(replacement);
      return isMissing;
    }
    updateHealthState(stored, summary);
    return false;
  }

  function updateHealthState(stored: SessionSummary, healthState: HealthState): void {
    const merged = mergeHealthState(stored, healthState);
    if (merged !== stored) summaries.setSummary(merged);
  }

  async function readDetail(sessionId: string): Promise<SessionDetail | null> {
    if (!summaries.getSummary(sessionId)) return null;
    return (await readStoredSession(sessionId, onCorruptDetail))?.detail ?? null;
  }

  return {
    getSummary: summaries.getSummary,
    listSummaries: summaries.listSummaries,
    getRevision: summaries.getRevision,
    loadSessions: () => enqueue(loadOnce),
    upsertSessions: (sessions) =>
      runAfterLoad(async () => {
        let addedCount = 0;
        for (const session of sessions) {
          if (await upsertSession(session)) addedCount += 1;
        }
        await flushChanges();
        return addedCount;
      }),
    markSavedToHealth: (healthWorkoutIdsBySessionId) =>
      runAfterLoad(() => {
        healthWorkoutIdsBySessionId.forEach((healthWorkoutId, sessionId) => {
          const stored = summaries.getSummary(sessionId);
          if (stored) updateHealthState(stored, { isSavedToHealth: true, healthWorkoutId });
        });
        return flushChanges();
      }),
    deleteSession: (sessionId) =>
      runAfterLoad(async () => {
        if (!summaries.getSummary(sessionId)) return;
        await tombstones.markDeleted(sessionId);
        summaries.removeSummary(sessionId);
      }),
    importTombstones: (sessionIds) =>
      runAfterLoad(() => tombstones.importTombstones(sessionIds.filter((id) => !summaries.getSummary(id)))),
    flushChanges: () => runAfterLoad(flushChanges),
    readDetail: (sessionId) => runAfterLoad(() => readDetail(sessionId)),
    readSession: (sessionId) =>
      runAfterLoad(async () => {
        const summary = summaries.getSummary(sessionId);
        if (!summary) return null;
        const detail = await readDetail(sessionId);
        if (detail) return { summary, detail };
        return { summary: { ...summary, isRebuiltFromHealth: true }, detail: EMPTY_DETAIL };
      }),
  };
}
