import { isCancel } from 'axios';
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { describeErrorCode } from '../i18n/errorMessages';
import { getRefusal } from '../services/apiErrors';

export interface FormSubmission {
  /** Validates and sends the form. It does nothing while a send is in progress. */
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Whether the last submit was sent successfully. */
  isSent: boolean;
  /** The last failure, unless it is shown under a field. */
  error: unknown;
}

/** Connects a form to its request. A server field error appears under the field of that name. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
): FormSubmission {
  const [error, setError] = useState<unknown>();
  const [isSent, setIsSent] = useState(false);
  const isInProgress = useRef(false);

  function showFailure(failure: unknown) {
    const fieldError = getRefusal(failure)?.fieldErrors?.[0];
    const field = fieldError?.field as FieldPath<Input> | undefined;
    if (fieldError && field && form.getValues(field) !== undefined) {
      const message = describeErrorCode(fieldError.code, fieldError.limit);
      form.setError(field, { message }, { shouldFocus: true });
    } else if (!isCancel(failure)) {
      setError(failure);
    }
  }

  async function submitForm() {
    if (isInProgress.current) {
      return;
    }
    isInProgress.current = true;
    setError(undefined);
    setIsSent(false);
    await form.handleSubmit(values =>
      sendValues(values).then(() => setIsSent(true), showFailure),
    )();
    isInProgress.current = false;
  }

  return {
    submit: () => void submitForm(),
    isSubmitting: form.formState.isSubmitting,
    isDirty: form.formState.isDirty,
    isSent,
    error,
  };
}
