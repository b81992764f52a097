import { setImmediate } from 'node:timers';

import { buildSessionFile, createTestUuid } from './buildSession';
import { createFakeBilling } from '../../dev/billing';
import { createAppModel } from '../../src/services/createAppModel';
import { createFakeClock } from '../fakes/clock';
import { createFakeDocuments } from '../fakes/documents';
import { createFakeHealthStore } from '../fakes/healthStore';
import { createFakeKeyValueStore, createFaultyKeyValueStore } from '../fakes/keyValueStore';
import { createFakeWatchInbox } from '../fakes/watchInbox';

export const NOW = '2027-01-08T12:00:00Z';

/** Resolves when all work that waits for no timer has finished. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function ignoreProgress() {}

export function createDataServices() {
  return {
    clock: createFakeClock(NOW),
    createUuid: createTestUuid,
    keyValueStore: createFaultyKeyValueStore(createFakeKeyValueStore()),
    watchInbox: createFakeWatchInbox(),
    healthStore: createFakeHealthStore(),
    billing: createFakeBilling(),
    documents: createFakeDocuments(),
  };
}

/** The data layer on fake services, without screens. `launchApp` again restarts it on the same storage. */
export function createTestPhone(serviceOverrides = {}) {
  const services = { ...createDataServices(), ...serviceOverrides };
  let stopApp = () => {};

  const phone = {
    ...services,
    model: createAppModel(services),
    async launchApp() {
      stopApp();
      phone.model = createAppModel(services);
      stopApp = phone.model.start();
      await flushPromises();
    },
    async deliverFiles(...files) {
      files.forEach((file) => services.watchInbox.deliverFile(typeof file === 'string' ? file : JSON.stringify(file)));
      await flushPromises();
    },
    /** Finishes a workout as the watch does: saves it to Health if `isSavedToHealth`, and sends its file. */
    async recordSession(sessionOverrides = {}) {
      const file = buildSessionFile(sessionOverrides);
      if (file.session.isSavedToHealth) services.healthStore.addSessionFile(JSON.stringify(file));
      await phone.deliverFiles(file);
      return file;
    },
    async setWatchStatus(status) {
      services.watchInbox.setStatus(status);
      await flushPromises();
    },
    async deleteSession(sessionId) {
      const isDeleted = await phone.model.deleteSession(sessionId);
      await flushPromises();
      return isDeleted;
    },
    reloadFromHealth: () => phone.model.reloadFromHealth(ignoreProgress),
    async exportBackup() {
      await phone.model.exportBackup(ignoreProgress);
      return services.documents.sharedDocuments.at(-1).text;
    },
    openBackup(text) {
      services.documents.setPickedText(text);
      return phone.model.openBackup();
    },
    async restoreBackup(text, { includeDeleted = false, onProgress = ignoreProgress } = {}) {
      const { backup } = await phone.openBackup(text);
      const counts = await backup.restore({ includeDeleted, onProgress });
      await flushPromises();
      return counts;
    },
    async retryNotice(kind) {
      phone.getNotice(kind).retry();
      await flushPromises();
    },
    getHistory: () => phone.model.history.getState(),
    getSettings: () => phone.model.settings.getState(),
    getSummary: (sessionId) => phone.getHistory().sessions.byId.get(sessionId),
    getNotice: (kind) => phone.model.notices.getState().find((notice) => notice.kind === kind),
    getSentContext: () => JSON.parse(services.watchInbox.sentContexts.at(-1)),
    listSessionIds: () => phone.getHistory().sessions.newestFirst.map(({ id }) => id),
    listNoticeKinds: () => phone.model.notices.getState().map(({ kind }) => kind),
    listSentMessages: () => services.watchInbox.sentMessages.map((json) => JSON.parse(json)),
  };
  return phone;
}

export async function launchTestPhone(serviceOverrides = {}) {
  const phone = createTestPhone(serviceOverrides);
  await phone.launchApp();
  return phone;
}

export async function launchWithSession(sessionOverrides = {}) {
  const phone = await launchTestPhone();
  const file = await phone.recordSession(sessionOverrides);
  return { phone, file, sessionId: file.session.id };
}
