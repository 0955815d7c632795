import { useState } from 'react';
import type { BillingOutcome } from '../../services/billing';
import { useDevice } from '../../services/device';
import { buyProduct, restorePurchases } from '../../state/premiumStore';

type RequestType = 'buy' | 'restore';

/** Starts a purchase or a restore, and holds the one in progress and the last outcome. */
export function useBillingRequest() {
  const { billing } = useDevice();
  const [activeRequest, setActiveRequest] = useState<RequestType | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function trackRequest(type: RequestType, request: Promise<BillingOutcome>) {
    setOutcome(null);
    setActiveRequest(type);
    setOutcome(await request);
    setActiveRequest(null);
  }

  return {
    activeRequest,
    outcome,
    clearOutcome: () => setOutcome(null),
    startPurchase: (productId: string) => void trackRequest('buy', buyProduct(billing, productId)),
    startRestore: () => void trackRequest('restore', restorePurchases(billing)),
  };
}
