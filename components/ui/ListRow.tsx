import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { spacing, type Tone } from '@constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowActionsContext } from './list/RowActionsContext';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a photo. */
  leading?: ReactNode;
  amount?: string;
  subAmount?: string;
  /** A badge or a control. A pressable row with no amount and no `trailing` shows a chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  amount,
  subAmount,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const rowActions = use(RowActionsContext);
  const hasChevron = onPress && !amount && trailing === undefined && !isDestructive;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={isDestructive ? 'danger' : 'primary'} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="supporting" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {amount ? (
        <View style={styles.amounts}>
          <AppText variant="amount" align="right">
            {amount}
          </AppText>
          {subAmount ? (
            <AppText variant="detail" tone="supporting" align="right">
              {subAmount}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} tone="tertiary" />}
    </>
  );

  if (!onPress)
    return (
      <View accessible={rowActions !== null} style={styles.row} {...rowActions}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...rowActions}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: 1 },
  amounts: { maxWidth: '45%', gap: 1 },
});
