import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  id: string;
  title: string;
  description: string;
  /** Formatted by the store, in the currency of the learner's storefront. */
  price: string;
};

export type NativePurchase = {
  /** Play's purchase token or StoreKit's transaction id. Empty while StoreKit awaits approval. */
  token: string;
  productId: string;
  /** Only StoreKit reports `revoked` and `unverified`; Play stops listing a refunded purchase. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  /** Acknowledged (Play) or finished (StoreKit). */
  isFinished: boolean;
};

/**
 * StoreKit 2 and Google Play Billing, with no decisions: those are in services/storeBilling.ts.
 * Promises reject with a `code` of `cancelled`, `already_owned`, `unavailable` or `failed`.
 */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** Shows the store's purchase sheet and settles when it closes. */
  purchaseProduct(productId: string): Promise<NativePurchase[]>;
  /** Lists owned and unfinished purchases without prompting the learner. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Reloads the purchase history. The App Store asks for a password; Play needs no reload. */
  syncPurchases(): Promise<void>;
  finishPurchase(token: string): Promise<void>;
  /** Starts `onPurchasesChanged`. Repeated calls have no further effect. */
  observePurchases(): void;
  /** A purchase changed outside `purchaseProduct`: an approval, a promo code or a refund. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
