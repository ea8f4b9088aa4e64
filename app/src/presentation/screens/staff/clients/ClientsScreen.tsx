import { useNavigation } from '@react-navigation/native';
import { ClientSearchScreen } from '../../../components/staff/clients/ClientSearchScreen';

export function ClientsScreen(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <ClientSearchScreen
      title="Clients"
      onSelect={client =>
        navigation.navigate('Client', { clientId: client.id })
      }
      onAdd={() => navigation.navigate('ClientForm', {})}
    />
  );
}
