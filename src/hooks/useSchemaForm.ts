import { useMutation } from '@tanstack/react-query';
import { type FormikValues, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type * as z from 'zod';
import { getFieldErrors } from '../../domain/fieldErrors';
import { getValidationMessage } from '../utils/errorMessage';
import { useLateErrorToast } from './useLateErrorToast';

interface SchemaFormOptions<Values, Result> {
  schema: z.ZodType<Values>;
  initialValues: Values;
  /** Receives the values as `schema` normalises them. */
  onSubmit(values: Values): Promise<Result>;
  /** Not called when the user has left the form in the meantime. */
  onSuccess?(result: Result): void;
}

export interface FormSubmission {
  isDirty: boolean;
  isSubmitting: boolean;
  isSubmitted: boolean;
  hasFieldErrors: boolean;
  submitError: Error | null;
  submitForm(): void;
}

export interface SchemaForm<Values> extends FormSubmission {
  values: Values;
  setValue<Name extends keyof Values & string>(
    name: Name,
    value: Values[Name],
  ): void;
  /** Returns the field's translated error, once the user has tried to submit. */
  getErrorMessage(name: keyof Values & string): string | undefined;
}

/** Formik, validated by a `domain/` schema whose issue messages are `validation.*` keys. */
export function useSchemaForm<Values extends FormikValues, Result>({
  schema,
  initialValues,
  onSubmit,
  onSuccess,
}: SchemaFormOptions<Values, Result>): SchemaForm<Values> {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: (values: Values) => onSubmit(values),
    onError: useLateErrorToast(),
  });
  // A second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);

  const formik = useFormik({
    initialValues,
    validate(values) {
      const result = schema.safeParse(values);
      return result.success ? {} : getFieldErrors(result.error);
    },
    onSubmit(values) {
      if (isInFlightRef.current) {
        return;
      }
      isInFlightRef.current = true;
      // Formik does not apply the schema's transforms, so the values are parsed again.
      mutation.mutate(schema.parse(values), {
        onSettled: () => {
          isInFlightRef.current = false;
        },
      });
    },
  });

  // An effect, so that navigation in onSuccess follows the render that disables useDiscardConfirmation.
  const reportSuccess = useEffectEvent(() => {
    if (mutation.isSuccess) {
      onSuccess?.(mutation.data);
    }
  });
  useEffect(() => reportSuccess(), [mutation.status, mutation.submittedAt]);

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: mutation.isPending,
    isSubmitted: mutation.isSuccess,
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    submitError: mutation.error,
    setValue(name, value) {
      if (mutation.isError) {
        mutation.reset();
      }
      formik.setFieldValue(name, value);
    },
    getErrorMessage(name) {
      const { error, touched } = formik.getFieldMeta(name);
      if (!touched || error === undefined) {
        return undefined;
      }
      return getValidationMessage(error, t);
    },
    submitForm() {
      Keyboard.dismiss();
      formik.submitForm();
    },
  };
}
