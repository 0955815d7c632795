import type { Creative } from '../../core/api/ads';

/** A source of ads. Each method resolves with null when there is no ad or it fails to load. */
export interface AdSlot {
  banner(): Promise<Creative | null>;
  interstitial(): Promise<Creative | null>;
}
