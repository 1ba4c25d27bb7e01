import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { spacing } from '@constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FootnoteProps {
  /** Without an icon the text is centered. */
  icon?: IconName;
  children: ReactNode;
}

export function Footnote({ icon, children }: FootnoteProps) {
  return (
    <View style={styles.footnote}>
      {icon && <Icon name={icon} size={16} />}
      <AppText
        variant="detail"
        tone="supporting"
        align={icon ? 'left' : 'center'}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
