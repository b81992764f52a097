import { createFaultInjector, waitForTicks } from './faultInjector';
import { createSimulatedWatch } from './simulatedWatch';
import { StorageError } from '../../../src/services/errors';
import { createFakeKeyValueStore } from '../../fakes/keyValueStore';
import { buildSessionFile } from '../../support/buildSession';
import { createDataServices, flushPromises, ignoreProgress } from '../../support/testPhone';

function selectItem(items, index) {
  return items[index % items.length];
}

/**
 * A watch, a phone and Health, with a model of what the user expects of each session: `present`, `deleted`, or
 * `either` when a deletion or a restore that the user asked for was interrupted.
 */
export async function createSimulation() {
  const services = createDataServices();
  const { healthStore, documents } = services;
  const watch = createSimulatedWatch(services);
  const faults = createFaultInjector();
  const files = [];
  const expectationsById = new Map();
  const everDeletedIds = new Set();
  const deletedBeforeReinstallIds = new Set();
  const failedDeletionIds = new Set();
  const redundantlySavedIds = [];
  let isUserActionRunning = false;

  // The fake ignores a second save, as HealthKit should. Recording it shows that the phone does not rely on that.
  const { saveWorkout } = healthStore;
  healthStore.saveWorkout = (workout) => {
    const { sessionId } = workout;
    if (healthStore.listSessionIds().includes(sessionId) && !watch.lateSavedIds.has(sessionId)) {
      redundantlySavedIds.push(sessionId);
    }
    return saveWorkout(workout);
  };

  function restartApp() {
    faults.launchProcess(services);
  }

  function getModel() {
    if (!faults.getProcess().isAlive) restartApp();
    return faults.getProcess().model;
  }

  /** The user does one thing at a time, while background work and later commands overlap with it. */
  async function startUserAction(action) {
    if (isUserActionRunning) await flushPromises();
    isUserActionRunning = true;
    action(getModel())
      .catch((error) => {
        if (!(error instanceof StorageError)) throw error;
      })
      .finally(() => (isUserActionRunning = false));
  }

  async function deleteSession(model, index) {
    const summary = selectItem(model.history.getState().sessions?.newestFirst ?? [], index);
    if (!summary) return;
    everDeletedIds.add(summary.id);
    expectationsById.set(summary.id, 'either');
    const installedStore = services.keyValueStore;
    const isDeleted = await model.deleteSession(summary.id);
    if (!isDeleted) failedDeletionIds.add(summary.id);
    else if (installedStore === services.keyValueStore) expectationsById.set(summary.id, 'deleted');
  }

  async function restoreBackup(model, index, includeDeleted) {
    const text = selectItem(documents.sharedDocuments, index)?.text;
    if (!text) return;
    const installedStore = services.keyValueStore;
    const isRestored = (id) =>
      includeDeleted && expectationsById.get(id) === 'deleted' && text.includes(`"id":"${id}"`);
    const restoredIds = [...everDeletedIds].filter(isRestored);
    restoredIds.forEach((id) => expectationsById.set(id, 'either'));
    documents.setPickedText(text);
    const { backup } = await model.openBackup();
    await backup.restore({ includeDeleted, onProgress: ignoreProgress });
    if (installedStore !== services.keyValueStore) return;
    // The Retry of a failed deletion can still delete its session.
    restoredIds.filter((id) => !failedDeletionIds.has(id)).forEach((id) => expectationsById.set(id, 'present'));
  }

  const commands = {
    finishWorkout({ isSent, session }) {
      const file = buildSessionFile(session);
      files.push(file);
      expectationsById.set(file.session.id, 'present');
      watch.finishWorkout(file);
      if (isSent) watch.sendFile(file);
    },
    deliverAnyFile: ({ index }) => files.length > 0 && watch.sendFile(selectItem(files, index)),
    /** Health syncs a workout from the watch after the phone has deleted its session. */
    syncDeletedWorkout({ index }) {
      const file = selectItem(
        files.filter(({ session }) => expectationsById.get(session.id) === 'deleted'),
        index,
      );
      if (file) watch.saveLate(file);
    },
    resendFiles: watch.resendFiles,
    receiveUpdates: watch.receiveUpdates,
    retryHealthSaves: watch.retryHealthSaves,
    deleteSession: ({ index }) => startUserAction((model) => deleteSession(model, index)),
    exportBackup: () => startUserAction((model) => model.exportBackup(ignoreProgress)),
    restoreBackup: ({ index, includeDeleted }) =>
      startUserAction((model) => restoreBackup(model, index, includeDeleted)),
    reloadFromHealth: () => void getModel().reloadFromHealth(ignoreProgress),
    refresh: () => void getModel().refresh(),
    retryNotices() {
      const notices = getModel().notices.getState();
      notices.forEach((notice) => notice.retry?.());
    },
    restartApp,
    reinstallApp() {
      services.keyValueStore = createFakeKeyValueStore();
      for (const id of everDeletedIds) {
        expectationsById.set(id, 'either');
        deletedBeforeReinstallIds.add(id);
      }
      restartApp();
    },
    setWriteFault: ({ fault }) => faults.setWriteFault(fault),
    delayWrites: ({ tickCounts }) => faults.delayWrites(tickCounts),
    setHealthMode({ mode }) {
      healthStore.setMode(mode === 'slow' ? 'working' : mode);
      faults.setHealthStalled(mode === 'slow');
    },
    releaseHealthCalls: faults.releaseHealthCalls,
  };

  /** Waits `tickCount` microtasks after the command, so that the next one interrupts it, or until idle for null. */
  async function runCommand({ name, tickCount = null, ...parameters }) {
    await commands[name](parameters);
    await (tickCount === null ? flushPromises() : waitForTicks(tickCount));
  }

  await runCommand({ name: 'restartApp' });
  await runCommand({ name: 'receiveUpdates' });
  return {
    services,
    files,
    expectationsById,
    everDeletedIds,
    deletedBeforeReinstallIds,
    redundantlySavedIds,
    getModel,
    runCommand,
  };
}
