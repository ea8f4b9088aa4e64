import type { Appointment } from '@featherline/contract/appointments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Column } from '../../../components/common/Flex';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Section } from '../../../components/common/Section';
import { showErrorToast } from '../../../components/common/ToastHost';
import { Screen } from '../../../components/layout/Screen';
import { BookingCard } from '../../../components/staff/bookings/BookingCard';
import { ChangeBookingButtons } from '../../../components/staff/bookings/ChangeBookingButtons';
import { OutcomeButtons } from '../../../components/staff/bookings/OutcomeButtons';
import { useFlaggedAppointments } from '../../../hooks/staff/useSchedule';
import { useAppointmentAction } from '../../../hooks/staff/useStaffAppointments';
import type { StackScreenProps } from '../../../navigation/routes';

function ConflictingBooking({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const action = useAppointmentAction(appointment.id);
  return (
    <BookingCard appointment={appointment} showsDate>
      <Column gap="xs">
        <ChangeBookingButtons appointment={appointment} />
        <Button
          label="Keep as booked"
          variant="text"
          isCompact
          requiresConnection
          isLoading={action.isPending}
          onPress={() => action.mutate('keep', { onError: showErrorToast })}
        />
      </Column>
    </BookingCard>
  );
}

export function FlaggedAppointmentsScreen({
  navigation,
}: StackScreenProps<'FlaggedAppointments'>): React.JSX.Element {
  return (
    <Screen title="Needs attention" isRefreshable>
      <QueryBoundary query={useFlaggedAppointments()}>
        {({ conflicting, overdue }) => (
          <>
            {conflicting.length > 0 && (
              <Section title="Affected by a schedule change">
                {conflicting.map(appointment => (
                  <ConflictingBooking
                    key={appointment.id}
                    appointment={appointment}
                  />
                ))}
              </Section>
            )}
            {overdue.length > 0 && (
              <Section title="Did these visits happen?">
                {overdue.map(appointment => (
                  <BookingCard
                    key={appointment.id}
                    appointment={appointment}
                    showsDate
                  >
                    <OutcomeButtons appointment={appointment} />
                  </BookingCard>
                ))}
              </Section>
            )}
            {conflicting.length + overdue.length === 0 && (
              <EmptyState
                icon={CircleCheck}
                title="All sorted"
                message="No booking needs a decision."
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
