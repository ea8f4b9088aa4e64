import type { Client } from '@featherline/contract/clients';
import {
  formatContactDetails,
  getClientName,
} from '../../../../domain/clients';
import { Avatar } from '../../common/Avatar';
import { ListRow } from '../../common/ListRow';

export function ClientRow({
  client,
  onPress,
}: {
  client: Client;
  onPress: () => void;
}): React.JSX.Element {
  const name = getClientName(client);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatContactDetails(client)}
      onPress={onPress}
    />
  );
}
