import { useState } from 'react';

import {
  type TaskDescription,
  type TaskOutcome,
  useTaskRunner,
} from '@components/tasks/useTaskRunner';
import { useRuntime } from '@context/RuntimeContext';
import { type BackupResult, shareBackup } from '@stores/backupActions';

const BACKUP_TASK: TaskDescription = {
  title: 'Backing up',
  stepLabels: {
    records: 'Packing records',
    photos: 'Packing photos',
    commit: 'Choose where to save it',
  },
  failureMessage: "Check your phone's free space and try again.",
};

export function useBackup() {
  const runtime = useRuntime();
  const runTask = useTaskRunner();
  const [outcome, setOutcome] = useState<TaskOutcome<BackupResult> | null>(null);

  async function runBackup() {
    setOutcome(await runTask(BACKUP_TASK, (report) => shareBackup(runtime, report)));
  }

  return { outcome, startBackup: () => void runBackup() };
}
