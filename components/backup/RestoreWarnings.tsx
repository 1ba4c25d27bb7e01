import { router } from 'expo-router';

import { Notice } from '@components/ui/Notice';
import { useIsPro } from '@hooks/usePlan';
import { formatCount } from '@lib/format/formatNumber';
import type { RestorePreview } from '@stores/restoreActions';

import { describeUnreadableValues } from './describeUnreadableValues';

interface RestoreWarningsProps {
  preview: RestorePreview;
  replacesData: boolean;
}

function describeMissingPhotos({ backup, missingPhotoCount }: RestorePreview): string {
  return backup.kind === 'json'
    ? `An export has no photos, so ${formatCount(missingPhotoCount, 'photo')} will be missing. A ZIP backup includes them.`
    : `${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing or damaged. Everything else will be restored.`;
}

export function RestoreWarnings({ preview, replacesData }: RestoreWarningsProps) {
  const isPro = useIsPro();
  const { vehicles, unreadableValueCount } = preview.backup.data;
  return (
    <>
      {replacesData && (
        <Notice
          tone="warning"
          message="Restoring replaces every vehicle and record on this phone."
          action={{
            label: 'Back up this phone first',
            onPress: () => router.push('/settings/backup'),
          }}
        />
      )}
      {unreadableValueCount > 0 && (
        <Notice tone="warning" message={describeUnreadableValues(unreadableValueCount)} />
      )}
      {preview.missingPhotoCount > 0 && (
        <Notice tone="warning" icon="image-off-outline" message={describeMissingPhotos(preview)} />
      )}
      {!isPro && vehicles.length > 1 && (
        <Notice
          tone="accent"
          icon="lock-outline"
          message="Every vehicle is restored. Without Pro, you can edit one and the others are read-only."
        />
      )}
    </>
  );
}
