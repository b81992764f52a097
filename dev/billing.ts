import { BillingError } from '../src/services/errors';
import type { Billing, UnlockStatus } from '../src/services/services';
import { SLOW_CALL_MS, waitForDelay, type ModeControl } from '../test/fakes/fakeMode';

export const BILLING_MODES = [
  'locked',
  'unlocked',
  'slow',
  'pending',
  'cancelled',
  'failed',
  'unreachable',
  'revoked',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const FAKE_PRICE = '$4.99';

/** `locked`, `unlocked` and `revoked` set what the user owns. The other modes set how a call ends. */
export interface FakeBilling extends Billing, ModeControl<BillingMode> {}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(status: UnlockStatus) => void>();
  let currentMode: BillingMode = 'locked';
  let unlockStatus: UnlockStatus = 'locked';

  async function beginCall(): Promise<void> {
    if (currentMode === 'unreachable') throw new BillingError('unreachable');
    if (currentMode === 'slow') await waitForDelay(SLOW_CALL_MS);
  }

  async function beginTransaction(): Promise<void> {
    await beginCall();
    if (currentMode === 'failed') throw new BillingError('failed');
  }

  return {
    getMode: () => currentMode,
    setMode: (mode) => {
      currentMode = mode;
      if (mode === 'locked' || mode === 'unlocked' || mode === 'revoked') unlockStatus = mode;
      if (mode === 'unlocked' || mode === 'revoked') listeners.forEach((listener) => listener(mode));
    },
    getUnlockStatus: () => beginCall().then(() => unlockStatus),
    getPrice: () => beginCall().then(() => FAKE_PRICE),
    purchaseUnlock: async () => {
      await beginTransaction();
      if (currentMode === 'pending' || currentMode === 'cancelled') return currentMode;
      unlockStatus = 'unlocked';
      return unlockStatus;
    },
    restore: async () => {
      await beginTransaction();
      return currentMode === 'cancelled' ? currentMode : unlockStatus;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
