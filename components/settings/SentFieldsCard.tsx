import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import type { SentFields } from '@constants/sentFields';
import { spacing } from '@constants/theme';

export function SentFieldsCard({ feature, icon, labels }: SentFields) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="rowTitle" style={styles.text}>
          {feature}
        </AppText>
      </View>
      <View role="list" aria-label={`Sent for: ${feature}`} style={styles.list}>
        {labels.map((label) => (
          <View key={label} role="listitem" style={styles.item}>
            <Icon name="circle-small" size={22} tone="accent" />
            <AppText tone="supporting" style={styles.text}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // Short labels pair up in two columns; a long one takes the whole line.
  item: { flexDirection: 'row', minWidth: '50%', maxWidth: '100%' },
  text: { flexShrink: 1 },
});
