import type { Action } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import type { IconName } from '@constants/icons';
import type { AiFailure } from '@lib/domain/aiFailure';

interface AiFailureNoticeProps {
  failure: AiFailure;
  /** A way forward that needs no AI. */
  action?: Action;
}

type ShownFailure = Exclude<AiFailure, 'cancelled'>;

const FAILURE_TEXTS: Record<ShownFailure, { icon: IconName; title: string; message: string }> = {
  offline: {
    icon: 'wifi-off',
    title: "You're offline",
    message: 'Connect to the internet, then try again.',
  },
  timeout: {
    icon: 'timer-sand',
    title: 'That took too long',
    message: 'No answer came within 30 seconds. Try again where the signal is stronger.',
  },
  unreadable: {
    icon: 'message-alert-outline',
    title: "Couldn't read the answer, try again",
    message: 'Nothing was saved or counted.',
  },
  unusablePhoto: {
    icon: 'image-off-outline',
    title: "Couldn't use that photo",
    message: 'It is unclear or shows something else. Take another, closer and in good light.',
  },
  busy: {
    icon: 'clock-outline',
    title: 'The service is busy',
    message: 'Wait a minute, then try again.',
  },
  proRequired: {
    icon: 'lock-outline',
    title: "Pro couldn't be confirmed",
    message: 'Restore your purchase in Settings, then try again.',
  },
  consentOff: {
    icon: 'shield-lock-outline',
    title: 'Nothing was sent',
    message: 'Turn on AI access in Settings first.',
  },
  quotaUsed: {
    icon: 'lock-outline',
    title: 'No free uses left this month',
    message: 'They reset on the 1st. Pro has no limit.',
  },
  notSaved: {
    icon: 'content-save-alert-outline',
    title: "Couldn't save the answer",
    message: 'Free up some space on your phone, then try again. It was not counted.',
  },
  readOnly: {
    icon: 'lock-outline',
    title: 'This vehicle is read-only',
    message: 'Adding to it needs Pro.',
  },
};

/** Shows nothing for a cancellation, which the user chose. */
export function AiFailureNotice({ failure, action }: AiFailureNoticeProps) {
  if (failure === 'cancelled') return null;
  // Red or amber here would read as the severity of an answer.
  return <Notice isAlert tone="accent" action={action} {...FAILURE_TEXTS[failure]} />;
}
