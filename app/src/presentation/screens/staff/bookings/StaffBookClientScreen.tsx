import { ClientSearchScreen } from '../../../components/staff/clients/ClientSearchScreen';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookClientScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookClient'>): React.JSX.Element {
  return (
    <ClientSearchScreen
      title="Book for"
      onSelect={client =>
        navigation.navigate('StaffBookPerson', {
          ...route.params,
          clientId: client.id,
        })
      }
      onAdd={() => navigation.navigate('ClientForm', { booking: route.params })}
    />
  );
}
