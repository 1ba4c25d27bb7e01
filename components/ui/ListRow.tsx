import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { spacing, type Tone } from '@constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowActionsContext } from './list/RowActionsContext';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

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
  const isLargeText = useIsLargeText();
  const amountAlign = isLargeText ? 'left' : 'right';
  const hasChevron = onPress && !amount && trailing === undefined && !isDestructive;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={[styles.text, !isLargeText && styles.fill]}>
          <AppText
            variant="rowTitle"
            tone={isDestructive ? 'danger' : 'primary'}
            numberOfLines={isLargeText ? undefined : 2}
          >
            {title}
          </AppText>
          {detail ? (
            <AppText variant="detail" tone="supporting">
              {detail}
            </AppText>
          ) : null}
        </View>
        {amount ? (
          <View style={[styles.text, !isLargeText && styles.amounts]}>
            <AppText variant="amount" align={amountAlign}>
              {amount}
            </AppText>
            {subAmount ? (
              <AppText variant="detail" tone="supporting" align={amountAlign}>
                {subAmount}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {trailing}
      </View>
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { gap: 1 },
  fill: { flex: 1 },
  amounts: { maxWidth: '55%' },
});
