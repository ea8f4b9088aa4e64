import { createStaffMemberSchema } from '@featherline/contract/staffMembers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  emailInputProps,
  TextField,
} from '../../../components/forms/TextField';
import { OfferedServicesField } from '../../../components/staff/team/OfferedServicesField';
import { useCreateStaffMember } from '../../../hooks/staff/useStaffMembers';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = createStaffMemberSchema
  .pick({ email: true, displayName: true, serviceIds: true })
  .required();

export function NewStaffMemberScreen({
  navigation,
}: StackScreenProps<'NewStaffMember'>): React.JSX.Element {
  const createMember = useCreateStaffMember();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: '', serviceIds: [] },
  });

  return (
    <FormScreen
      title="New artist"
      subtitle="You’ll set their hours next."
      form={form}
      submitLabel="Add to team"
      onSubmit={createMember.mutateAsync}
      onSaved={({ id: staffId }) =>
        navigation.replace('StaffMember', { staffId })
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name that clients see"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label="E-mail address"
        autoComplete="off"
        hint="Whoever signs in with this address gets staff access."
      />
      <OfferedServicesField control={form.control} name="serviceIds" />
    </FormScreen>
  );
}
