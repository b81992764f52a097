import { drainInbox } from './inboxImporter';
import type { LocalData } from './localData';
import type { Services, WatchStatus } from './services';
import { formatTimestamp } from '../domain/timestamp';
import { buildPhoneContext, formatPhoneContext, formatWatchMessage, parseWatchContext } from '../domain/watchMessages';
import { createSerialQueue } from '../utils/serialQueue';
import { createStore, type Store } from '../utils/store';

/** A failure raises a notice. */
export interface WatchSync {
  status: Store<WatchStatus | null>;
  /** Takes the watch's files and context, then sends the updates. Needs the history to be loaded. */
  syncWatch: () => Promise<void>;
  /** Sends the pending deletions, and the context if it has changed. */
  sendUpdates: () => Promise<void>;
  /** Makes the next update send the context even if unchanged, since the user may have switched watches. */
  invalidateContext: () => void;
}

export function createWatchSync({ watchInbox, clock }: Services, localData: LocalData): WatchSync {
  const { notices, settings, tombstones, history } = localData;
  const status = createStore<WatchStatus | null>(null);
  const enqueue = createSerialQueue();
  let sentContextJson: string | null = null;

  function canSend(): boolean {
    const currentStatus = status.getState();
    return currentStatus !== null && currentStatus.isPaired && currentStatus.isWatchAppInstalled;
  }

  function invalidateContext(): void {
    sentContextJson = null;
  }

  /** Steps run one at a time and fail independently, so that a failed send never holds back an import. */
  function defineStep(step: () => Promise<void>): () => Promise<void> {
    return async () => {
      await notices.runOperation(() => enqueue(step), { failureKind: 'watchSyncFailed', key: step });
    };
  }

  const readStatus = defineStep(async () => {
    const currentStatus = await watchInbox.getStatus();
    if (JSON.stringify(currentStatus) === JSON.stringify(status.getState())) return;
    invalidateContext();
    status.setState(currentStatus);
  });

  // Without an acknowledgement the watch resends the file, and the resent copy is acknowledged.
  const importFiles = defineStep(() =>
    drainInbox(watchInbox, localData, async (sessionId) => {
      if (canSend()) await watchInbox.sendMessage(formatWatchMessage('acknowledgement', sessionId));
    }),
  );

  const readWatchContext = defineStep(async () => {
    const text = await watchInbox.readWatchContext();
    if (text === null) return;
    const result = parseWatchContext(text);
    if (result.status === 'newerVersion') return notices.raiseNotice('newerFile', result.error);
    if (result.status !== 'valid') throw result.error;

    const { trialStartedAt } = result.value;
    const phoneSettings = await settings.loadSettings();
    if (trialStartedAt !== null && Date.parse(trialStartedAt) < Date.parse(phoneSettings.trialStartedAt)) {
      await settings.updateSettings({ trialStartedAt });
    }
  });

  async function sendContext(): Promise<void> {
    const currentSettings = settings.store.getState();
    const { overview } = history.store.getState();
    if (!currentSettings || !overview) return;
    const context = buildPhoneContext(currentSettings, overview.records);
    const contextJson = JSON.stringify(context);
    if (contextJson === sentContextJson) return;
    await watchInbox.sendContext(formatPhoneContext(context, formatTimestamp(clock.getNow())));
    sentContextJson = contextJson;
  }

  const sendUpdates = defineStep(async () => {
    if (!canSend()) return;
    await tombstones.processPending('pendingWatchDeletionIds', (sessionId) =>
      watchInbox.sendMessage(formatWatchMessage('deletion', sessionId)),
    );
    await sendContext();
  });

  async function syncWatch(): Promise<void> {
    await readStatus();
    await importFiles();
    await readWatchContext();
    await sendUpdates();
  }

  return { status, syncWatch, sendUpdates, invalidateContext };
}
