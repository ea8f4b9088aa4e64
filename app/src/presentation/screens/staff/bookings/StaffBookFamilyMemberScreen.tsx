import type { FamilyMemberDetails } from '@featherline/contract/familyMembers';
import { FamilyMemberForm } from '../../../components/family/FamilyMemberForm';
import { useAddClientFamilyMember } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookFamilyMemberScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookFamilyMember'>): React.JSX.Element {
  const addFamilyMember = useAddClientFamilyMember(route.params.clientId);

  async function submitDetails(details: FamilyMemberDetails): Promise<void> {
    const { id: personId } = await addFamilyMember.mutateAsync(details);
    navigation.popTo('StaffBookPerson', { ...route.params, personId });
  }

  return <FamilyMemberForm onSubmit={submitDetails} />;
}
