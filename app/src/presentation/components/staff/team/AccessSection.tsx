import type { StaffMember } from '@featherline/contract/staffMembers';
import { useNavigation } from '@react-navigation/native';
import { useAffectedAppointments } from '../../../hooks/staff/useSchedule';
import { useUpdateStaffAccess } from '../../../hooks/staff/useStaffMembers';
import { Button } from '../../common/Button';
import { Row } from '../../common/Flex';
import { QueryBoundary } from '../../common/QueryBoundary';
import { Section } from '../../common/Section';
import { showErrorToast } from '../../common/ToastHost';
import { ConfirmationSheet } from '../../sheets/ConfirmationSheet';
import { ConfirmedButton } from '../../sheets/ConfirmedButton';
import { useSheetState } from '../../sheets/useSheetState';
import { AffectedList } from './AffectedList';

function DeactivationSheet({
  staffMember,
  onClose,
}: {
  staffMember: StaffMember;
  onClose: () => void;
}): React.JSX.Element {
  const navigation = useNavigation();
  const updateAccess = useUpdateStaffAccess(staffMember.id);
  const affectedQuery = useAffectedAppointments({
    type: 'staff_member',
    staffId: staffMember.id,
    changes: { active: false },
  });

  async function deactivateMember(): Promise<void> {
    await updateAccess.mutateAsync({ active: false });
    if (affectedQuery.data?.length !== 0) {
      navigation.navigate('FlaggedAppointments');
    }
  }

  return (
    <ConfirmationSheet
      title={`Deactivate ${staffMember.displayName}?`}
      message="They lose staff access at once and can’t be booked. Their upcoming bookings stay until you reassign, move or cancel each."
      confirmLabel="Yes, deactivate"
      onConfirm={deactivateMember}
      onClose={onClose}
    >
      <QueryBoundary query={affectedQuery} skeletonHeights={[80]}>
        {appointments => <AffectedList appointments={appointments} />}
      </QueryBoundary>
    </ConfirmationSheet>
  );
}

/** The controls that only an admin has. */
export function AccessSection({
  staffMember,
}: {
  staffMember: StaffMember;
}): React.JSX.Element {
  const { displayName, isAdmin } = staffMember;
  const updateAccess = useUpdateStaffAccess(staffMember.id);
  const deactivationSheet = useSheetState();

  return (
    <Section title="Access">
      {staffMember.active ? (
        <Row wrap gap="sm">
          <ConfirmedButton
            label={isAdmin ? 'Remove admin' : 'Make admin'}
            variant="secondary"
            isCompact
            grow
            confirmation={{
              title: isAdmin
                ? `Remove admin rights from ${displayName}?`
                : `Make ${displayName} an admin?`,
              message:
                'Admins add and deactivate staff, and edit the studio’s details.',
              confirmLabel: 'Yes, change it',
              confirmVariant: 'primary',
              onConfirm: () => updateAccess.mutateAsync({ isAdmin: !isAdmin }),
            }}
          />
          <Button
            label="Deactivate"
            variant="destructive"
            isCompact
            grow
            requiresConnection
            onPress={deactivationSheet.open}
          />
        </Row>
      ) : (
        <Button
          label="Reactivate"
          requiresConnection
          isLoading={updateAccess.isPending}
          onPress={() =>
            updateAccess.mutate({ active: true }, { onError: showErrorToast })
          }
        />
      )}
      {deactivationSheet.isOpen && (
        <DeactivationSheet
          staffMember={staffMember}
          onClose={deactivationSheet.close}
        />
      )}
    </Section>
  );
}
