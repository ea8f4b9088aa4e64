import { ServiceStep } from '../../components/booking/ServiceStep';
import { useBookingDraft } from '../../hooks/useBooking';
import { usePrefetchDraftSlots } from '../../hooks/useSlots';
import type { StackScreenProps } from '../../navigation/routes';

export function BookServiceScreen({
  navigation,
}: StackScreenProps<'BookService'>): React.JSX.Element {
  const [draft, updateDraft] = useBookingDraft();
  usePrefetchDraftSlots();

  return (
    <ServiceStep
      serviceId={draft.serviceId}
      // The chosen artist may not offer the new service.
      onSelect={serviceId =>
        updateDraft({ serviceId, staffId: undefined, date: undefined })
      }
      onContinue={serviceId => navigation.navigate('BookTime', { serviceId })}
    />
  );
}
