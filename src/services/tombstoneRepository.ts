import * as z from 'zod/mini';

import type { JsonStorage } from './jsonStorage';
import { STORAGE_KEYS } from './storageKeys';
import { idSchema } from '../domain/schema';
import { createSerialQueue } from '../utils/serialQueue';

const tombstonesSchema = z.object({
  deletedIds: z.array(idSchema),
  pendingHealthDeletionIds: z.array(idSchema),
  pendingWatchDeletionIds: z.array(idSchema),
  /**
   * Restored after a deletion. The watch can act on its queued deletion at any later time, so the Health workout of
   * these sessions is looked up whatever `isSavedToHealth` says.
   */
  restoredIds: z.array(idSchema),
});
type Tombstones = z.infer<typeof tombstonesSchema>;
type PendingList = 'pendingHealthDeletionIds' | 'pendingWatchDeletionIds';

interface ListChanges {
  addTo?: (keyof Tombstones)[];
  removeFrom?: (keyof Tombstones)[];
}

const DELETION_LISTS: (keyof Tombstones)[] = ['deletedIds', 'pendingHealthDeletionIds', 'pendingWatchDeletionIds'];

/** The deleted session ids and the work that they still need. One value holds both, so they change atomically. */
export interface TombstoneRepository {
  loadTombstones: () => Promise<void>;
  isDeleted: (sessionId: string) => boolean;
  getIds: (list: keyof Tombstones) => readonly string[];
  /** Also schedules the deletion in Health and on the watch. */
  markDeleted: (sessionId: string) => Promise<void>;
  /** Adds tombstones from a backup, whose deletions another installation has carried out. */
  importTombstones: (sessionIds: readonly string[]) => Promise<void>;
  removeTombstones: (sessionIds: readonly string[]) => Promise<void>;
  /** Schedules the deletion in Health again for those of `sessionIds` that have a tombstone. */
  scheduleHealthDeletions: (sessionIds: readonly string[]) => Promise<void>;
  /** Calls `deleteCopy` for each id of `list` in turn, and removes the id once its call has resolved. */
  processPending: (list: PendingList, deleteCopy: (sessionId: string) => Promise<unknown>) => Promise<void>;
}

function addIds(ids: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...ids, ...addedIds])];
}

function removeIds(ids: readonly string[], removedIds: readonly string[]): string[] {
  const removed = new Set(removedIds);
  return ids.filter((id) => !removed.has(id));
}

export function createTombstoneRepository(storage: JsonStorage): TombstoneRepository {
  const enqueue = createSerialQueue();
  let deletedIds = new Set<string>();
  let tombstones: Tombstones = {
    deletedIds: [],
    pendingHealthDeletionIds: [],
    pendingWatchDeletionIds: [],
    restoredIds: [],
  };

  function setTombstones(value: Tombstones): void {
    tombstones = value;
    deletedIds = new Set(value.deletedIds);
  }

  function isDeleted(sessionId: string): boolean {
    return deletedIds.has(sessionId);
  }

  async function updateLists(ids: readonly string[], { addTo = [], removeFrom = [] }: ListChanges): Promise<void> {
    const updated = { ...tombstones };
    for (const list of addTo) updated[list] = addIds(updated[list], ids);
    for (const list of removeFrom) updated[list] = removeIds(updated[list], ids);
    if ([...addTo, ...removeFrom].every((list) => updated[list].length === tombstones[list].length)) return;
    await storage.writeValue(STORAGE_KEYS.tombstones, updated);
    setTombstones(updated);
  }

  return {
    loadTombstones: () =>
      enqueue(async () => {
        setTombstones((await storage.readValue(STORAGE_KEYS.tombstones, tombstonesSchema)) ?? tombstones);
      }),
    isDeleted,
    getIds: (list) => tombstones[list],
    markDeleted: (id) => enqueue(() => updateLists([id], { addTo: DELETION_LISTS, removeFrom: ['restoredIds'] })),
    importTombstones: (ids) => enqueue(() => updateLists(ids, { addTo: ['deletedIds'] })),
    removeTombstones: (ids) =>
      enqueue(() => updateLists(ids.filter(isDeleted), { addTo: ['restoredIds'], removeFrom: DELETION_LISTS })),
    scheduleHealthDeletions: (ids) =>
      enqueue(() => updateLists(ids.filter(isDeleted), { addTo: ['pendingHealthDeletionIds'] })),
    processPending: async (list, deleteCopy) => {
      for (const id of tombstones[list]) {
        // A restore can remove this tombstone during an earlier call.
        if (!isDeleted(id)) continue;
        await deleteCopy(id);
        await enqueue(() => updateLists([id], { removeFrom: [list] }));
      }
    },
  };
}
