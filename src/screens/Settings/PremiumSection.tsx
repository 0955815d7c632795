import { View } from 'react-native';
import { OutcomeNotice } from '../../components/premium/OutcomeNotice';
import { useBillingRequest } from '../../components/premium/useBillingRequest';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { useAppNavigation } from '../../navigation/routes';
import { useDeviceStore } from '../../state/deviceStore';
import { usePremiumStore } from '../../state/premiumStore';

export function PremiumSection() {
  const navigation = useAppNavigation();
  const isPremium = useDeviceStore(state => state.isPremium);
  const isPurchasePending = usePremiumStore(state => state.isPurchasePending);
  const { activeRequest, outcome, clearOutcome, startRestore } = useBillingRequest();
  const freeStatus = isPurchasePending ? 'Pending' : 'Remove ads';
  return (
    <View className="gap-2">
      <ListGroup caption="Purchases">
        <ListRow
          icon="crown"
          label="Premium"
          value={isPremium ? 'Active' : freeStatus}
          onPress={() => {
            clearOutcome();
            navigation.navigate('Premium');
          }}
        />
        <ListRow
          icon="arrowCounterClockwise"
          label="Restore purchases"
          value={activeRequest ? 'Restoring…' : undefined}
          disabled={activeRequest !== null}
          onPress={startRestore}
        />
      </ListGroup>
      <OutcomeNotice outcome={outcome} />
    </View>
  );
}
