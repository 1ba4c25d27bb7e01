import type { TaskOutcome } from '@components/tasks/useTaskRunner';
import { Notice } from '@components/ui/Notice';
import { formatByteCount } from '@lib/format/formatByteCount';
import { formatCount } from '@lib/format/formatNumber';
import type { BackupResult } from '@stores/backupActions';

import { describeUnreadableValues } from './describeUnreadableValues';

interface BackupOutcomeNoticesProps {
  outcome: TaskOutcome<BackupResult> | null;
}

export function BackupOutcomeNotices({ outcome }: BackupOutcomeNoticesProps) {
  if (outcome?.status === 'failed') {
    return <Notice isAlert tone="danger" title="Couldn't back up" message={outcome.message} />;
  }
  if (outcome?.status !== 'done') return null;

  const { fileName, byteCount, missingPhotoCount, unreadableValueCount } = outcome.result;
  return (
    <>
      <Notice
        isAlert
        tone="success"
        title={`Backup created (${formatByteCount(byteCount)})`}
        // The share sheet does not report whether the user saved the file.
        message={`Check that ${fileName} arrived where you sent it.`}
      />
      {unreadableValueCount > 0 && (
        <Notice tone="warning" message={describeUnreadableValues(unreadableValueCount)} />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`The backup leaves out ${formatCount(missingPhotoCount, 'photo')} missing from this phone.`}
        />
      )}
    </>
  );
}
