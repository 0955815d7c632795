import { QueryClient } from '@tanstack/react-query';
import type { Creative } from '../../core/api/ads';
import type { AdSlot } from './ads';
import type { Backend } from './backend/backend';

const CACHE_DURATION_MS = 60 * 60 * 1000;

/** Picks at random from the creatives of `GET /ads`. With no `backend` there are no ads. */
export function createServerAds(backend: Pick<Backend, 'getAds'> | null): AdSlot {
  const queryClient = new QueryClient();

  async function pickCreative(placement: Creative['placement']): Promise<Creative | null> {
    if (!backend) return null;
    const reply = await queryClient
      .fetchQuery({
        queryKey: ['ads'],
        queryFn: () => backend.getAds(),
        staleTime: CACHE_DURATION_MS,
        gcTime: Infinity,
        networkMode: 'always',
      })
      .catch(() => null);
    const candidates = reply?.creatives.filter(creative => creative.placement === placement) ?? [];
    return candidates[Math.floor(Math.random() * candidates.length)] ?? null;
  }

  return {
    banner: () => pickCreative('banner'),
    interstitial: () => pickCreative('interstitial'),
  };
}
