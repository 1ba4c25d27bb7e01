import type { FormikValues } from 'formik';

import { Sheet } from '../overlay/Sheet';
import { FormFields, FormFooter } from './FormParts';
import { type FormProps, useForm } from './useForm';

interface FormSheetProps<Values extends FormikValues, Parsed, Result> extends FormProps<
  Values,
  Parsed,
  Result
> {
  title: string;
  onClose: () => void;
}

/** Closes after a save, and then calls `onSaved`. */
export function FormSheet<Values extends FormikValues, Parsed, Result>({
  title,
  onClose,
  ...props
}: FormSheetProps<Values, Parsed, Result>) {
  const form = useForm(props, {
    afterSave: (result) => {
      onClose();
      props.onSaved?.(result);
    },
    afterDelete: onClose,
  });

  async function requestClose() {
    if (!form.needsDiscardConfirmation || (await form.confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      scrollRef={form.setScrollView}
      footer={<FormFooter form={form} submitLabel={props.submitLabel} />}
    >
      <FormFields form={form} deleteAction={props.deleteAction}>
        {props.children}
      </FormFields>
    </Sheet>
  );
}
