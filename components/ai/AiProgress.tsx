import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ProgressSteps } from '@components/ui/ProgressSteps';
import type { CallStep } from '@lib/services/functionCall';

interface AiProgressProps {
  title: string;
  /** What is sent, as in "Sending the photo". */
  subject?: string;
  step: CallStep;
  onCancel: () => void;
}

// Preparing, at index 0, is over by the time the call reports its first step.
const STEP_INDEXES: Record<CallStep, number> = { connecting: 1, sending: 2, waiting: 3 };

export function AiProgress({ title, subject = 'the photo', step, onCancel }: AiProgressProps) {
  return (
    <>
      <Card>
        <AppText role="heading" variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <ProgressSteps
          labels={[
            `Preparing ${subject}`,
            'Connecting',
            `Sending ${subject}`,
            'Waiting for the answer',
          ]}
          currentIndex={STEP_INDEXES[step]}
        />
      </Card>
      <Button label="Cancel" variant="tinted" size="medium" onPress={onCancel} />
    </>
  );
}
