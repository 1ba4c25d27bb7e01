import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { Button } from '@components/ui/Button';
import { Columns } from '@components/ui/Columns';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { TextCard } from '@components/ui/TextCard';
import { useActionRunner } from '@components/ui/useActionRunner';
import { spacing } from '@constants/theme';

interface MechanicMessageProps {
  text: string;
}

export function MechanicMessage({ text }: MechanicMessageProps) {
  const { showToast } = useOverlays();
  const runAction = useActionRunner();

  async function copyText() {
    if (await runAction(setStringAsync(text), "Couldn't copy. Try again."))
      showToast({ message: 'Copied' });
  }

  function shareText() {
    void runAction(Share.share({ message: text }), "Couldn't share. Copy the text instead.");
  }

  return (
    <TextCard title="For your mechanic" text={text}>
      <Columns gap={spacing.sm}>
        <Button
          label="Copy"
          icon="content-copy"
          variant="tinted"
          size="medium"
          onPress={() => void copyText()}
        />
        <Button
          label="Share"
          icon="export-variant"
          variant="tinted"
          size="medium"
          onPress={shareText}
        />
      </Columns>
    </TextCard>
  );
}
