import { useManageSubscription } from '@components/subscription/useManageSubscription';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { StackScreen } from '@components/ui/screen/StackScreen';

import { ProBenefits } from './ProBenefits';

interface AlreadyProScreenProps {
  onContinue: () => void;
}

export function AlreadyProScreen({ onContinue }: AlreadyProScreenProps) {
  const manageSubscription = useManageSubscription();
  const footer = (
    <>
      <Button label="Continue" onPress={onContinue} />
      <Button
        label="Manage subscription"
        variant="text"
        size="small"
        onPress={manageSubscription}
      />
    </>
  );
  return (
    <StackScreen title="" backButton="close" footer={footer}>
      <ProBenefits subtitle="Thank you for subscribing." />
      <Notice tone="success" title="Pro is active" message="Everything above is yours to use." />
    </StackScreen>
  );
}
