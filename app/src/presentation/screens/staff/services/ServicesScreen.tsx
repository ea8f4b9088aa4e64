import type { Service } from '@featherline/contract/services';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  formatServiceTerms,
  groupByCategory,
} from '../../../../domain/services';
import { AddButton } from '../../../components/common/AddButton';
import { Badge } from '../../../components/common/Badge';
import { RowGroup } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Section } from '../../../components/common/Section';
import { Screen } from '../../../components/layout/Screen';
import { useAllServices } from '../../../hooks/staff/useServiceMenu';
import { useStaffMembers } from '../../../hooks/staff/useStaffMembers';

function ServiceRow({ service }: { service: Service }): React.JSX.Element {
  const navigation = useNavigation();
  const isUnassigned = useStaffMembers().data?.every(
    ({ active, serviceIds }) => !active || !serviceIds.includes(service.id),
  );

  return (
    <ListRow
      title={service.name}
      subtitle={formatServiceTerms(service)}
      trailing={
        service.active ? (
          isUnassigned && <Badge label="No artist" tone="warning" />
        ) : (
          <Badge label="Hidden" tone="neutral" />
        )
      }
      onPress={() => navigation.navigate('ServiceForm', { service })}
    />
  );
}

export function ServicesScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const addAction = {
    label: 'New service',
    onPress: () => navigation.navigate('ServiceForm', {}),
  };

  return (
    <Screen
      title="Services"
      subtitle="Choose who offers each one in Team."
      titleAction={<AddButton {...addAction} />}
      isRefreshable
    >
      <QueryBoundary
        query={useAllServices()}
        skeletonHeights={[24, 280, 24, 210]}
      >
        {services =>
          services.length === 0 ? (
            <EmptyState
              icon={Sparkles}
              title="The menu is empty"
              message="Add what clients can book, with its length and price."
              action={{ ...addAction, label: 'Add a service' }}
            />
          ) : (
            groupByCategory(services).map(group => (
              <Section key={group.title} title={group.title}>
                <RowGroup>
                  {group.services.map(service => (
                    <ServiceRow key={service.id} service={service} />
                  ))}
                </RowGroup>
              </Section>
            ))
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
