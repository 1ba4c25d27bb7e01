import { router } from 'expo-router';

import { Notice } from '@components/ui/Notice';

interface ConsentPromptProps {
  /** Completes "Turn it on to …", as in "get a diagnosis". */
  purpose: string;
}

export function openAiAccess(): void {
  router.push('/settings/ai-access');
}

export function ConsentPrompt({ purpose }: ConsentPromptProps) {
  return (
    <Notice
      tone="accent"
      icon="shield-lock-outline"
      title="AI access is off"
      message={`Turn it on to ${purpose}. Nothing is sent until you do.`}
      action={{ label: 'Review AI access', onPress: openAiAccess }}
    />
  );
}
