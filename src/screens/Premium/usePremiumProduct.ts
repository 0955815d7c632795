import { useQuery } from '@tanstack/react-query';
import { PREMIUM_PRODUCT_ID } from '../../services/billing';
import { useDevice } from '../../services/device';

/** Once loading ends, `product` is undefined if the store failed or does not list it. */
export function usePremiumProduct() {
  const { billing } = useDevice();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    retry: false,
    // The price depends on the store account, which can change between visits.
    gcTime: 0,
  });
  const product = data?.find(({ id }) => id === PREMIUM_PRODUCT_ID);
  return { product, isLoading: !product && isFetching, reloadProduct: () => void refetch() };
}
