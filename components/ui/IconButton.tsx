import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@constants/icons';
import { MIN_TOUCH_SIZE, radius } from '@constants/theme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TextTone } from './useTextColor';

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: TextTone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ label, icon, onPress, tone, size = 24, style }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
