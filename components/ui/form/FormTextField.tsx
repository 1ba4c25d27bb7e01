import { Platform, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '../TextField';
import { useFormField } from './useFormField';

export const KEYBOARD_TYPES = {
  text: 'default',
  whole: 'number-pad',
  decimal: 'decimal-pad',
  // The decimal pad has no minus sign.
  signedDecimal: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} satisfies Record<string, TextInputProps['keyboardType']>;

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error' | 'frameRef'> {
  name: string;
  keypad?: keyof typeof KEYBOARD_TYPES;
  /** The return key of the last field closes the keyboard; the others move to the next field. */
  isLast?: boolean;
}

export const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function FormTextField({
  name,
  keypad = 'text',
  isLast = false,
  onChangeText,
  ...props
}: FormTextFieldProps) {
  const { value, error, frameRef, setValue } = useFormField<string>(name);
  const returnKeyProps: TextInputProps = isLast ? { returnKeyType: 'done' } : NEXT_FIELD_PROPS;
  return (
    <TextField
      keyboardType={KEYBOARD_TYPES[keypad]}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
      {...{ value, error, frameRef }}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
    />
  );
}
