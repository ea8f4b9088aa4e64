import type { Appointment } from '@featherline/contract/appointments';
import type { ScheduledAppointment } from '@featherline/contract/schedule';
import { useAppointmentAction } from '../../../hooks/staff/useStaffAppointments';
import { Button } from '../../common/Button';
import { Row } from '../../common/Flex';
import { showErrorToast } from '../../common/ToastHost';
import { ConfirmedButton } from '../../sheets/ConfirmedButton';

export function OutcomeButtons({
  appointment,
}: {
  appointment: ScheduledAppointment;
}): React.JSX.Element {
  const action = useAppointmentAction(appointment.id);
  const buttonProps = {
    isCompact: true,
    grow: true,
    requiresConnection: true,
    disabled: action.isPending,
  };

  return (
    <Row wrap gap="sm">
      <Button
        {...buttonProps}
        label="Mark completed"
        onPress={() => action.mutate('complete', { onError: showErrorToast })}
      />
      <Button
        {...buttonProps}
        label="No-show"
        variant="secondary"
        onPress={() => action.mutate('no-show', { onError: showErrorToast })}
      />
    </Row>
  );
}

export function CorrectOutcomeButton({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const action = useAppointmentAction(appointment.id);
  const isCompleted = appointment.status === 'completed';
  const label = isCompleted ? 'Change to no-show' : 'Change to completed';

  return (
    <ConfirmedButton
      label={label}
      variant="secondary"
      isCompact
      confirmation={{
        title: `${label}?`,
        message: isCompleted
          ? 'The points for this visit will be taken back.'
          : 'The client will earn the points for this visit.',
        confirmLabel: 'Yes, change it',
        confirmVariant: 'primary',
        onConfirm: () =>
          action.mutateAsync(isCompleted ? 'no-show' : 'complete'),
      }}
    />
  );
}
