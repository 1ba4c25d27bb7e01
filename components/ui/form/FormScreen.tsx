import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FormikValues } from 'formik';

import { goBack } from '../screen/goBack';
import { type StackHeaderProps, StackScreen } from '../screen/StackScreen';
import { FormFields, FormFooter } from './FormParts';
import { type FormProps, useForm } from './useForm';

/** Goes back after a save, unless `onSaved` is given to navigate in its place. */
export function FormScreen<Values extends FormikValues, Parsed, Result>({
  title,
  backButton,
  headerAction,
  headerTrailing,
  ...props
}: StackHeaderProps & FormProps<Values, Parsed, Result>) {
  const navigation = useNavigation();
  const form = useForm(props, { afterSave: props.onSaved ?? goBack, afterDelete: goBack });

  usePreventRemove(form.needsDiscardConfirmation, ({ data }) => {
    void form.confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <StackScreen
      {...{ title, backButton, headerAction, headerTrailing }}
      scrollRef={form.setScrollView}
      footer={<FormFooter form={form} submitLabel={props.submitLabel} />}
    >
      <FormFields form={form} deleteAction={props.deleteAction}>
        {props.children}
      </FormFields>
    </StackScreen>
  );
}
