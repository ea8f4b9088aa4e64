import { FamilyMemberForm } from '../../../components/family/FamilyMemberForm';
import { useAddClientFamilyMember } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookFamilyMemberScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookFamilyMember'>): React.JSX.Element {
  const addFamilyMember = useAddClientFamilyMember(route.params.clientId);

  return (
    <FamilyMemberForm
      onSubmit={addFamilyMember.mutateAsync}
      onSaved={({ id: personId }) =>
        navigation.popTo('StaffBookPerson', { ...route.params, personId })
      }
    />
  );
}
