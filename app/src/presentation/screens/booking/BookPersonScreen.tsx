import { formatFullName } from '@featherline/contract/formatting/text';
import { labelsByRelation } from '../../../domain/family';
import { PersonStep } from '../../components/booking/PersonStep';
import { useCurrentUser } from '../../hooks/useAccount';
import { useBookingDraft } from '../../hooks/useBooking';
import { useFamilyMembers } from '../../hooks/useFamily';
import type { StackScreenProps } from '../../navigation/routes';

export function BookPersonScreen({
  navigation,
}: StackScreenProps<'BookPerson'>): React.JSX.Element {
  const user = useCurrentUser();
  const { data: familyMembers, error, refetch } = useFamilyMembers();
  const [draft, updateDraft] = useBookingDraft();
  const persons = familyMembers && [
    { id: user.id, name: formatFullName(user), description: 'Myself' },
    ...familyMembers.map(member => ({
      id: member.id,
      name: formatFullName(member),
      description: labelsByRelation[member.relation],
    })),
  ];

  return (
    <PersonStep
      query={{ data: persons, error, refetch }}
      personId={draft.personId ?? user.id}
      onSelect={personId => updateDraft({ personId })}
      onAddFamilyMember={() =>
        navigation.navigate('FamilyMemberForm', { selectsForBooking: true })
      }
      onContinue={() => navigation.navigate('BookService')}
    />
  );
}
