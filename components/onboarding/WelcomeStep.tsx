import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import { Screen } from '@components/ui/screen/Screen';
import { spacing } from '@constants/theme';

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  return (
    <Screen footer={<Button label="I understand, continue" onPress={onContinue} />}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="figure">
          Milewright
        </AppText>
        <AppText variant="input" tone="supporting">
          Car care that knows what powers your car.
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="calendar-check-outline"
          title="Know what is due"
          detail="A schedule for gas, diesel, hybrid, electric or fuel-cell"
        />
        <ListRow
          icon="camera-outline"
          title="Photograph a worry"
          detail="Learn how urgent it is and what to tell a mechanic"
        />
        <ListRow
          icon="receipt-text-outline"
          title="Keep every record"
          detail="Receipts, charging and a mileage log for tax time"
        />
      </RowGroup>
      <Notice message="Milewright is an aid to understanding and record-keeping, not a substitute for a licensed mechanic." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
});
