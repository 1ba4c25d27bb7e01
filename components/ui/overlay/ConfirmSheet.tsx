import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="tinted" onPress={() => onAnswer(false)} />
        </>
      }
    >
      <AppText tone="supporting">{message}</AppText>
    </Sheet>
  );
}
