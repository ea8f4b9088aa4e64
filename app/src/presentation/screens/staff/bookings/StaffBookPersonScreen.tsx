import { labelsByRelation } from '../../../../domain/family';
import { PersonStep } from '../../../components/booking/PersonStep';
import { useClient } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookPersonScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookPerson'>): React.JSX.Element {
  const { clientId, personId = clientId } = route.params;
  const { data: client, error, refetch } = useClient(clientId);
  const persons = client?.persons.map(({ id, name, relation }) => ({
    id,
    name,
    description: relation ? labelsByRelation[relation] : 'Account holder',
  }));

  return (
    <PersonStep
      query={{ data: persons, error, refetch }}
      personId={personId}
      onSelect={selectedId => navigation.setParams({ personId: selectedId })}
      onAddFamilyMember={() =>
        navigation.navigate('StaffBookFamilyMember', route.params)
      }
      onContinue={() =>
        navigation.navigate('StaffBookService', { ...route.params, personId })
      }
    />
  );
}
