import { type Client, SEARCH_MAX_LENGTH } from '@featherline/contract/clients';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useClients } from '../../../hooks/staff/useClients';
import { AddButton } from '../../common/AddButton';
import { Divider } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Input } from '../../forms/TextField';
import { PagedListScreen } from '../../layout/PagedListScreen';
import type { ScreenTitleProps } from '../../layout/ScreenTitle';
import { ClientRow } from './ClientRow';

interface ClientSearchScreenProps extends ScreenTitleProps {
  onSelect: (client: Client) => void;
  onAdd?: () => void;
}

export function ClientSearchScreen({
  onSelect,
  onAdd,
  ...titleProps
}: ClientSearchScreenProps): React.JSX.Element {
  const [search, setSearch] = useState('');

  return (
    <PagedListScreen
      {...titleProps}
      titleAction={onAdd && <AddButton label="New client" onPress={onAdd} />}
      query={useClients(search.trim())}
      header={
        <Input
          aria-label="Search clients"
          placeholder="Search name, phone or e-mail"
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={SEARCH_MAX_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
      }
      Separator={Divider}
      renderItem={client => (
        <ClientRow client={client} onPress={() => onSelect(client)} />
      )}
      emptyState={
        <EmptyState
          icon={UserSearch}
          title="No one matches"
          message="Check the spelling, or try a phone number."
          action={
            onAdd && {
              label: 'Add a new client',
              requiresConnection: true,
              onPress: onAdd,
            }
          }
        />
      }
    />
  );
}
