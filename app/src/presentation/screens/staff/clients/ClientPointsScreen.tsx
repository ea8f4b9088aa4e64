import {
  formatCount,
  joinDetails,
} from '@featherline/contract/formatting/text';
import Gift from 'lucide-react-native/icons/gift';
import { getClientName } from '../../../../domain/clients';
import { Button } from '../../../components/common/Button';
import { Divider } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Row } from '../../../components/common/Flex';
import { PagedListScreen } from '../../../components/layout/PagedListScreen';
import { PointsEntryRow } from '../../../components/rewards/PointsEntryRow';
import { useClient, useClientPoints } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function ClientPointsScreen({
  navigation,
  route,
}: StackScreenProps<'ClientPoints'>): React.JSX.Element {
  const { clientId } = route.params;
  const { data: client } = useClient(clientId);

  return (
    <PagedListScreen
      title={client ? formatCount(client.points, 'point') : 'Points'}
      subtitle={client && joinDetails(getClientName(client), client.tier)}
      query={useClientPoints(clientId)}
      header={
        <Row wrap gap="sm">
          <Button
            label="Redeem"
            isCompact
            grow
            requiresConnection
            onPress={() =>
              navigation.navigate('PointsChangeForm', {
                clientId,
                reason: 'redeem',
              })
            }
          />
          <Button
            label="Adjust"
            variant="secondary"
            isCompact
            grow
            requiresConnection
            onPress={() =>
              navigation.navigate('PointsChangeForm', {
                clientId,
                reason: 'adjust',
              })
            }
          />
        </Row>
      }
      Separator={Divider}
      renderItem={entry => <PointsEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={Gift}
          title="No points yet"
          message="Their first completed visit starts the balance."
        />
      }
    />
  );
}
