import type { SignInChannel } from '@featherline/contract/auth';
import { emailSchema, phoneSchema } from '@featherline/contract/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../common/Button';
import { FieldError } from '../forms/FieldFrame';
import {
  emailInputProps,
  phoneInputProps,
  TextField,
} from '../forms/TextField';
import { useFormSubmission } from '../forms/useFormSubmission';

const fieldsByChannel = {
  email: {
    schema: z.object({ identifier: emailSchema }),
    inputProps: { ...emailInputProps, label: 'E-mail address' },
  },
  phone: {
    schema: z.object({ identifier: phoneSchema }),
    inputProps: { ...phoneInputProps, label: 'Phone number' },
  },
};

interface IdentifierFormProps {
  channel: SignInChannel;
  onSubmit: (identifier: string) => Promise<unknown>;
}

/** Takes the e-mail address or phone number that a code is sent to. */
export function IdentifierForm({
  channel,
  onSubmit,
}: IdentifierFormProps): React.JSX.Element {
  const { schema, inputProps } = fieldsByChannel[channel];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { identifier: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(
    form,
    ({ identifier }) => onSubmit(identifier),
  );

  return (
    <>
      <TextField
        {...inputProps}
        control={form.control}
        name="identifier"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
