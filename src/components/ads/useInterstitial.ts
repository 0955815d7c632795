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
 * skips an ad that has not loaded yet. It calls `onDone` once no ad is showing, so that none covers
 * the next screen.
 */
export function useInterstitial(): (onDone: () => void) => void {
  const { ads } = useDevice();
  const adsAllowed = useAdsAllowed();
  const openAdLink = useOpenAdLink();
  const [creative, setCreative] = useState<Creative | null>(null);

  useEffect(() => {
    if (adsAllowed) void ads.interstitial().then(setCreative);
  }, [ads, adsAllowed]);

  return onDone => {
    const now = Date.now();
    const { lastInterstitialAt } = useDeviceStore.getState();
    if (!adsAllowed || !creative || !isInterstitialDue(lastInterstitialAt, now)) return onDone();
    updateDeviceSettings({ lastInterstitialAt: now });
    openInterstitial({ creative, onClose: onDone, onAction: () => openAdLink(creative.link) });
  };
}
