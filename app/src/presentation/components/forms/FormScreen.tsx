import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../common/Button';
import { showToast } from '../common/ToastHost';
import { Screen, type ScreenProps } from '../layout/Screen';
import { FieldError } from './FieldFrame';
import { navigateUnguarded, UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useFormSubmission } from './useFormSubmission';

interface FormScreenProps<
  Input extends FieldValues,
  Output,
  Result,
> extends Omit<ScreenProps, 'footer'> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<Result>;
  /** The toast after a save. */
  savedMessage?: string;
  /** Navigates after a save. Defaults to going back. */
  onSaved?: (result: Result) => void;
}

export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  submitLabel,
  onSubmit,
  savedMessage,
  onSaved,
  children,
  ...screenProps
}: FormScreenProps<Input, Output, Result>): React.JSX.Element {
  const navigation = useNavigation();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(
    form,
    async values => {
      const result = await onSubmit(values);
      if (savedMessage) {
        showToast(savedMessage);
      }
      navigateUnguarded(() =>
        onSaved ? onSaved(result) : navigation.goBack(),
      );
    },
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
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={isSubmitting}
      />
    </Screen>
  );
}
