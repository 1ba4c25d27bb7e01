import { AlreadyProScreen } from '@components/paywall/AlreadyProScreen';
import { OfferScreen } from '@components/paywall/OfferScreen';
import { usePaywallExit } from '@components/paywall/usePaywallExit';

export default function PaywallRoute() {
  const { isAlreadyPro, leavePaywall } = usePaywallExit();
  return isAlreadyPro ? <AlreadyProScreen onContinue={leavePaywall} /> : <OfferScreen />;
}
