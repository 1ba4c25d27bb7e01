import { RestoreIntroduction } from '@components/backup/RestoreIntroduction';
import { RestoreSummary } from '@components/backup/RestoreSummary';
import { useRestore } from '@components/backup/useRestore';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { StackScreen } from '@components/ui/screen/StackScreen';

export default function RestoreRoute() {
  const { preview, errorMessage, replacesData, isPicking, chooseFile, applyBackup } = useRestore();

  const footer = preview ? (
    <Button label="Restore this file" isBusy={isPicking} onPress={() => void applyBackup()} />
  ) : (
    <Button
      label="Choose a file"
      icon="folder-open-outline"
      isBusy={isPicking}
      onPress={() => void chooseFile()}
    />
  );

  return (
    <StackScreen
      title="Restore"
      headerAction={
        preview ? { label: 'Change file', onPress: () => void chooseFile() } : undefined
      }
      footer={footer}
    >
      {errorMessage ? (
        <Notice isAlert tone="danger" title="Nothing was changed" message={errorMessage} />
      ) : null}
      {preview ? (
        <RestoreSummary preview={preview} replacesData={replacesData} />
      ) : (
        <RestoreIntroduction />
      )}
    </StackScreen>
  );
}
