import {
  formatCount,
  joinDetails,
} from '@featherline/contract/formatting/text';
import type { StaffMember } from '@featherline/contract/staffMembers';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { describeRole } from '../../../../domain/staffMembers';
import { Button } from '../../../components/common/Button';
import { Card, RowGroup } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { AccessSection } from '../../../components/staff/team/AccessSection';
import { TimeOffSection } from '../../../components/staff/team/TimeOffSection';
import { WeeklyHoursList } from '../../../components/studio/WeeklyHoursList';
import { useStaffMember } from '../../../hooks/staff/useStaffMembers';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { StackScreenProps } from '../../../navigation/routes';

function StaffMemberDetails({
  staffMember,
}: {
  staffMember: StaffMember;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentUser();

  return (
    <Screen
      title={staffMember.displayName}
      subtitle={joinDetails(describeRole(staffMember), staffMember.email)}
      isRefreshable
    >
      <Section
        title="Weekly hours"
        action={
          <Button
            label="Edit hours"
            variant="text"
            isCompact
            onPress={() =>
              navigation.navigate('WeeklyHoursForm', { staffMember })
            }
          />
        }
      >
        <Card>
          <WeeklyHoursList
            weeklyHours={staffMember.weeklyHours}
            closedLabel="Not working"
          />
        </Card>
      </Section>
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title="Name and services"
          subtitle={`Offers ${formatCount(staffMember.serviceIds.length, 'service')}`}
          onPress={() =>
            navigation.navigate('StaffMemberForm', { staffMember })
          }
        />
      </RowGroup>
      <TimeOffSection staffMember={staffMember} />
      {isAdmin && <AccessSection staffMember={staffMember} />}
    </Screen>
  );
}

export function StaffMemberScreen({
  route,
}: StackScreenProps<'StaffMember'>): React.JSX.Element {
  return (
    <QueryScreen<StaffMember>
      title="Artist"
      query={useStaffMember(route.params.staffId)}
    >
      {staffMember => <StaffMemberDetails staffMember={staffMember} />}
    </QueryScreen>
  );
}
