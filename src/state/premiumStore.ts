import { create } from 'zustand';
import type { Billing, BillingOutcome } from '../services/billing';
import { updateDeviceSettings, useDeviceStore } from './deviceStore';

/** Entitlement check results since launch. The cached entitlement is the device's `isPremium`. */
export const usePremiumStore = create(() => ({
  hasCheckedEntitlement: false,
  isPurchasePending: false,
}));

let latestCheckId = 0;

function cacheEntitlement(isPremium: boolean): void {
  if (useDeviceStore.getState().isPremium !== isPremium) updateDeviceSettings({ isPremium });
}

/** Asks the store for the entitlement. A store error keeps the cached one. */
export async function checkEntitlement(billing: Billing): Promise<void> {
  const checkId = ++latestCheckId;
  const entitlement = await billing.getEntitlement().catch(() => null);
  // Closing the purchase sheet triggers a foreground check, whose answer may predate the purchase.
  if (checkId !== latestCheckId) return;
  if (entitlement !== null) {
    cacheEntitlement(entitlement === 'premium');
    usePremiumStore.setState({ isPurchasePending: entitlement === 'pending' });
  }
  usePremiumStore.setState({ hasCheckedEntitlement: true });
}

function applyOutcome(billing: Billing, outcome: BillingOutcome): BillingOutcome {
  if (outcome === 'purchased' || outcome === 'restored') cacheEntitlement(true);
  // After a failure too: the connection may have dropped after the payment went through.
  if (outcome !== 'cancelled') void checkEntitlement(billing);
  return outcome;
}

export async function buyProduct(billing: Billing, productId: string): Promise<BillingOutcome> {
  return applyOutcome(billing, await billing.buy(productId));
}

export async function restorePurchases(billing: Billing): Promise<BillingOutcome> {
  return applyOutcome(billing, await billing.restore());
}

/** False until the first check settles: after a reinstall, a premium learner has no cache. */
export function useAdsAllowed(): boolean {
  const hasCheckedEntitlement = usePremiumStore(state => state.hasCheckedEntitlement);
  const isPremium = useDeviceStore(state => state.isPremium);
  return hasCheckedEntitlement && !isPremium;
}
