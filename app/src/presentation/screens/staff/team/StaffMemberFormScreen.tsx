import { createStaffMemberSchema } from '@featherline/contract/staffMembers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { TextField } from '../../../components/forms/TextField';
import { OfferedServicesField } from '../../../components/staff/team/OfferedServicesField';
import { ScheduleChangeForm } from '../../../components/staff/team/ScheduleChangeForm';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = createStaffMemberSchema
  .pick({ displayName: true, serviceIds: true })
  .required();

export function StaffMemberFormScreen({
  route,
}: StackScreenProps<'StaffMemberForm'>): React.JSX.Element {
  const { id: staffId, displayName, serviceIds } = route.params.staffMember;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, serviceIds },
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
      <OfferedServicesField control={form.control} name="serviceIds" />
    </ScheduleChangeForm>
  );
}
