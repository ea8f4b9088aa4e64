import type { AppointmentPeriod } from '@featherline/contract/appointments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { NoAppointmentsState } from '../../components/appointments/NoAppointmentsState';
import { PeriodTabs } from '../../components/appointments/PeriodTabs';
import { PagedListScreen } from '../../components/layout/PagedListScreen';
import { WaitlistSection } from '../../components/waitlist/WaitlistSection';
import { useAppointments } from '../../hooks/useAppointments';

export function AppointmentsScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');

  return (
    <PagedListScreen
      title="Visits"
      query={useAppointments(period)}
      header={<PeriodTabs period={period} onChange={setPeriod} />}
      renderItem={appointment => (
        <AppointmentCard
          appointment={appointment}
          onPress={() =>
            navigation.navigate('Appointment', {
              appointmentId: appointment.id,
            })
          }
        />
      )}
      emptyState={
        period === 'upcoming' ? (
          <NoAppointmentsState
            title="Nothing booked"
            message="Your upcoming visits will show here."
          />
        ) : (
          <NoAppointmentsState
            title="No past visits"
            message="After a visit, you can rate it or book it again from here."
          />
        )
      }
      footer={period === 'upcoming' && <WaitlistSection />}
    />
  );
}
