import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { TextButton } from '@components/ui/TextButton';
import { spacing } from '@constants/theme';
import { useIsReadOnly } from '@hooks/usePlan';
import type { ScheduleInput, ScheduleState } from '@lib/domain/schedule';
import { describeInterval, describeOccasion } from '@lib/format/scheduleText';

import { ScheduleRow } from './ScheduleRow';
import { useCompletionSheet } from './useCompletionSheet';

function ScheduleRowFooter({ state, input }: { state: ScheduleState; input: ScheduleInput }) {
  const { item, lastDone, status, hasNoRecord } = state;
  const isEditable = !useIsReadOnly(item.vehicleId);
  const openCompletionSheet = useCompletionSheet(input.vehicle, item);
  return (
    <View style={styles.footer}>
      <View style={styles.text}>
        <AppText variant="detail" tone="supporting">
          {describeInterval(item, input.vehicle.unit)}
        </AppText>
        {lastDone && (
          <AppText variant="detail" tone="supporting">
            Last: {describeOccasion(lastDone, input)}
          </AppText>
        )}
        {isEditable && hasNoRecord && (
          <TextButton
            label="Set when it was last done"
            aria-label={`Set when it was last done: ${item.title}`}
            variant="label"
            onPress={() => openCompletionSheet({ isInThePast: true })}
          />
        )}
      </View>
      {isEditable && status !== 'ok' && (
        <Button
          label="Mark done"
          aria-label={`Mark done: ${item.title}`}
          variant="tinted"
          size="small"
          onPress={openCompletionSheet}
          style={styles.button}
        />
      )}
    </View>
  );
}

interface ScheduleSectionProps {
  title: string;
  states: readonly ScheduleState[];
  input: ScheduleInput;
}

export function ScheduleSection({ title, states, input }: ScheduleSectionProps) {
  if (states.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {states.map((state) => (
          <ScheduleRow key={state.item.id} state={state} input={input}>
            <ScheduleRowFooter state={state} input={input} />
          </ScheduleRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The button keeps its own width beside the text, and fills the line when it wraps.
  text: { flex: 100, minWidth: 150 },
  button: { flexGrow: 1 },
});
