import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { describeProblem } from '@components/subscription/describeProblem';
import { PendingPurchaseNotice } from '@components/subscription/PendingPurchaseNotice';
import { Button } from '@components/ui/Button';
import { Footnote } from '@components/ui/Footnote';
import { LoadingState } from '@components/ui/LoadingState';
import { Notice } from '@components/ui/Notice';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useServices } from '@context/RuntimeContext';
import type { PlanId } from '@contracts/verifySubscription';
import { useOffers } from '@hooks/useOffers';
import { usePurchaseFlow } from '@hooks/usePurchaseFlow';
import { useSubscriptionStatus } from '@hooks/useSubscriptionStatus';
import { formatOffer } from '@lib/format/formatSubscription';
import type { PurchaseOutcome } from '@stores/subscriptionActions';

import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';
import { UnconfirmedPurchaseScreen } from './UnconfirmedPurchaseScreen';

/** With larger text, a pinned footer could fill a small screen. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

export function OfferScreen() {
  const { storeName } = useServices().billing;
  const { offersState, reloadOffers } = useOffers();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const { runningTask, purchase, restore } = usePurchaseFlow(setOutcome);
  const status = useSubscriptionStatus();
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;

  const offers = offersState.status === 'ready' ? offersState.offers : [];
  const offer = offers.find((candidate) => candidate.planId === planId) ?? offers[0];
  const isIdle = runningTask === null;
  const problem =
    outcome && outcome !== 'unconfirmed' && isIdle && describeProblem(outcome, storeName);

  // Every purchase is unconfirmed while its first check runs, which needs no screen of its own.
  if (status.name === 'purchaseUnconfirmed' && isIdle) return <UnconfirmedPurchaseScreen />;

  // Notices are in the footer, so that they show on a small screen without scrolling.
  const footer = (
    <>
      {isIdle && !problem && <PendingPurchaseNotice />}
      {problem ? (
        <Notice isAlert tone={outcome === 'inactive' ? 'neutral' : 'danger'} message={problem} />
      ) : null}
      <Button
        label={offer ? `Subscribe for ${formatOffer(offer)}` : 'Subscribe'}
        isBusy={runningTask === 'purchase'}
        isDisabled={!offer || runningTask === 'restore'}
        onPress={() => offer && purchase(offer.planId)}
      />
      <Footnote>Renews automatically until you cancel.</Footnote>
      <PaywallLinks isRestoring={runningTask === 'restore'} onRestore={restore} />
    </>
  );

  return (
    <StackScreen title="" backButton="close" footer={isFooterPinned && footer}>
      <ProBenefits subtitle="Free covers one vehicle. Pro covers them all." />
      {offersState.status === 'loading' && <LoadingState label="Getting prices…" />}
      {offersState.status === 'unavailable' && (
        <Notice
          isAlert
          icon="store-off-outline"
          title="The store is unavailable"
          message={`Couldn't get prices from ${storeName}. Check your connection.`}
          action={{ label: 'Try again', onPress: reloadOffers }}
        />
      )}
      {offer && (
        <>
          <PlanPicker
            offers={offers}
            selectedPlanId={offer.planId}
            isDisabled={!isIdle}
            onSelect={setPlanId}
          />
          <Footnote>
            Cancel in {storeName} up to a day before renewal. If Pro ends, you keep every record.
          </Footnote>
        </>
      )}
      {!isFooterPinned && footer}
    </StackScreen>
  );
}
