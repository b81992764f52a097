import * as z from 'zod/mini';

import { createResultParser } from './nativeResult';
import { BillingError } from '../services/errors';
import type { Billing } from '../services/services';

/** The interface of modules/billing. */
export interface BillingModule {
  getUnlockStatus: () => Promise<unknown>;
  purchaseUnlock: () => Promise<unknown>;
  restore: () => Promise<unknown>;
  getPrice: () => Promise<unknown>;
  addListener: (eventName: 'onUnlockStatusChange', listener: (event: unknown) => void) => { remove: () => void };
}

const unlockStatusSchema = z.enum(['unlocked', 'locked', 'revoked']);
const purchaseResultSchema = z.enum(['unlocked', 'pending', 'cancelled']);
const restoreResultSchema = z.union([unlockStatusSchema, z.literal('cancelled')]);
const statusEventSchema = z.object({ status: unlockStatusSchema });

const parseResult = createResultParser(
  (nativeCode, cause) =>
    new BillingError(nativeCode === 'ERR_BILLING_UNREACHABLE' ? 'unreachable' : 'failed', { cause }),
);

export function createBilling(nativeModule: BillingModule): Billing {
  return {
    getUnlockStatus: () => parseResult(nativeModule.getUnlockStatus(), unlockStatusSchema),
    purchaseUnlock: () => parseResult(nativeModule.purchaseUnlock(), purchaseResultSchema),
    restore: () => parseResult(nativeModule.restore(), restoreResultSchema),
    getPrice: () => parseResult(nativeModule.getPrice(), z.string()),
    subscribe: (listener) => {
      const subscription = nativeModule.addListener('onUnlockStatusChange', (event) =>
        listener(statusEventSchema.parse(event).status),
      );
      return () => subscription.remove();
    },
  };
}
