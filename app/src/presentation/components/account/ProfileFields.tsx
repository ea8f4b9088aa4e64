import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import { type Profile, profileSchema } from '@featherline/contract/users';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useCurrentUser } from '../../hooks/useAccount';
import { phoneInputProps, TextField } from '../forms/TextField';
import { BirthdayField } from './BirthdayField';

type ProfileForm = UseFormReturn<Profile, unknown, Profile>;

export function useProfileForm(): ProfileForm {
  const { firstName, lastName, phone, birthday, remindersOn } =
    useCurrentUser();
  return useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      firstName,
      lastName,
      phone: formatPhoneNumber(phone),
      birthday,
      remindersOn,
    },
  });
}

export function ProfileFields({
  form: { control, setFocus },
}: {
  form: ProfileForm;
}): React.JSX.Element {
  const nameInputProps = {
    autoCapitalize: 'words',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <>
      <TextField
        {...nameInputProps}
        control={control}
        name="firstName"
        label="First name"
        autoComplete="given-name"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <TextField
        {...nameInputProps}
        control={control}
        name="lastName"
        label="Last name"
        autoComplete="family-name"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        {...phoneInputProps}
        control={control}
        name="phone"
        label="Phone number"
        hint="So the studio can reach you about a visit."
      />
      <BirthdayField
        control={control}
        name="birthday"
        hint="We add points to your balance every birthday."
      />
    </>
  );
}
