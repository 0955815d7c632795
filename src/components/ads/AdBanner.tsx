import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';
import { isRemoveAdsOfferDue } from '../../../core/ads/adRules';
import type { Creative } from '../../../core/api/ads';
import { useDevice } from '../../services/device';
import { useAdsAllowed } from '../../state/premiumStore';
import { Icon } from '../ui/Icon';
import { CONTENT_COLUMN } from '../ui/Screen';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { AdLabel } from './AdLabel';
import { useOpenAdLink } from './useOpenAdLink';

/** The only screens that may show a banner. */
type BannerPlacement = 'path' | 'unit';

const REMOVE_ADS_OFFER: Creative = {
  id: 'remove-ads',
  placement: 'banner',
  title: 'Remove ads',
  text: 'Pay once and they’re gone for good.',
  actionLabel: 'See Premium',
  link: 'trunkline://premium',
};

const impressionCounts: Record<BannerPlacement, number> = { path: 0, unit: 0 };

/** Loads a banner each time the screen gains focus. */
function useBanner(placement: BannerPlacement): Creative | null {
  const { ads } = useDevice();
  const adsAllowed = useAdsAllowed();
  const [banner, setBanner] = useState<Creative | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!adsAllowed) return;
      void ads.banner().then(creative => {
        if (!creative) return setBanner(null);
        impressionCounts[placement] += 1;
        setBanner(isRemoveAdsOfferDue(impressionCounts[placement]) ? REMOVE_ADS_OFFER : creative);
      });
    }, [ads, adsAllowed, placement]),
  );
  return adsAllowed ? banner : null;
}

/** Takes no space for a premium learner, or until an ad has loaded. */
export function AdBanner({ placement }: { placement: BannerPlacement }) {
  const banner = useBanner(placement);
  const openAdLink = useOpenAdLink();
  if (!banner) return null;
  return (
    <View className="border-t border-divider bg-panel">
      <Pressable
        role="button"
        aria-label={`Ad: ${banner.title}. ${banner.text} ${banner.actionLabel}`}
        onPress={() => openAdLink(banner.link)}
        className={`${CONTENT_COLUMN} min-h-14 flex-row items-center gap-3 py-2 active:opacity-60`}
      >
        <AdLabel />
        <View className="flex-1">
          <Text
            variant="label"
            font="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {banner.title}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {banner.text}
          </Text>
        </View>
        <Icon name={banner.link.startsWith('https:') ? 'arrowSquareOut' : 'caretRight'} size={16} />
      </Pressable>
    </View>
  );
}
