import { formatServiceTerms } from '../../../domain/services';
import { useService } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Caption } from '../common/Text';
import { BookingStep } from './BookingStep';
import { ServicePicker } from './ServicePicker';

interface ServiceStepProps {
  serviceId: string | undefined;
  onSelect: (serviceId: string) => void;
  onContinue: (serviceId: string) => void;
}

export function ServiceStep({
  serviceId,
  onSelect,
  onContinue,
}: ServiceStepProps): React.JSX.Element {
  const service = useService(serviceId);

  return (
    <BookingStep
      stepNumber={2}
      title="Choose a service"
      footer={
        <>
          {service && (
            <Caption align="center" numberOfLines={2}>
              {service.name} · {formatServiceTerms(service)}
            </Caption>
          )}
          <Button
            label="Continue"
            disabled={!service}
            onPress={() => service && onContinue(service.id)}
          />
        </>
      }
    >
      <ServicePicker serviceId={serviceId} onSelect={onSelect} />
    </BookingStep>
  );
}
