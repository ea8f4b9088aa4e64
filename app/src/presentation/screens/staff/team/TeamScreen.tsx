import {
  formatCount,
  joinDetails,
} from '@featherline/contract/formatting/text';
import type { StaffMember } from '@featherline/contract/staffMembers';
import { useNavigation } from '@react-navigation/native';
import { describeRole } from '../../../../domain/staffMembers';
import { AddButton } from '../../../components/common/AddButton';
import { Avatar } from '../../../components/common/Avatar';
import { RowGroup } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { TimeOffSection } from '../../../components/staff/team/TimeOffSection';
import { useStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useCurrentUser } from '../../../hooks/useAccount';

function describeStaffMember(staffMember: StaffMember): string {
  const dayCount = new Set(staffMember.weeklyHours.map(shift => shift.day))
    .size;
  return joinDetails(
    describeRole(staffMember),
    dayCount === 0 ? 'No hours yet' : `${formatCount(dayCount, 'day')} a week`,
  );
}

export function TeamScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentUser();

  return (
    <Screen
      title="Team"
      titleAction={
        isAdmin && (
          <AddButton
            label="New artist"
            onPress={() => navigation.navigate('NewStaffMember')}
          />
        )
      }
      isRefreshable
    >
      <QueryBoundary query={useStaffMembers()} skeletonHeights={[280]}>
        {staffMembers => (
          <>
            <RowGroup>
              {staffMembers.map(staffMember => (
                <ListRow
                  key={staffMember.id}
                  leading={<Avatar name={staffMember.displayName} />}
                  title={staffMember.displayName}
                  subtitle={describeStaffMember(staffMember)}

                  onPress={() =>
                    navigation.navigate('StaffMember', {
                      staffId: staffMember.id,
                    })
                  }
                />
              ))}
            </RowGroup>
            <TimeOffSection />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
