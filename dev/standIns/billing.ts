import { DeviceEventEmitter } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStoreBilling } from '../../src/services/storeBilling';
import type { NativePurchase, Spec as NativeBilling } from '../../src/specs/NativeBilling';

export const STORE_CONNECTIONS = ['available', 'slow', 'unavailable'] as const;
export const PURCHASE_RESULTS = ['purchased', 'pending', 'cancelled', 'failed'] as const;

interface SandboxState {
  connection: (typeof STORE_CONNECTIONS)[number];
  nextPurchaseResult: (typeof PURCHASE_RESULTS)[number];
  purchase: NativePurchase | null;
}

const SLOW_DELAY_MS = 3000;
const CHANGE_EVENT = 'storeSandboxChanged';

/** The store account, which outlives the app's own data as a real one does. */
export const useStoreSandbox = create<SandboxState>()(
  persist(
    (): SandboxState => ({
      connection: 'available',
      nextPurchaseResult: 'purchased',
      purchase: null,
    }),
    { name: 'dev.storeSandbox' },
  ),
);

function updatePurchase(patch: Partial<NativePurchase>): void {
  useStoreSandbox.setState(({ purchase }) => ({ purchase: purchase && { ...purchase, ...patch } }));
}

/** Approves or refunds the purchase outside the app. */
export function setPurchaseState(state: NativePurchase['state']): void {
  updatePurchase({ state, isFinished: false });
  DeviceEventEmitter.emit(CHANGE_EVENT);
}

function createStoreError(code: string): Error {
  return Object.assign(new Error(`The store sandbox answered "${code}".`), { code });
}

async function connectToStore(): Promise<void> {
  const { connection } = useStoreSandbox.getState();
  if (connection === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
  if (connection === 'unavailable' || !navigator.onLine) throw createStoreError('unavailable');
}

const sandboxModule: NativeBilling = {
  async getProducts(productIds) {
    await connectToStore();
    return productIds.map(id => ({
      id,
      title: 'Trunkline Premium',
      description: 'Removes every ad, for good.',
      price: '£4.99',
    }));
  },
  async purchaseProduct(productId) {
    await connectToStore();
    const { nextPurchaseResult: state, purchase: previous } = useStoreSandbox.getState();
    if (previous && previous.state !== 'revoked') throw createStoreError('already_owned');
    if (state === 'cancelled' || state === 'failed') throw createStoreError(state);
    const purchase = { token: `sandbox-${Date.now()}`, productId, state, isFinished: false };
    useStoreSandbox.setState({ purchase });
    return [purchase];
  },
  async getPurchases() {
    await connectToStore();
    const { purchase } = useStoreSandbox.getState();
    return purchase ? [purchase] : [];
  },
  syncPurchases: connectToStore,
  async finishPurchase() {
    await connectToStore();
    updatePurchase({ isFinished: true });
  },
  observePurchases() {},
  onPurchasesChanged: listener =>
    DeviceEventEmitter.addListener(CHANGE_EVENT, () => void listener()),
};

/** The app's real billing logic over a simulated native module. */
export const devBilling = createStoreBilling(sandboxModule);
