import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { type TaskDescription, useTaskRunner } from '@components/tasks/useTaskRunner';
import { playHaptic } from '@components/ui/haptics';
import type { ConfirmRequest } from '@components/ui/overlay/ConfirmSheet';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import { useData } from '@hooks/useData';
import type { PickedFile } from '@lib/services/FilePicker';
import { previewRestore, restoreBackup, type RestorePreview } from '@stores/restoreActions';

const UNREADABLE_FILE_MESSAGE = "Couldn't open the file. Save it to this phone and try again.";

const VALIDATION_TASK: TaskDescription = {
  title: 'Checking the file',
  stepLabels: { records: 'Checking records', photos: 'Checking photos' },
  failureMessage: UNREADABLE_FILE_MESSAGE,
};

const RESTORE_TASK: TaskDescription = {
  title: 'Restoring',
  stepLabels: { photos: 'Copying photos', commit: 'Saving records' },
  failureMessage: "Check your phone's free space and try again.",
};

const REPLACE_CONFIRMATION: ConfirmRequest = {
  title: 'Replace everything?',
  message: "Any vehicle, record or photo that isn't in this file is deleted. This can't be undone.",
  confirmLabel: 'Replace and restore',
  isDestructive: true,
};

export function useRestore() {
  const runtime = useRuntime();
  const runTask = useTaskRunner();
  const { confirm, showToast } = useOverlays();
  const replacesData = useData((state) => state.vehicles.length + state.unreadableNames.length > 0);
  const [isPicking, setIsPicking] = useState(false);
  const [file, setFile] = useState<PickedFile | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => file?.release(), [file]);

  async function validateFile(pickedFile: PickedFile) {
    setFile(pickedFile);
    setPreview(null);
    setErrorMessage(null);
    const outcome = await runTask(VALIDATION_TASK, (report) =>
      previewRestore(runtime, pickedFile, report),
    );
    if (outcome.status === 'done') setPreview(outcome.result);
    if (outcome.status === 'failed') setErrorMessage(outcome.message);
  }

  async function chooseFile() {
    setIsPicking(true);
    try {
      const pickedFile = await runtime.services.filePicker.pickFile();
      if (pickedFile) await validateFile(pickedFile);
    } catch {
      setErrorMessage(UNREADABLE_FILE_MESSAGE);
    } finally {
      setIsPicking(false);
    }
  }

  async function applyBackup() {
    if (!preview || (replacesData && !(await confirm(REPLACE_CONFIRMATION)))) return;
    setErrorMessage(null);
    const outcome = await runTask(RESTORE_TASK, (report) =>
      restoreBackup(runtime, preview.backup, report),
    );
    if (outcome.status === 'failed') setErrorMessage(outcome.message);
    if (outcome.status !== 'done') return;
    playHaptic('success');
    showToast({ message: 'Your data is restored' });
    router.dismissTo('/');
  }

  return { preview, errorMessage, replacesData, isPicking, chooseFile, applyBackup };
}
