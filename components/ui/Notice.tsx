import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { radius, spacing, type Tone } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Screen readers announce an alert when it appears. */
  isAlert?: boolean;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  isAlert = false,
}: NoticeProps) {
  const { tones } = usePalette();
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="notice" tone={tone}>
          {message}
        </AppText>
        {action && (
          <TextButton {...action} tone={tone === 'neutral' ? 'accent' : tone} isUnderlined />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  text: { flex: 1, gap: 2 },
});
