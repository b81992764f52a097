import type { HistoryState } from './appModel';
import type { JsonStorage } from './jsonStorage';
import type { Notices } from './notices';
import type { Recovery } from './recovery';
import type { SessionRepository } from './sessionRepository';
import type { SettingsRepository } from './settingsRepository';
import { STORAGE_KEYS } from './storageKeys';
import { computeHistory, historyOverviewSchema, type HistoryOverview } from '../domain/history';
import { createSerialQueue } from '../utils/serialQueue';
import { createStore, type Store } from '../utils/store';

export interface HistoryPublisher {
  store: Store<HistoryState>;
  /** Reads the settings and the history once. On a failure it sets `hasReadError` and rejects. */
  loadHistory: () => Promise<void>;
  /** Runs `change`, then recomputes and publishes the history once, even when `change` fails partway. */
  applyChange: <Result>(change: () => Promise<Result>) => Promise<Result>;
}

interface Dependencies {
  storage: JsonStorage;
  notices: Notices;
  settings: SettingsRepository;
  sessions: SessionRepository;
  recovery: Recovery;
}

function countSessions(overview: HistoryOverview): number {
  return overview.dailyStats.reduce((sessionCount, stat) => sessionCount + stat.sessions, 0);
}

export function createHistoryPublisher(dependencies: Dependencies): HistoryPublisher {
  const { storage, notices, settings, sessions, recovery } = dependencies;
  const store = createStore<HistoryState>({
    overview: null,
    sessions: null,
    hasReadError: false,
    hasQuarantinedSessions: false,
  });
  const enqueueLoad = createSerialQueue();
  const enqueueWrite = createSerialQueue();
  let storedOverview: HistoryOverview | null = null;
  let publishedRevision: number | null = null;

  function updateState(changes: Partial<HistoryState>): void {
    store.setState({ ...store.getState(), ...changes });
  }

  function writeDerivedValues(): Promise<void> {
    return enqueueWrite(async () => {
      await sessions.flushChanges();
      const { overview } = store.getState();
      if (!overview || overview === storedOverview) return;
      await storage.writeValue(STORAGE_KEYS.overview, overview);
      storedOverview = overview;
    });
  }

  async function readSessions(): Promise<void> {
    await recovery.loadRecovery();
    const wasComplete = !recovery.isHistoryIncomplete();
    await sessions.loadSessions();
    // A month that was quarantined just now lost nothing if as many sessions remain as the overview counted.
    const expectedCount = storedOverview ? countSessions(storedOverview) : 0;
    if (wasComplete && expectedCount > 0 && sessions.listSummaries().length >= expectedCount) {
      await notices.runOperation(recovery.markHistoryComplete);
    }
  }

  async function readHistory(): Promise<void> {
    await settings.loadSettings();
    storedOverview = await storage.readValue(STORAGE_KEYS.overview, historyOverviewSchema);
    if (storedOverview) updateState({ overview: storedOverview });

    await readSessions();
    const history = computeHistory(sessions.listSummaries());
    // Keeping an equal overview spares the Dashboard a second render, and storage a write at every launch.
    const isOverviewCurrent = JSON.stringify(history.overview) === JSON.stringify(storedOverview);
    publishedRevision = sessions.getRevision();
    store.setState({
      overview: isOverviewCurrent ? storedOverview : history.overview,
      sessions: history.sessions,
      hasReadError: false,
      hasQuarantinedSessions: recovery.isHistoryIncomplete(),
    });
  }

  function loadHistory(): Promise<void> {
    return enqueueLoad(async () => {
      if (publishedRevision !== null) return;
      try {
        await readHistory();
      } catch (error) {
        updateState({ hasReadError: true });
        throw error;
      }
      await notices.runOperation(writeDerivedValues);
    });
  }

  function publishChanges(): void {
    const hasQuarantinedSessions = recovery.isHistoryIncomplete();
    if (publishedRevision !== sessions.getRevision()) {
      publishedRevision = sessions.getRevision();
      updateState({ ...computeHistory(sessions.listSummaries()), hasQuarantinedSessions });
    } else if (hasQuarantinedSessions !== store.getState().hasQuarantinedSessions) {
      updateState({ hasQuarantinedSessions });
    }
  }

  return {
    store,
    loadHistory,
    applyChange: async (change) => {
      await loadHistory();
      try {
        return await change();
      } finally {
        publishChanges();
        await notices.runOperation(writeDerivedValues);
      }
    },
  };
}
