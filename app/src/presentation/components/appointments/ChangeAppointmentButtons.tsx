import type { Appointment } from '@featherline/contract/appointments';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { getBookingChoices } from '../../../domain/appointments';
import { formatZonedDateTime } from '../../../domain/zonedTime';
import { useCancelAppointment } from '../../hooks/useAppointments';
import { useStartBooking } from '../../hooks/useBooking';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { useStudio } from '../../hooks/useStudio';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Flex';
import { Notice } from '../common/Notice';
import { Caption } from '../common/Text';
import { showToast } from '../common/ToastHost';
import { ConfirmedButton } from '../sheets/ConfirmedButton';

/** Reschedule and Cancel. Inside 24 hours, both show the studio's policy first. */
export function ChangeAppointmentButtons({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const { cancellationPolicy, timeZone } = useStudio();
  const now = useServerTime();
  const startBooking = useStartBooking();
  const { data: services } = useServices();
  const cancellation = useCancelAppointment();

  const isLate = now > Date.parse(appointment.freeCancellationUntil);
  const policyNotice = isLate && (
    <Notice
      tone="warning"
      title="The studio’s policy applies"
      message={cancellationPolicy}
    />
  );
  const rescheduleButtonProps = {
    label: 'Reschedule',
    variant: 'primary',
    grow: true,
  } as const;

  function startReschedule(): void {
    if (services?.every(({ id }) => id !== appointment.serviceId)) {
      showToast(
        `${appointment.serviceName} is no longer on the menu. Please call the studio to move this visit.`,
        'error',
      );
      return;
    }
    startBooking({
      ...getBookingChoices(appointment),
      replacedAppointmentId: appointment.id,
      notes: appointment.notes,
      earliestDate: getLocalDate(appointment.start, timeZone),
    });
  }

  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        {isLate ? (
          <ConfirmedButton
            {...rescheduleButtonProps}
            confirmation={{
              title: 'Reschedule at short notice?',
              message:
                'This visit is less than 24 hours away. It stays booked until you confirm a new time.',
              children: policyNotice,
              confirmLabel: 'Pick a new time',
              confirmVariant: 'primary',
              onConfirm: startReschedule,
            }}
          />
        ) : (
          <Button
            {...rescheduleButtonProps}
            requiresConnection
            onPress={startReschedule}
          />
        )}
        <ConfirmedButton
          label="Cancel visit"
          variant="destructive"
          grow
          confirmation={{
            title: 'Cancel this visit?',
            message: `${appointment.serviceName} on ${formatZonedDateTime(appointment.start, timeZone)} will be cancelled, and the time offered to others.`,
            children: policyNotice,
            confirmLabel: 'Yes, cancel it',
            dismissLabel: 'Keep visit',
            onConfirm: () => cancellation.mutateAsync(appointment.id),
          }}
        />
      </Row>
      {!isLate && (
        <Caption align="center">
          Free to change until{' '}
          {formatZonedDateTime(appointment.freeCancellationUntil, timeZone)}
        </Caption>
      )}
    </Column>
  );
}
