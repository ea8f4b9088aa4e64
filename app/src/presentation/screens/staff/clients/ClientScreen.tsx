import type { AppointmentPeriod } from '@featherline/contract/appointments';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import {
  formatContactDetails,
  getClientName,
} from '../../../../domain/clients';
import { AppointmentCard } from '../../../components/appointments/AppointmentCard';
import { PeriodTabs } from '../../../components/appointments/PeriodTabs';
import { EmptyState } from '../../../components/common/EmptyState';
import { Section } from '../../../components/common/Section';
import { PagedListScreen } from '../../../components/layout/PagedListScreen';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { ClientOverview } from '../../../components/staff/clients/ClientOverview';
import {
  useClient,
  useClientAppointments,
} from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function ClientScreen({
  navigation,
  route,
}: StackScreenProps<'Client'>): React.JSX.Element {
  const { clientId } = route.params;
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const appointmentsQuery = useClientAppointments(clientId, period);

  return (
    <QueryScreen title="Client" query={useClient(clientId)}>
      {client => (
        <PagedListScreen
          title={getClientName(client)}
          subtitle={formatContactDetails(client)}
          query={appointmentsQuery}
          header={
            <>
              <ClientOverview client={client} />
              <Section title="Visits">
                <PeriodTabs period={period} onChange={setPeriod} />
              </Section>
            </>
          }
          renderItem={appointment => (
            <AppointmentCard
              appointment={appointment}
              onPress={() =>
                navigation.navigate('StaffAppointment', {
                  appointmentId: appointment.id,
                })
              }
            />
          )}
          emptyState={
            <EmptyState
              icon={CalendarDays}
              title={`No ${period} visits`}
              message="Visits for them and their family show here."
            />
          }
        />
      )}
    </QueryScreen>
  );
}
