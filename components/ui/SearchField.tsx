import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { card, outline, text } = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: card, borderColor: outline }]}>
      <Icon name="magnify" tone="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={text.tertiary}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: text.primary }]}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          tone="tertiary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
  },
});
