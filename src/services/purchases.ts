import type { AppModel } from './appModel';
import { BillingError, type BillingErrorCode } from './errors';
import type { Billing, UnlockStatus } from './services';
import type { SettingsRepository } from './settingsRepository';

export interface Purchases extends Pick<AppModel, 'getUnlockPrice' | 'purchaseUnlock' | 'restorePurchase'> {
  applyUnlockStatus: (status: UnlockStatus) => Promise<void>;
  /** Keeps the last known status when the store is unreachable. */
  checkUnlock: () => Promise<void>;
}

function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

export function createPurchases(billing: Billing, settings: SettingsRepository): Purchases {
  async function applyUnlockStatus(status: UnlockStatus): Promise<void> {
    if (status === 'locked') return;
    const unlocked = status === 'unlocked';
    if (settings.store.getState()?.unlocked !== unlocked) await settings.updateSettings({ unlocked });
  }

  return {
    applyUnlockStatus,
    checkUnlock: async () => {
      const status = await billing.getUnlockStatus().catch(getErrorCode);
      if (status !== 'unreachable' && status !== 'failed') await applyUnlockStatus(status);
    },
    getUnlockPrice: () => billing.getPrice().catch(() => null),
    purchaseUnlock: async () => {
      const outcome = await billing.purchaseUnlock().catch(getErrorCode);
      if (outcome === 'unlocked') await applyUnlockStatus(outcome);
      return outcome;
    },
    restorePurchase: async () => {
      const outcome = await billing.restore().catch(getErrorCode);
      if (outcome === 'cancelled' || outcome === 'unreachable' || outcome === 'failed') return outcome;
      await applyUnlockStatus(outcome);
      return outcome === 'unlocked' ? 'restored' : 'nothingToRestore';
    },
  };
}
