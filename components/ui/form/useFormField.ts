import { useField } from 'formik';
import { createContext, use, useCallback } from 'react';
import type { View } from 'react-native';

/** Records the view of each field, so that the form can scroll to an error. */
export const FieldRegistryContext = createContext<(name: string, view: View | null) => void>(() => {
  throw new Error('A form field was rendered outside FormScreen and FormSheet');
});

/** Binds a control to the form value at `name`, which may be a path such as `items.0.amount`. */
export function useFormField<Value>(name: string) {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const registerField = use(FieldRegistryContext);
  const frameRef = useCallback(
    (view: View | null) => registerField(name, view),
    [name, registerField],
  );
  return { value, error, frameRef, setValue: (nextValue: Value) => void setValue(nextValue) };
}
