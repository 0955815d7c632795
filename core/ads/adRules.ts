const INTERSTITIAL_INTERVAL_MS = 10 * 60 * 1000;
const REMOVE_ADS_OFFER_PERIOD = 4;

/** `lastShownAt` and `now` are milliseconds since the epoch. */
export function isInterstitialDue(lastShownAt: number | null, now: number): boolean {
  return lastShownAt === null || now - lastShownAt >= INTERSTITIAL_INTERVAL_MS;
}

/** Whether banner impression `impressionNumber`, counted from 1, shows "Remove ads" instead. */
export function isRemoveAdsOfferDue(impressionNumber: number): boolean {
  return impressionNumber % REMOVE_ADS_OFFER_PERIOD === 0;
}
