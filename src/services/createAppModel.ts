import type { AppModel } from './appModel';
import { openBackup } from './backupImporter';
import { StorageError } from './errors';
import { exportBackup, exportCsv } from './exporter';
import { createHealthSync } from './healthSync';
import { createLocalData } from './localData';
import { createPurchases } from './purchases';
import type { Services } from './services';
import { createWatchSync } from './watchSync';
import { coalesceCalls } from '../utils/serialQueue';
import type { Unsubscribe } from '../utils/store';

export function createAppModel(services: Services): AppModel {
  const localData = createLocalData(services);
  const { notices, settings, sessions, history } = localData;
  const watchSync = createWatchSync(services, localData);
  const healthSync = createHealthSync(services, localData);
  const purchases = createPurchases(services.billing, settings);

  /** Resolves with false when storage cannot be read, which `hasReadError` shows. The inbox then keeps its files. */
  const loadAndSync = coalesceCalls(async () => {
    try {
      await history.loadHistory();
    } catch (error) {
      if (error instanceof StorageError) return false;
      throw error;
    }
    await watchSync.syncWatch();
    return true;
  });

  async function refresh(): Promise<void> {
    watchSync.invalidateContext();
    if (!(await loadAndSync())) return;
    await settings.flushSettings();
    // Neither is awaited, because Health and the App Store can be slow.
    void healthSync.retryPendingWork();
    void purchases.checkUnlock();
  }

  function start(): Unsubscribe {
    const subscriptions = [
      services.watchInbox.subscribe(() => void loadAndSync()),
      services.billing.subscribe((status) => void purchases.applyUnlockStatus(status)),
      settings.store.subscribe(() => void watchSync.sendUpdates()),
      history.store.subscribe(() => void watchSync.sendUpdates()),
    ];
    void refresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async function deleteSession(sessionId: string): Promise<void> {
    const hasWorkout = sessions.getSummary(sessionId)?.isSavedToHealth ?? false;
    await history.applyChange(() => sessions.deleteSession(sessionId));
    void healthSync.deleteWorkouts({ hasWorkout });
  }

  return {
    history: history.store,
    settings: settings.store,
    watchStatus: watchSync.status,
    notices: notices.store,
    start,
    refresh,
    dismissNotice: notices.dismissNotice,
    updatePreferences: settings.updateSettings,
    readSessionDetail: sessions.readDetail,
    deleteSession: (sessionId) => notices.runOperation(() => deleteSession(sessionId), { key: sessionId }),
    reloadFromHealth: healthSync.reloadFromHealth,
    exportCsv: () => exportCsv(services, localData),
    exportBackup: (onProgress) => exportBackup(services, localData, onProgress),
    openBackup: () => openBackup(services.documents, localData, () => void healthSync.retryPendingWork()),
    getUnlockPrice: purchases.getUnlockPrice,
    purchaseUnlock: purchases.purchaseUnlock,
    restorePurchase: purchases.restorePurchase,
  };
}
