import { useFormikContext } from 'formik';

import { AiFailureNotice } from '@components/ai/AiFailureNotice';
import type { AiFailure } from '@lib/domain/aiFailure';

interface ScanFailureNoticeProps {
  failure: AiFailure;
  onRetry: () => void;
  onRetake: () => void;
}

/** Another scan replaces the form, so it is offered only until the user enters something. */
export function ScanFailureNotice({ failure, onRetry, onRetake }: ScanFailureNoticeProps) {
  const { dirty } = useFormikContext();
  const action =
    failure === 'unusablePhoto'
      ? { label: 'Take another photo', onPress: onRetake }
      : { label: 'Scan again', onPress: onRetry };
  return <AiFailureNotice failure={failure} action={dirty ? undefined : action} />;
}
