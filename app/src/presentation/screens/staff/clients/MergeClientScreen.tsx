import type { Client } from '@featherline/contract/clients';
import { useState } from 'react';
import { getClientName } from '../../../../domain/clients';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { ClientSearchScreen } from '../../../components/staff/clients/ClientSearchScreen';
import { useMergeClient } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function MergeClientScreen({
  navigation,
  route,
}: StackScreenProps<'MergeClient'>): React.JSX.Element {
  const { client } = route.params;
  const merge = useMergeClient(client.id);
  const [account, setAccount] = useState<Client>();

  async function mergeInto(accountId: string): Promise<void> {
    await merge.mutateAsync(accountId);
    navigation.popTo('Client', { clientId: accountId });
  }

  return (
    <>
      <ClientSearchScreen
        title="Merge into"
        subtitle={`Find the account that ${getClientName(client)} signs in with.`}
        onSelect={setAccount}
      />
      {account && (
        <ConfirmationSheet
          title={`Merge into ${getClientName(account)}?`}
          message={`The visits, family, points, notes and patch tests of ${getClientName(client)} move to this account, and the old record is deleted. This can’t be undone.`}
          confirmLabel="Merge"
          onConfirm={() => mergeInto(account.id)}
          onClose={() => setAccount(undefined)}
        />
      )}
    </>
  );
}
