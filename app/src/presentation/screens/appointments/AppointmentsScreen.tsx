import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { NoAppointmentsState } from '../../components/appointments/NoAppointmentsState';
import { PagedListScreen } from '../../components/layout/PagedListScreen';
import { useAppointments } from '../../hooks/useAppointments';

export function AppointmentsScreen(): React.JSX.Element {
  return (
    <PagedListScreen
      title="Visits"
      query={useAppointments('upcoming')}
      renderItem={appointment => <AppointmentCard appointment={appointment} />}
      emptyState={
        <NoAppointmentsState
          title="Nothing booked"
          message="Your upcoming visits will show here."
        />
      }
    />
  );
}
