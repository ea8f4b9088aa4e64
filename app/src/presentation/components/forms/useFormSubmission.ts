import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../../../data/ApiError';

interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Submits a form once at a time, and shows a server error beside the field that it names. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  // State would miss a second tap that arrives before the next render.
  const isSubmittingRef = useRef(false);

  function showError(error: unknown): void {
    const field = (
      error instanceof ApiError ? error.details.field : undefined
    ) as FieldPath<Input> | undefined;
    const isFormField =
      field !== undefined && form.getValues(field) !== undefined;
    form.setError(
      isFormField ? field : 'root',
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await form.handleSubmit(values => onSubmit(values).catch(showError))();
    isSubmittingRef.current = false;
  }

  return {
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.message,
  };
}
