import type { Profile } from '@featherline/contract/users';
import {
  ProfileFields,
  useProfileForm,
} from '../../components/account/ProfileFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { useUpdateProfile } from '../../hooks/useAccount';

export function ProfileFormScreen(): React.JSX.Element {
  const form = useProfileForm();
  const updateProfile = useUpdateProfile();

  async function submitProfile({
    firstName,
    lastName,
    phone,
    birthday,
  }: Profile): Promise<void> {
    await updateProfile.mutateAsync({ firstName, lastName, phone, birthday });
  }

  return (
    <FormScreen
      title="Your profile"
      form={form}
      submitLabel="Save"
      savedMessage="Profile saved"
      onSubmit={submitProfile}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
