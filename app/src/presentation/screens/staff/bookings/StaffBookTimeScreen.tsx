import { joinDetails } from '@featherline/contract/formatting/text';
import { getPersonName } from '../../../../domain/appointments';
import { formatServiceTerms } from '../../../../domain/services';
import { formatZonedDateTime } from '../../../../domain/zonedTime';
import {
  BOOKING_STEP_COUNT,
  BookingToolbar,
} from '../../../components/booking/BookingToolbar';
import { showToast } from '../../../components/common/ToastHost';
import { BookingTimeForm } from '../../../components/staff/bookings/BookingTimeForm';
import { useCreateStaffBooking } from '../../../hooks/staff/useStaffAppointments';
import { useActiveStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useToday } from '../../../hooks/useServerTime';
import { useService } from '../../../hooks/useServices';
import { useStudio } from '../../../hooks/useStudio';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffBookTimeScreen({
  navigation,
  route,
}: StackScreenProps<'StaffBookTime'>): React.JSX.Element {
  const { clientId, personId, serviceId, date, staffId } = route.params;
  const { timeZone } = useStudio();
  const today = useToday();
  const service = useService(serviceId);
  const firstStaffMember = useActiveStaffMembers().find(({ serviceIds }) =>
    serviceIds.includes(serviceId),
  );
  const createBooking = useCreateStaffBooking();

  return (
    <BookingTimeForm
      toolbar={<BookingToolbar stepNumber={BOOKING_STEP_COUNT} />}
      title="Pick a time"
      subtitle={
        service && joinDetails(service.name, formatServiceTerms(service))
      }
      clientId={clientId}
      slotsQuery={{ serviceId, personId }}
      initialValues={{
        staffId: staffId ?? firstStaffMember?.id ?? '',
        date: date ?? today,
        start: '',
      }}
      hasNotes
      submitLabel="Book visit"
      onSubmit={bookingTime =>
        createBooking.mutateAsync({
          ...bookingTime,
          ownerId: clientId,
          personId,
          serviceId,
        })
      }
      onSaved={appointment => {
        showToast(
          `${getPersonName(appointment)} is booked for ${formatZonedDateTime(appointment.start, timeZone)}`,
        );
        navigation.popToTop();
      }}
    />
  );
}
