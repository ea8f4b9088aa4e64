import {
  formatFullName,
  formatNumber,
  formatPhoneNumber,
} from '@featherline/contract/formatting/text';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAppointments } from '../../hooks/useAppointments';
import { useFamilyMembers } from '../../hooks/useFamily';
import type { ClientTabRoutes } from '../../navigation/routes';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Flex';
import { SummaryCard } from '../common/SummaryCard';
import { Text } from '../common/Text';

function formatItemCount(items: unknown[] | undefined): string {
  return items ? formatNumber(items.length) : '–';
}

export function AccountSummary(): React.JSX.Element {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: upcomingAppointments } = useAppointments('upcoming');
  const { data: familyMembers } = useFamilyMembers();

  function openTab(screen: keyof ClientTabRoutes): void {
    navigation.navigate('ClientTabs', { screen });
  }

  return (
    <>
      <Row gap="lg">
        <Avatar name={formatFullName(user)} size={64} />
        <Column fill gap="none">
          <Text variant="heading">{formatFullName(user)}</Text>
          <Text color="secondaryText">
            {user.email ?? formatPhoneNumber(user.signInPhone)}
          </Text>
        </Column>
      </Row>
      <Column>
        <Row>
          <SummaryCard
            icon={CalendarDays}
            value={formatItemCount(upcomingAppointments)}
            label="Upcoming"
            onPress={() => openTab('Visits')}
          />
          <SummaryCard
            icon={Users}
            value={formatItemCount(familyMembers)}
            label="In your family"
            onPress={() => navigation.navigate('Family')}
          />
        </Row>
        <Row>
          <SummaryCard
            icon={Gift}
            value={formatNumber(user.points)}
            label="Points"
            onPress={() => openTab('Rewards')}
          />
          <SummaryCard
            icon={Award}
            value={user.tier}
            label="Membership"
            onPress={() => openTab('Rewards')}
          />
        </Row>
      </Column>
    </>
  );
}
