import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Creative } from '../../core/api/ads';
import type { AdSlot } from '../../src/services/ads';

export const useAdSandbox = create<{ failsToLoad: boolean }>()(
  persist((): { failsToLoad: boolean } => ({ failsToLoad: false }), { name: 'dev.adSandbox' }),
);

function loadPlaceholder(placement: Creative['placement']): Promise<Creative | null> {
  if (useAdSandbox.getState().failsToLoad) return Promise.resolve(null);
  return Promise.resolve({
    id: `placeholder-${placement}`,
    placement,
    title: 'Got an idea? Try it out',
    text: 'The Editor runs real PHP, even offline.',
    actionLabel: 'Open the Editor',
    link: 'trunkline://editor',
  });
}

export const devAds: AdSlot = {
  banner: () => loadPlaceholder('banner'),
  interstitial: () => loadPlaceholder('interstitial'),
};
