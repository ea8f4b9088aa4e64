import type { FamilyMember } from '@featherline/contract/familyMembers';
import { useNavigation } from '@react-navigation/native';
import { getErrorMessage, hasErrorCode } from '../../../data/ApiError';
import { useAppointments } from '../../hooks/useAppointments';
import { useRemoveFamilyMember } from '../../hooks/useFamily';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { Sheet } from '../sheets/Sheet';

interface RemoveFamilyMemberSheetProps {
  familyMember: FamilyMember;
  onRemoved: () => void;
  onClose: () => void;
}

/** Asks before removing. If upcoming appointments block the removal, it links to each. */
export function RemoveFamilyMemberSheet({
  familyMember,
  onRemoved,
  onClose,
}: RemoveFamilyMemberSheetProps): React.JSX.Element {
  const navigation = useNavigation();
  const removal = useRemoveFamilyMember();
  const { data: upcomingAppointments = [] } = useAppointments('upcoming');
  const blockingIds = hasErrorCode(
    removal.error,
    'family_member_has_appointments',
  )
    ? removal.error.details.appointmentIds
    : undefined;

  function openAppointment(appointmentId: string): void {
    onClose();
    navigation.navigate('Appointment', { appointmentId });
  }

  if (!blockingIds) {
    return (
      <ConfirmationSheet
        title={`Remove ${familyMember.firstName}?`}
        message="You won’t be able to book for them any more. Their past visits stay in your history."
        confirmLabel="Remove"
        onConfirm={() =>
          removal.mutateAsync(familyMember.id, { onSuccess: onRemoved })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`${familyMember.firstName} can’t be removed yet`}
      onClose={onClose}
    >
      <Notice tone="error" message={getErrorMessage(removal.error)} />
      {upcomingAppointments
        .filter(({ id }) => blockingIds.includes(id))
        .map(appointment => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            onPress={() => openAppointment(appointment.id)}
          />
        ))}
      <Button label="Close" variant="text" onPress={onClose} />
    </Sheet>
  );
}
