import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type FormikErrors, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { checkInput, type InputSchema } from '@/domain/checkInput';
import { reasonOf, Refusal, type RefusalReason } from '@/domain/refusals';
import { failureText, faultText } from '@/i18n/failureText';
import { networkStore } from '@/stores/network';

interface FieldProps {
  ref: (input: TextInput | null) => void;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface Form<Values> {
  values: Values;
  /** Whether the values differ from the ones it started with or was last reset to. */
  dirty: boolean;
  busy: boolean;
  /** Why the last submit did not go through. The reason is null in an outage. */
  failure: { text: string; reason: RefusalReason | null } | null;
  /** The props of the `TextField` for one value. */
  field: (name: keyof Values & string) => FieldProps;
  set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  focus: (name: keyof Values & string) => void;
  reset: (values: Values) => void;
  submit: () => void;
}

export interface FormOptions<Values, Input> {
  initial: Values;
  /** The schema that the server checks too. */
  schema: InputSchema<Input>;
  /** Gets the cleaned values. If it rejects, the form says why and keeps everything. */
  send: (input: Input) => Promise<unknown>;
}

function buzz(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => {});
}

export function useForm<Values extends object, Input>({
  initial,
  schema,
  send,
}: FormOptions<Values, Input>): Form<Values> {
  const { t } = useTranslation();
  const inputs = useRef(new Map<string, TextInput | null>());
  const sending = useRef(false);
  const [failed, setFailed] = useState<{ error: unknown; online: boolean } | null>(null);

  const formik = useFormik<Values>({
    initialValues: initial,
    validate: (values) => (checkInput(schema, values).faults ?? {}) as FormikErrors<Values>,
    onSubmit: async (values, { setErrors }) => {
      const checked = checkInput(schema, values);
      if (checked.faults) return;
      Keyboard.dismiss();
      try {
        await send(checked.input);
        buzz(NotificationFeedbackType.Success);
      } catch (error) {
        if (error instanceof Refusal) setErrors((error.details.fields ?? {}) as FormikErrors<Values>);
        setFailed({ error, online: networkStore.getState().online });
        buzz(NotificationFeedbackType.Error);
      }
    },
  });

  const focus = (name: string): void => inputs.current.get(name)?.focus();
  const set = (name: string, value: unknown): void => void formik.setFieldValue(name, value);

  const submit = (): void => {
    if (sending.current) return;
    sending.current = true;
    setFailed(null);
    const { faults = {} } = checkInput(schema, formik.values);
    const firstRefused = Object.keys(formik.values).find((name) => name in faults);
    if (firstRefused) focus(firstRefused);
    void formik.submitForm().finally(() => {
      sending.current = false;
    });
  };

  const field = (name: string): FieldProps => {
    const { value, error, touched } = formik.getFieldMeta(name);
    // A field that was only passed through is not scolded until the form is submitted.
    const judged = touched && (value !== '' || formik.submitCount > 0);
    return {
      ref: (input) => void inputs.current.set(name, input),
      value,
      error: judged && error ? faultText(error, t) : undefined,
      onChangeText: (text) => set(name, text),
      onBlur: () => void formik.setFieldTouched(name),
    };
  };

  return {
    values: formik.values,
    dirty: formik.dirty,
    busy: formik.isSubmitting,
    failure: failed && { text: failureText(failed.error, failed.online, t), reason: reasonOf(failed.error) },
    field,
    set,
    focus,
    submit,
    reset: (values) => {
      setFailed(null);
      formik.resetForm({ values });
    },
  };
}
