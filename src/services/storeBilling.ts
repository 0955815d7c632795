import * as v from 'valibot';
import type { NativePurchase, Spec as NativeBilling } from '../specs/NativeBilling';
import { PREMIUM_PRODUCT_ID, type Billing, type BillingOutcome, type Entitlement } from './billing';

type OutcomeByEntitlement = Record<Entitlement, BillingOutcome>;

const PURCHASE_OUTCOMES: OutcomeByEntitlement = {
  premium: 'purchased',
  pending: 'pending',
  free: 'failed',
};
const ALREADY_OWNED_OUTCOMES: OutcomeByEntitlement = {
  premium: 'restored',
  pending: 'pending',
  free: 'failed',
};
const RESTORE_OUTCOMES: OutcomeByEntitlement = {
  premium: 'restored',
  pending: 'pending',
  free: 'nothingToRestore',
};

const nativeErrorSchema = v.object({ code: v.string() });

function getErrorCode(error: unknown): string {
  return v.is(nativeErrorSchema, error) ? error.code : 'failed';
}

function getErrorOutcome(error: unknown): BillingOutcome {
  const code = getErrorCode(error);
  return code === 'cancelled' || code === 'unavailable' ? code : 'failed';
}

function deriveEntitlement(purchases: NativePurchase[]): Entitlement {
  const states = new Set(purchases.map(purchase => purchase.state));
  if (states.has('purchased')) return 'premium';
  // A failed signature check proves neither ownership nor its absence.
  if (states.has('unverified')) throw new Error('The store could not verify the transaction.');
  return states.has('pending') ? 'pending' : 'free';
}

function needsFinishing({ state, isFinished }: NativePurchase): boolean {
  return !isFinished && (state === 'purchased' || state === 'revoked');
}

/** Makes every billing decision, over the thin StoreKit or Play module `nativeBilling`. */
export function createStoreBilling(nativeBilling: NativeBilling): Billing {
  function processPurchases(allPurchases: NativePurchase[]): Entitlement {
    const purchases = allPurchases.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    // Play refunds a purchase that is unacknowledged after three days. A failed call leaves the
    // purchase unfinished, so the next check retries it; the entitlement does not wait for it.
    void Promise.allSettled(
      purchases.filter(needsFinishing).map(({ token }) => nativeBilling.finishPurchase(token)),
    );
    return deriveEntitlement(purchases);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return processPurchases(await nativeBilling.getPurchases());
  }

  async function buyProduct(productId: string): Promise<BillingOutcome> {
    try {
      const entitlement = processPurchases(await nativeBilling.purchaseProduct(productId));
      return PURCHASE_OUTCOMES[entitlement];
    } catch (error) {
      if (getErrorCode(error) !== 'already_owned') throw error;
      return ALREADY_OWNED_OUTCOMES[await getEntitlement()];
    }
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    await nativeBilling.syncPurchases();
    return RESTORE_OUTCOMES[await getEntitlement()];
  }

  return {
    getProducts: () => nativeBilling.getProducts([PREMIUM_PRODUCT_ID]),
    buy: productId => buyProduct(productId).catch(getErrorOutcome),
    restore: () => restorePurchases().catch(getErrorOutcome),
    getEntitlement,
    subscribe(listener) {
      const subscription = nativeBilling.onPurchasesChanged(listener);
      nativeBilling.observePurchases();
      return () => subscription.remove();
    },
  };
}
