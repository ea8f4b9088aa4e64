import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../common/Button';
import { Screen, type ScreenProps } from '../layout/Screen';
import { FieldError } from './FieldFrame';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useFormSubmission } from './useFormSubmission';

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<
  ScreenProps,
  'footer'
> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<unknown>;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): React.JSX.Element {
  const { submit, isSubmitting, errorMessage } = useFormSubmission(
    form,
    onSubmit,
  );

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            requiresConnection
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
