import { useNavigation } from '@react-navigation/native';
import { AppointmentSummary } from '../../../components/appointments/AppointmentSummary';
import { StatusBadge } from '../../../components/appointments/StatusBadge';
import { BrowTryOnCard } from '../../../components/brows/BrowTryOnCard';
import { RowGroup } from '../../../components/common/Card';
import { Column } from '../../../components/common/Flex';
import { LabelledText } from '../../../components/common/LabelledText';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Section } from '../../../components/common/Section';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ChangeBookingButtons } from '../../../components/staff/bookings/ChangeBookingButtons';
import {
  CorrectOutcomeButton,
  OutcomeButtons,
} from '../../../components/staff/bookings/OutcomeButtons';
import { PatchTestBadge } from '../../../components/staff/bookings/PatchTestBadge';
import { ClientRow } from '../../../components/staff/clients/ClientRow';
import { PersonRecords } from '../../../components/staff/clients/PersonRecords';
import { CallButton } from '../../../components/studio/CallButton';
import { useClient } from '../../../hooks/staff/useClients';
import { useStaffAppointment } from '../../../hooks/staff/useStaffAppointments';
import { useServerTime } from '../../../hooks/useServerTime';
import type { StackScreenProps } from '../../../navigation/routes';

function ClientSection({
  clientId,
  personId,
}: {
  clientId: string;
  personId: string | null;
}): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <QueryBoundary query={useClient(clientId)} skeletonHeights={[200]}>
      {client => (
        <Section title="Client">
          <RowGroup>
            <ClientRow
              client={client}
              onPress={() => navigation.navigate('Client', { clientId })}
            />
          </RowGroup>
          <CallButton phoneNumber={client.phone} />
          {client.persons
            .filter(({ id }) => id === personId)
            .map(person => (
              <PersonRecords
                key={person.id}
                clientId={clientId}
                person={person}
              />
            ))}
        </Section>
      )}
    </QueryBoundary>
  );
}

export function StaffAppointmentScreen({
  route,
}: StackScreenProps<'StaffAppointment'>): React.JSX.Element {
  const now = useServerTime();

  return (
    <QueryScreen
      title="Booking"
      query={useStaffAppointment(route.params.appointmentId)}
    >
      {appointment => (
        <Screen
          title="Booking"
          titleAction={<StatusBadge appointment={appointment} />}
          isRefreshable
        >
          <PatchTestBadge status={appointment.patchTestStatus} />
          <AppointmentSummary appointment={appointment} />
          {appointment.status === 'booked' && (
            <Column gap="sm">
              {Date.parse(appointment.start) <= now && (
                <OutcomeButtons appointment={appointment} />
              )}
              <ChangeBookingButtons appointment={appointment} />
            </Column>
          )}
          {(appointment.status === 'completed' ||
            appointment.status === 'no_show') && (
            <CorrectOutcomeButton appointment={appointment} />
          )}
          <LabelledText label="Client’s note" text={appointment.notes} />
          {appointment.browTryOn && (
            <BrowTryOnCard
              title="The look they chose"
              browTryOn={appointment.browTryOn}
            />
          )}
          {appointment.ownerId && (
            <ClientSection
              clientId={appointment.ownerId}
              personId={appointment.personId}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
