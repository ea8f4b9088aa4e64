import type { Appointment } from '@featherline/contract/appointments';
import type { Gap } from '@featherline/contract/schedule';
import type { StaffMember } from '@featherline/contract/staffMembers';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { getErrorMessage } from '../../../../data/ApiError';
import { formatZonedDateTime } from '../../../../domain/zonedTime';
import { useDaySchedule } from '../../../hooks/staff/useSchedule';
import { useMoveAppointment } from '../../../hooks/staff/useStaffAppointments';
import { useActiveStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useStudio } from '../../../hooks/useStudio';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { QueryBoundary } from '../../common/QueryBoundary';
import { Text } from '../../common/Text';
import { Sheet } from '../../sheets/Sheet';

interface ReassignSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

function describeAvailability(
  staffMember: StaffMember,
  appointment: Appointment,
  gaps: Gap[],
): string {
  const isFree = gaps.some(
    gap =>
      gap.staffId === staffMember.id &&
      gap.start <= appointment.start &&
      appointment.end <= gap.end,
  );
  return isFree ? 'Free at this time' : 'Busy or off at this time';
}

export function ReassignSheet({
  appointment,
  onClose,
}: ReassignSheetProps): React.JSX.Element {
  const { timeZone } = useStudio();
  const otherStaffMembers = useActiveStaffMembers().filter(
    ({ id, serviceIds }) =>
      id !== appointment.staffId && serviceIds.includes(appointment.serviceId),
  );
  const scheduleQuery = useDaySchedule({
    date: getLocalDate(appointment.start, timeZone),
  });
  const move = useMoveAppointment(appointment.id);

  return (
    <Sheet title="Reassign to" onClose={onClose}>
      <Text color="secondaryText">
        {otherStaffMembers.length > 0
          ? `The visit stays on ${formatZonedDateTime(appointment.start, timeZone)}.`
          : 'No other artist offers this service.'}
      </Text>
      <QueryBoundary query={scheduleQuery} skeletonHeights={[140]}>
        {({ gaps }) => (
          <RowGroup>
            {otherStaffMembers.map(staffMember => (
              <ListRow
                key={staffMember.id}
                leading={<Avatar name={staffMember.displayName} />}
                title={staffMember.displayName}
                subtitle={describeAvailability(staffMember, appointment, gaps)}
                disabled={move.isPending}
                onPress={() =>
                  move.mutate(
                    { staffId: staffMember.id },
                    { onSuccess: onClose },
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {move.isError && (
        <Notice tone="error" message={getErrorMessage(move.error)} />
      )}
      <Button label="Not now" variant="text" onPress={onClose} />
    </Sheet>
  );
}
