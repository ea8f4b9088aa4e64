import { formatStudioTime } from '@featherline/contract/formatting/studioTime';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { getPersonName } from '../../../../domain/appointments';
import { formatZonedDateTime } from '../../../../domain/zonedTime';
import { showToast } from '../../../components/common/ToastHost';
import { BookingTimeForm } from '../../../components/staff/bookings/BookingTimeForm';
import { useMoveAppointment } from '../../../hooks/staff/useStaffAppointments';
import { useStudio } from '../../../hooks/useStudio';
import type { StackScreenProps } from '../../../navigation/routes';

export function MoveAppointmentScreen({
  navigation,
  route,
}: StackScreenProps<'MoveAppointment'>): React.JSX.Element {
  const { appointment, clientId } = route.params;
  const { timeZone } = useStudio();
  const move = useMoveAppointment(appointment.id);

  return (
    <BookingTimeForm
      title="Move booking"
      subtitle={`${appointment.serviceName} for ${getPersonName(appointment)}, now ${formatZonedDateTime(appointment.start, timeZone)}`}
      clientId={clientId}
      slotsQuery={{
        serviceId: appointment.serviceId,
        replacedAppointmentId: appointment.id,
      }}
      initialValues={{
        staffId: appointment.staffId,
        date: getLocalDate(appointment.start, timeZone),
        start: formatStudioTime(appointment.start, timeZone),
      }}
      submitLabel="Move booking"
      onSubmit={({ staffId, start }) => move.mutateAsync({ staffId, start })}
      onSaved={({ start }) => {
        showToast(`Moved to ${formatZonedDateTime(start, timeZone)}`);
        navigation.goBack();
      }}
    />
  );
}
