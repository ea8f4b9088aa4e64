import type { Profile } from '@featherline/contract/users';
import {
  ProfileFields,
  useProfileForm,
} from '../../components/account/ProfileFields';
import { showToast } from '../../components/common/ToastHost';
import { FormScreen } from '../../components/forms/FormScreen';
import { useUpdateProfile } from '../../hooks/useAccount';
import type { StackScreenProps } from '../../navigation/routes';

export function ProfileFormScreen({
  navigation,
}: StackScreenProps<'ProfileForm'>): React.JSX.Element {
  const form = useProfileForm();
  const updateProfile = useUpdateProfile();

  async function submitProfile({
    firstName,
    lastName,
    phone,
    birthday,
  }: Profile): Promise<void> {
    await updateProfile.mutateAsync({ firstName, lastName, phone, birthday });
    showToast('Profile saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Your profile"
      form={form}
      submitLabel="Save"
      onSubmit={submitProfile}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
