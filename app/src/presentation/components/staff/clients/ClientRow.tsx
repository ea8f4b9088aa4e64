import type { Client } from '@featherline/contract/clients';
import {
  formatContactDetails,
  getClientName,
} from '../../../../domain/clients';
import { useStudio } from '../../../hooks/useStudio';
import { Avatar } from '../../common/Avatar';
import { ListRow } from '../../common/ListRow';

export function ClientRow({
  client,
  onPress,
}: {
  client: Client;
  onPress: () => void;
}): React.JSX.Element {
  const { country } = useStudio();
  const name = getClientName(client);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatContactDetails(client, country)}
      onPress={onPress}
    />
  );
}
