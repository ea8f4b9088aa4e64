import type { Appointment } from '@featherline/contract/appointments';
import { useNavigation } from '@react-navigation/native';
import { getPersonName } from '../../../../domain/appointments';
import { formatZonedDateTime } from '../../../../domain/zonedTime';
import { useAppointmentAction } from '../../../hooks/staff/useStaffAppointments';
import { useStudio } from '../../../hooks/useStudio';
import { Button } from '../../common/Button';
import { Row } from '../../common/Flex';
import { ConfirmedButton } from '../../sheets/ConfirmedButton';
import { useSheetState } from '../../sheets/useSheetState';
import { ReassignSheet } from './ReassignSheet';

/** Reassign, Move and Cancel for a booked appointment. */
export function ChangeBookingButtons({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const action = useAppointmentAction(appointment.id);
  const reassignSheet = useSheetState();
  const clientId = appointment.ownerId;
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    grow: true,
    requiresConnection: true,
  } as const;

  return (
    <Row wrap gap="sm">
      <Button {...buttonProps} label="Reassign" onPress={reassignSheet.open} />
      {clientId && (
        <Button
          {...buttonProps}
          label="Move"
          onPress={() =>
            navigation.navigate('MoveAppointment', { appointment, clientId })
          }
        />
      )}
      <ConfirmedButton
        {...buttonProps}
        label="Cancel"
        variant="destructive"
        confirmation={{
          title: 'Cancel this booking?',
          message: `${appointment.serviceName} for ${getPersonName(appointment)} on ${formatZonedDateTime(appointment.start, timeZone)}. Clients with an e-mail address or the app are told; please call anyone else.`,
          confirmLabel: 'Cancel booking',
          dismissLabel: 'Keep booking',
          onConfirm: () => action.mutateAsync('cancel'),
        }}
      />
      {reassignSheet.isOpen && (
        <ReassignSheet
          appointment={appointment}
          onClose={reassignSheet.close}
        />
      )}
    </Row>
  );
}
