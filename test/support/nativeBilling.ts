import { PREMIUM_PRODUCT_ID } from '../../src/services/billing';

export function createPurchase(state, overrides = {}) {
  return {
    token: 'token-1',
    productId: PREMIUM_PRODUCT_ID,
    state,
    isFinished: false,
    ...overrides,
  };
}

export function createStoreError(code) {
  return Object.assign(new Error(`Store error: ${code}`), { code });
}

/** A native billing module whose methods resolve with `replies[name]`, or reject if it is an Error. */
export function createNativeBilling(replies = {}) {
  const calls = [];
  const listeners = new Set();
  const createMethod =
    name =>
    async (...args) => {
      calls.push([name, ...args]);
      const reply = replies[name] ?? [];
      if (reply instanceof Error) throw reply;
      return reply;
    };
  return {
    replies,
    calls,
    emitChange: () => listeners.forEach(listener => listener()),
    getProducts: createMethod('getProducts'),
    purchaseProduct: createMethod('purchaseProduct'),
    getPurchases: createMethod('getPurchases'),
    syncPurchases: createMethod('syncPurchases'),
    finishPurchase: createMethod('finishPurchase'),
    observePurchases: createMethod('observePurchases'),
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
