import { View } from 'react-native';
import { OutcomeNotice } from '../../components/premium/OutcomeNotice';
import { useBillingRequest } from '../../components/premium/useBillingRequest';
import { Button } from '../../components/ui/Button';
import { Mark } from '../../components/ui/Mark';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import type { BillingOutcome } from '../../services/billing';
import { usePremiumStore } from '../../state/premiumStore';
import { PlanCard } from './PlanCard';
import { usePremiumProduct } from './usePremiumProduct';

export function Paywall() {
  const navigation = useAppNavigation();
  const { product, isLoading, reloadProduct } = usePremiumProduct();
  const { activeRequest, outcome, clearOutcome, startPurchase, startRestore } = useBillingRequest();
  const isPurchasePending = usePremiumStore(state => state.isPurchasePending);

  function getVisibleOutcome(): BillingOutcome | null {
    if (outcome && outcome !== 'cancelled') return outcome;
    if (isPurchasePending) return 'pending';
    return product || isLoading ? null : 'unavailable';
  }

  const footer = (
    <>
      <OutcomeNotice outcome={getVisibleOutcome()} />
      {product ? (
        <Button
          label={`Buy for ${product.price}`}
          loading={activeRequest === 'buy'}
          disabled={isPurchasePending || activeRequest === 'restore'}
          onPress={() => startPurchase(product.id)}
        />
      ) : (
        <Button
          label={isLoading ? 'Contacting the store' : 'Try again'}
          tone="secondary"
          loading={isLoading}
          onPress={() => {
            clearOutcome();
            reloadProduct();
          }}
        />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Restore purchases"
          tone="plain"
          size="small"
          loading={activeRequest === 'restore'}
          disabled={activeRequest === 'buy'}
          onPress={startRestore}
        />
        <Button
          label="Privacy"
          tone="plain"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Premium" leading="close" />
      <ScreenScroll className="gap-4">
        <View className="items-center gap-1 pb-2 pt-4">
          <Mark size={96} />
          <Text role="heading" variant="display" className="mt-2 text-center">
            Learn without ads
          </Text>
          <Text color="body" className="text-center">
            Just you and the code, with no subscription.
          </Text>
        </View>
        <PlanCard product={product} isLoading={isLoading} />
        <Text variant="caption" color="muted" className="text-center">
          Every lesson and the certificate stay free either way.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
