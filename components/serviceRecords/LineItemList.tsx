import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { RowGroup } from '@components/ui/RowGroup';
import { SERVICE_CATEGORY_LABELS } from '@constants/serviceCategories';
import { spacing } from '@constants/theme';
import type { LineItem } from '@contracts/extractReceipt';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { findTotalMismatch } from '@lib/domain/serviceRecord';
import { formatCents } from '@lib/format/formatNumber';

interface LineItemListProps {
  record: ServiceRecord;
}

/** Shows each description in full, and ends with what the items leave of the total. */
export function LineItemList({ record }: LineItemListProps) {
  const mismatch = findTotalMismatch(record);
  const remainder: LineItem[] = mismatch
    ? [{ description: 'Not itemized', category: 'other', amountCents: mismatch.differenceCents }]
    : [];
  return (
    <RowGroup>
      {[...record.lineItems, ...remainder].map(({ description, category, amountCents }, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{description}</AppText>
            <AppText variant="detail" tone="supporting">
              {SERVICE_CATEGORY_LABELS[category]}
            </AppText>
          </View>
          {amountCents !== null && <AppText variant="amount">{formatCents(amountCents)}</AppText>}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
