import type { Appointment } from '@featherline/contract/appointments';
import { getBookingChoices } from '../../../domain/appointments';
import { AddToCalendarButton } from '../../components/appointments/AddToCalendarButton';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import { ChangeAppointmentButtons } from '../../components/appointments/ChangeAppointmentButtons';
import { PatchTestNotice } from '../../components/appointments/PatchTestNotice';
import { StatusBadge } from '../../components/appointments/StatusBadge';
import { BrowTryOnCard } from '../../components/brows/BrowTryOnCard';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Flex';
import { LabelledText } from '../../components/common/LabelledText';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { AppointmentReview } from '../../components/reviews/AppointmentReview';
import { DirectionsButton } from '../../components/studio/DirectionsButton';
import { StudioCard } from '../../components/studio/StudioCard';
import { useLatestAppointment } from '../../hooks/useAppointments';
import { useStartBooking } from '../../hooks/useBooking';
import { useServerTime } from '../../hooks/useServerTime';
import type { StackScreenProps } from '../../navigation/routes';

function UpcomingDetails({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  return (
    <>
      <Row wrap gap="sm">
        <AddToCalendarButton appointment={appointment} />
        <DirectionsButton grow />
      </Row>
      <PatchTestNotice appointment={appointment} />
      <LabelledText label="How to prepare" text={appointment.preparation} />
    </>
  );
}

function AppointmentDetails({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const startBooking = useStartBooking();
  const now = useServerTime();
  const isUpcoming =
    appointment.status === 'booked' && now < Date.parse(appointment.end);
  const hasStarted = now >= Date.parse(appointment.start);

  return (
    <Screen
      title="Your visit"
      titleAction={<StatusBadge appointment={appointment} />}
      isRefreshable
      footer={
        isUpcoming && !hasStarted ? (
          <ChangeAppointmentButtons appointment={appointment} />
        ) : (
          <Button
            label="Book again"
            requiresConnection
            onPress={() => startBooking(getBookingChoices(appointment))}
          />
        )
      }
    >
      {appointment.cancelledBy === 'staff' && (
        <Notice message="The studio cancelled this visit." />
      )}
      <AppointmentSummary appointment={appointment} />
      {isUpcoming && <UpcomingDetails appointment={appointment} />}
      {appointment.status === 'completed' && (
        <>
          <AppointmentReview appointment={appointment} />
          <LabelledText label="Aftercare" text={appointment.aftercare} />
        </>
      )}
      {appointment.browTryOn && (
        <BrowTryOnCard
          title="The look you chose"
          browTryOn={appointment.browTryOn}
        />
      )}
      <LabelledText label="Your notes" text={appointment.notes} />
      {isUpcoming && <StudioCard />}
    </Screen>
  );
}

export function AppointmentScreen({
  route,
}: StackScreenProps<'Appointment'>): React.JSX.Element {
  return (
    <QueryScreen
      title="Your visit"
      query={useLatestAppointment(route.params.appointmentId)}
    >
      {appointment => <AppointmentDetails appointment={appointment} />}
    </QueryScreen>
  );
}
