import { type FormikProps, type FormikValues, setIn, useFormik } from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { getUserMessage } from '@lib/errors';

import { playHaptic } from '../haptics';
import { useOverlays } from '../overlay/OverlayContext';
import { useErrorScroll } from './useErrorScroll';

export interface FormProps<Values extends FormikValues, Parsed, Result> {
  initialValues: Values;
  /** Turns the values as typed into the values to save. */
  schema: z.ZodType<Parsed>;
  submitLabel: string;
  /** Resolving to false declines: the form stays open and shows no error. */
  onSubmit: (parsed: Parsed, values: Values) => Promise<Result | false>;
  successMessage?: string;
  /** Runs once the form no longer guards against leaving. */
  onSaved?: (result: Result) => void;
  /** A button below the fields. Unless it resolves to false, the form then closes. */
  deleteAction?: { label: string; onPress: () => Promise<unknown> };
  /** Input outside the fields, such as a photo, that leaving would discard. */
  hasUnsavedInput?: boolean;
  children: ReactNode | ((formik: FormikProps<Values>) => ReactNode);
}

const SAVE_FAILURE_MESSAGE = "Couldn't save. What you entered is still here, so try again.";
const DELETE_FAILURE_MESSAGE = "Couldn't delete. Try again.";

/** Returns each message at its field's path, as Formik expects. */
function findErrors(schema: z.ZodType, values: unknown): object {
  const issues = schema.safeParse(values).error?.issues ?? [];
  let errors = {};
  // In reverse, so that the first issue of a field wins.
  for (const { path, message } of [...issues].reverse()) {
    errors = setIn(errors, path.join('.'), message) as object;
  }
  return errors;
}

export type Form<Values extends FormikValues> = ReturnType<
  typeof useForm<Values, unknown, unknown>
>;

/** The behaviour that FormScreen and FormSheet share. */
export function useForm<Values extends FormikValues, Parsed, Result>(
  props: FormProps<Values, Parsed, Result>,
  exits: { afterSave: (result: Result) => void; afterDelete: () => void },
) {
  const { initialValues, schema, onSubmit, successMessage, deleteAction, hasUnsavedInput } = props;
  const { showToast, confirm } = useOverlays();
  const { scrollToFirstField, ...fieldRefs } = useErrorScroll();
  const [hasShownErrors, setHasShownErrors] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [pendingExit, setPendingExit] = useState<{ run: () => void } | null>(null);
  // Two taps in one frame both see the state from before the first.
  const isLocked = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validateOnChange: hasShownErrors,
    validate: (values): object => findErrors(schema, values),
    onSubmit: async (values) => {
      const result = await onSubmit(schema.parse(values), values);
      if (result === false) return;
      playHaptic('success');
      if (successMessage) showToast({ message: successMessage });
      setPendingExit({ run: () => exits.afterSave(result) });
    },
  });

  const runExit = useEffectEvent(() => pendingExit?.run());
  const isFinished = pendingExit !== null;
  useEffect(() => {
    if (isFinished) runExit();
  }, [isFinished]);

  async function runExclusive(task: () => Promise<unknown>, defaultMessage: string) {
    if (isLocked.current || isFinished) return;
    isLocked.current = true;
    setFailureMessage(null);
    Keyboard.dismiss();
    try {
      await task();
    } catch (error) {
      playHaptic('error');
      setFailureMessage(getUserMessage(error, defaultMessage));
    } finally {
      isLocked.current = false;
    }
  }

  function revealIssues(issues: z.core.$ZodIssue[]) {
    setHasShownErrors(true);
    playHaptic('error');
    const isShownByField = scrollToFirstField(issues.map(({ path }) => path.join('.')));
    if (!isShownByField) setFailureMessage(issues[0]?.message ?? null);
  }

  async function submitValues() {
    await formik.submitForm();
    const { error } = schema.safeParse(formik.values);
    if (error) revealIssues(error.issues);
  }

  async function deleteRecord() {
    if ((await deleteAction?.onPress()) !== false) setPendingExit({ run: exits.afterDelete });
  }

  return {
    ...fieldRefs,
    formik,
    failureMessage,
    isBusy: formik.isSubmitting || isFinished,
    needsDiscardConfirmation:
      (formik.dirty || hasUnsavedInput === true) && !formik.isSubmitting && !isFinished,
    submit: () => void runExclusive(submitValues, SAVE_FAILURE_MESSAGE),
    submitDelete: () => void runExclusive(deleteRecord, DELETE_FAILURE_MESSAGE),
    confirmDiscard: () =>
      confirm({
        title: 'Discard your changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
  };
}
