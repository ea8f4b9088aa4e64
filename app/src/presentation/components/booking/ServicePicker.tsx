import Sparkles from 'lucide-react-native/icons/sparkles';
import { formatServiceTerms, groupByCategory } from '../../../domain/services';
import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Flex';
import { OptionCard } from '../common/OptionCard';
import { QueryBoundary } from '../common/QueryBoundary';
import { Section } from '../common/Section';
import { Caption, Text } from '../common/Text';

interface ServicePickerProps {
  serviceId: string | undefined;
  onSelect: (serviceId: string) => void;
}

export function BookingClosedState(): React.JSX.Element {
  return (
    <EmptyState
      icon={Sparkles}
      title="Booking opens soon"
      message="The studio is getting its menu and hours ready. Please check back shortly."
    />
  );
}

export function ServicePicker({
  serviceId,
  onSelect,
}: ServicePickerProps): React.JSX.Element {
  return (
    <QueryBoundary query={useServices()} skeletonHeights={[104, 104, 104, 104]}>
      {services =>
        services.length === 0 ? (
          <BookingClosedState />
        ) : (
          groupByCategory(services).map(group => (
            <Section key={group.title} title={group.title}>
              {group.services.map(service => (
                <OptionCard
                  key={service.id}
                  isSelected={service.id === serviceId}
                  onSelect={() => onSelect(service.id)}
                >
                  <Column fill gap="xs">
                    <Text variant="bodyBold">{service.name}</Text>
                    {service.description !== '' && (
                      <Caption
                        numberOfLines={service.id === serviceId ? undefined : 2}
                      >
                        {service.description}
                      </Caption>
                    )}
                    <Text variant="captionBold" color="primary">
                      {formatServiceTerms(service)}
                    </Text>
                  </Column>
                </OptionCard>
              ))}
            </Section>
          ))
        )
      }
    </QueryBoundary>
  );
}
