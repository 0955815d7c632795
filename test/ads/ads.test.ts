import { afterEach, describe, expect, test, vi } from 'vitest';
import { isInterstitialDue, isRemoveAdsOfferDue } from '../../core/ads/adRules';
import { createServerAds } from '../../src/services/serverAds';

const MINUTE_MS = 60_000;
const NOW = Date.UTC(2027, 0, 8);

describe('ad rules', () => {
  test.each([
    ['none has been shown', true, null],
    ['the last was just under 10 minutes ago', false, NOW - 10 * MINUTE_MS + 1],
    ['the last was 10 minutes ago', true, NOW - 10 * MINUTE_MS],
    ['the clock has moved back', false, NOW + 60 * MINUTE_MS],
  ])('when %s, isInterstitialDue is %s', (_, expected, lastShownAt) => {
    expect(isInterstitialDue(lastShownAt, NOW)).toBe(expected);
  });

  test('every fourth banner is the "Remove ads" offer', () => {
    expect([1, 2, 3, 4, 5, 6, 7, 8, 9].filter(isRemoveAdsOfferDue)).toEqual([4, 8]);
  });
});

describe('server ads', () => {
  const banner = { id: 'first', placement: 'banner' };
  const interstitial = { id: 'second', placement: 'interstitial' };
  const reply = { creatives: [banner, interstitial] };

  afterEach(() => vi.useRealTimers());

  test('each slot gets a creative of its own placement', async () => {
    const ads = createServerAds({ getAds: async () => reply });
    expect([await ads.banner(), await ads.interstitial()]).toEqual([banner, interstitial]);
  });

  test.each([
    ['a build with no server', null],
    ['an empty list', { getAds: async () => ({ creatives: [] }) }],
    ['a failed request', { getAds: () => Promise.reject(new Error('offline')) }],
  ])('%s gives no ad', async (_, backend) => {
    expect(await createServerAds(backend).banner()).toBeNull();
  });

  test('one request serves concurrent and later slots', async () => {
    const getAds = vi.fn().mockResolvedValue(reply);
    const ads = createServerAds({ getAds });
    await Promise.all([ads.banner(), ads.interstitial()]);
    await ads.banner();
    expect(getAds).toHaveBeenCalledTimes(1);
  });

  test('a withdrawn creative is gone after an hour', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: NOW });
    const getAds = vi.fn().mockResolvedValueOnce(reply).mockResolvedValue({ creatives: [] });
    const ads = createServerAds({ getAds });
    await ads.banner();
    vi.setSystemTime(NOW + 60 * MINUTE_MS);
    expect(await ads.banner()).toBeNull();
  });

  test('a failed request is not cached', async () => {
    const getAds = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(reply);
    const ads = createServerAds({ getAds });
    await ads.banner();
    expect(await ads.banner()).toEqual(banner);
  });
});
