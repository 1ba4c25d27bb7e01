import { FormikProvider, type FormikValues } from 'formik';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, spacing } from '@constants/theme';

import { Button } from '../Button';
import { Notice } from '../Notice';
import type { Form, FormProps } from './useForm';
import { FieldRegistryContext } from './useFormField';

interface FormFieldsProps<Values extends FormikValues> extends Pick<
  FormProps<Values, unknown, unknown>,
  'deleteAction' | 'children'
> {
  form: Form<Values>;
}

export function FormFields<Values extends FormikValues>({
  form,
  deleteAction,
  children,
}: FormFieldsProps<Values>) {
  const { formik, registerField, setFieldContainer, submitDelete } = form;
  return (
    <FormikProvider value={formik}>
      <FieldRegistryContext value={registerField}>
        <View ref={setFieldContainer} collapsable={false} style={styles.fields}>
          {typeof children === 'function' ? children(formik) : children}
          {deleteAction && (
            <Button
              label={deleteAction.label}
              icon="trash-can-outline"
              variant="dangerTinted"
              size="medium"
              onPress={submitDelete}
              style={styles.deleteButton}
            />
          )}
        </View>
      </FieldRegistryContext>
    </FormikProvider>
  );
}

interface FormFooterProps<Values extends FormikValues> {
  form: Form<Values>;
  submitLabel: string;
}

export function FormFooter<Values extends FormikValues>({
  form,
  submitLabel,
}: FormFooterProps<Values>) {
  return (
    <>
      {form.failureMessage !== null && (
        <Notice isAlert tone="danger" message={form.failureMessage} />
      )}
      <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: CARD_GAP },
  deleteButton: { marginTop: spacing.sm },
});
