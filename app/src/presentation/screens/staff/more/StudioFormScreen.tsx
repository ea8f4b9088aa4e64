import { phoneSchema } from '@featherline/contract/common';
import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import {
  POLICY_MAX_LENGTH,
  studioDetailsSchema,
} from '@featherline/contract/studio';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { typedCoordinates } from '../../../../domain/typedInput';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  phoneInputProps,
  TextField,
} from '../../../components/forms/TextField';
import { useUpdateStudio } from '../../../hooks/staff/useUpdateStudio';
import { useStudio } from '../../../hooks/useStudio';

const formSchema = studioDetailsSchema
  .omit({ latitude: true, longitude: true })
  .extend({ phone: phoneSchema, coordinates: typedCoordinates });

export function StudioFormScreen(): React.JSX.Element {
  const {
    name,
    address,
    phone,
    latitude,
    longitude,
    cancellationPolicy,
    latePolicy,
  } = useStudio();
  const updateStudio = useUpdateStudio();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      address,
      cancellationPolicy,
      latePolicy,
      phone: formatPhoneNumber(phone),
      coordinates:
        latitude === null || longitude === null
          ? ''
          : `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`,
    },
  });
  const { control } = form;

  async function submitDetails({
    coordinates,
    ...details
  }: z.output<typeof formSchema>): Promise<void> {
    await updateStudio.mutateAsync({
      ...details,
      latitude: null,
      longitude: null,
      ...coordinates,
    });
  }

  return (
    <FormScreen
      title="Studio details"
      form={form}
      submitLabel="Save"
      savedMessage="Studio details saved"
      onSubmit={submitDetails}
    >
      <TextField
        control={control}
        name="name"
        label="Studio name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="street-address"
        hint="Directions use this, so include the city."
      />
      <TextField
        control={control}
        name="coordinates"
        label="Map pin (optional)"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        hint="Hold a finger on the studio in your maps app, and paste its coordinates."
      />
      <TextField
        {...phoneInputProps}
        control={control}
        name="phone"
        label="Phone number"
      />
      <TextField
        control={control}
        name="cancellationPolicy"
        label="Cancellation policy"
        characterLimit={POLICY_MAX_LENGTH}
      />
      <TextField
        control={control}
        name="latePolicy"
        label="Late policy"
        characterLimit={POLICY_MAX_LENGTH}
      />
    </FormScreen>
  );
}
