import { Notice } from '@components/ui/Notice';
import { useServices } from '@context/RuntimeContext';
import { useSubscriptionStatus } from '@hooks/useSubscriptionStatus';

const PENDING_NOTICE_PROPS = { tone: 'accent', icon: 'clock-outline', isAlert: true } as const;

export const UNCONFIRMED_PURCHASE_TEXT = {
  title: 'Purchase pending',
  message: "You've paid, but we couldn't confirm it yet. We try again whenever you open the app.",
};

export function PendingPurchaseNotice() {
  const { storeName } = useServices().billing;
  const status = useSubscriptionStatus();

  if (status.name === 'purchaseUnconfirmed') {
    return <Notice {...PENDING_NOTICE_PROPS} {...UNCONFIRMED_PURCHASE_TEXT} />;
  }
  if (status.name === 'paymentPending') {
    return (
      <Notice
        {...PENDING_NOTICE_PROPS}
        title="Payment pending"
        message={`Pro turns on as soon as ${storeName} approves your payment.`}
      />
    );
  }
  return null;
}
