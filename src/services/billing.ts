/** The one non-consumable product, under the same id in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_ID = 'app.trunkline.premium';

export interface Product {
  id: string;
  title: string;
  description: string;
  /** Formatted by the store, with its currency. */
  price: string;
}

/** `pending` grants nothing: the store still awaits a payment or an approval. */
export type Entitlement = 'premium' | 'pending' | 'free';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'nothingToRestore'
  | 'cancelled'
  | 'unavailable'
  | 'failed';

export interface Billing {
  /** Rejects when the store cannot answer. */
  getProducts(): Promise<Product[]>;
  /** Never rejects. Buying a product that is already owned gives `restored`. */
  buy(productId: string): Promise<BillingOutcome>;
  /** Never rejects. May ask for the store's password, so call it only on the learner's request. */
  restore(): Promise<BillingOutcome>;
  /** Rejects when the store cannot answer, in which case the cached entitlement stands. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when the entitlement may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
