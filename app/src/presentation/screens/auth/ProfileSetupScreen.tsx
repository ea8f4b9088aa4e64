import { Keyboard } from 'react-native';
import {
  ProfileFields,
  useProfileForm,
} from '../../components/account/ProfileFields';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignIn';

export function ProfileSetupScreen(): React.JSX.Element {
  const form = useProfileForm();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();

  return (
    <FormScreen
      title="About you"
      subtitle="So we know who to expect."
      form={form}
      submitLabel="Save and continue"
      onSubmit={updateProfile.mutateAsync}
      // The navigator replaces this screen once the profile is complete.
      onSaved={() => Keyboard.dismiss()}
    >
      <ProfileFields form={form} />
      <SwitchField
        control={form.control}
        name="remindersOn"
        label="Remind me about visits"
        description="24 hours and 2 hours before each one."
      />
      <Button
        label="Use another account"
        variant="text"
        isCompact
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </FormScreen>
  );
}
