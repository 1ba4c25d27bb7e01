import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/overlay/Sheet';
import { ProgressBar } from '@components/ui/ProgressBar';
import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { formatNumber } from '@lib/format/formatNumber';
import type { Progress } from '@lib/progress';

export interface TaskLabels {
  title: string;
  /** What the user reads during each step: "Packing photos". */
  stepLabels: Partial<Record<Progress['step'], string>>;
}

interface ProgressSheetProps extends TaskLabels {
  progressStore: StoreApi<Progress>;
  onCancel: () => void;
}

export function ProgressSheet({ title, stepLabels, progressStore, onCancel }: ProgressSheetProps) {
  const { tones } = usePalette();
  const { step, completedCount, totalCount } = useStore(progressStore);
  const label = stepLabels[step] ?? 'Getting ready';
  const canCancel = step !== 'commit';

  function cancelIfPossible() {
    if (canCancel) onCancel();
  }

  return (
    <Sheet
      title={title}
      onClose={cancelIfPossible}
      footer={<Button label="Cancel" variant="tinted" isDisabled={!canCancel} onPress={onCancel} />}
    >
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={tones.accent.text} />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {totalCount > 1 && (
          <AppText variant="detail" tone="supporting">
            {formatNumber(completedCount)} of {formatNumber(totalCount)}
          </AppText>
        )}
      </View>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
