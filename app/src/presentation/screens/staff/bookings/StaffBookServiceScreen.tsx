import { useState } from 'react';
import { ServiceStep } from '../../../components/booking/ServiceStep';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookServiceScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookService'>): React.JSX.Element {
  const [serviceId, setServiceId] = useState<string>();

  return (
    <ServiceStep
      serviceId={serviceId}
      onSelect={setServiceId}
      onContinue={selectedId =>
        navigation.navigate('StaffBookTime', {
          ...route.params,
          serviceId: selectedId,
        })
      }
    />
  );
}
