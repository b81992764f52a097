import { useEffect, useState } from 'react';

import { useAppModel } from '../context/AppModelContext';
import type { PurchaseOutcome, RestorePurchaseOutcome } from '../services/appModel';

export type StoreOutcome = PurchaseOutcome | RestorePurchaseOutcome;
type StoreRequest = 'purchase' | 'restore';

interface Purchase {
  price: string | null;
  activeRequest: StoreRequest | null;
  outcome: StoreOutcome | null;
  sendRequest: (request: StoreRequest) => Promise<void>;
}

export function usePurchase(): Purchase {
  const appModel = useAppModel();
  const [price, setPrice] = useState<string | null>(null);
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  useEffect(() => {
    void appModel.getUnlockPrice().then((storePrice) => {
      setPrice(storePrice);
      if (storePrice === null) setOutcome('unreachable');
    });
  }, [appModel]);

  async function sendRequest(request: StoreRequest): Promise<void> {
    setActiveRequest(request);
    setOutcome(null);
    setOutcome(await (request === 'purchase' ? appModel.purchaseUnlock() : appModel.restorePurchase()));
    setActiveRequest(null);
  }

  return { price, activeRequest, outcome, sendRequest };
}
