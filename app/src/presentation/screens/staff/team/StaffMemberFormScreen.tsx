import { updateStaffMemberSchema } from '@featherline/contract/staffMembers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  emailInputProps,
  TextField,
} from '../../../components/forms/TextField';
import { OfferedServicesField } from '../../../components/staff/team/OfferedServicesField';
import { ScheduleChangeForm } from '../../../components/staff/team/ScheduleChangeForm';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = updateStaffMemberSchema.required({
  displayName: true,
  serviceIds: true,
});

export function StaffMemberFormScreen({
  route,
}: StackScreenProps<'StaffMemberForm'>): React.JSX.Element {
  const {
    id: staffId,
    displayName,
    serviceIds,
    email,
    claimed,
  } = route.params.staffMember;
  const editableEmail =
    useCurrentUser().isAdmin && !claimed && email ? email : undefined;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, serviceIds, email: editableEmail },
  });

  return (
    <ScheduleChangeForm
      title="Name and services"
      form={form}
      buildChange={changes => ({ type: 'staff_member', staffId, changes })}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name that clients see"
        autoCapitalize="words"
      />
      {editableEmail && (
        <TextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label="E-mail address"
          autoComplete="off"
          hint="You can correct this until they first sign in."
        />
      )}
      <OfferedServicesField control={form.control} name="serviceIds" />
    </ScheduleChangeForm>
  );
}
