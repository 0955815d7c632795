import { useEffect, useState } from 'react';
import { isInterstitialDue } from '../../../core/ads/adRules';
import type { Creative } from '../../../core/api/ads';
import { useDevice } from '../../services/device';
import { updateDeviceSettings, useDeviceStore } from '../../state/deviceStore';
import { useAdsAllowed } from '../../state/premiumStore';
import { openInterstitial } from './InterstitialHost';
import { useOpenAdLink } from './useOpenAdLink';

/**
 * Preloads an interstitial and returns a function that shows it if the ad rules allow. The function
 * never waits: an ad that has not loaded by then is skipped.
 */
export function useInterstitial(): () => void {
  const { ads } = useDevice();
  const adsAllowed = useAdsAllowed();
  const openAdLink = useOpenAdLink();
  const [creative, setCreative] = useState<Creative | null>(null);

  useEffect(() => {
    if (adsAllowed) void ads.interstitial().then(setCreative);
  }, [ads, adsAllowed]);

  return () => {
    const now = Date.now();
    const { lastInterstitialAt } = useDeviceStore.getState();
    if (!adsAllowed || !creative || !isInterstitialDue(lastInterstitialAt, now)) return;
    updateDeviceSettings({ lastInterstitialAt: now });
    openInterstitial({ creative, onAction: () => openAdLink(creative.link) });
  };
}
