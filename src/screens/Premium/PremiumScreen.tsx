import { useDeviceStore } from '../../state/deviceStore';
import { Paywall } from './Paywall';
import { ThankYou } from './ThankYou';

export function PremiumScreen() {
  const isPremium = useDeviceStore(state => state.isPremium);
  return isPremium ? <ThankYou /> : <Paywall />;
}
