import { formatWeekday } from '@featherline/contract/formatting/hours';
import { getWeekday } from '@featherline/contract/time/localTime';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { NotificationPermissionNotice } from '../../../components/account/NotificationPermissionNotice';
import { StaffPicker } from '../../../components/booking/StaffPicker';
import { AddButton } from '../../../components/common/AddButton';
import { Row } from '../../../components/common/Flex';
import { IconButton } from '../../../components/common/IconButton';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { DayNavigator } from '../../../components/staff/today/DayNavigator';
import { DayOverview } from '../../../components/staff/today/DayOverview';
import { FlaggedNotice } from '../../../components/staff/today/FlaggedNotice';
import { SetupChecklist } from '../../../components/staff/today/SetupChecklist';
import { useDaySchedule } from '../../../hooks/staff/useSchedule';
import { useActiveStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useToday } from '../../../hooks/useServerTime';

export function TodayScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const today = useToday();
  // Without a chosen date, the screen follows today past midnight.
  const [date = today, setDate] = useState<string>();
  const [staffId, setStaffId] = useState<string>();
  const team = useActiveStaffMembers();
  const scheduleQuery = useDaySchedule({ date, staffId });

  function startBooking(): void {
    navigation.navigate('StaffBookClient', { date, staffId });
  }

  return (
    <Screen
      title={date === today ? 'Today' : formatWeekday(getWeekday(date))}
      isRefreshable
      titleAction={
        <Row gap="sm">
          {date !== today && (
            <IconButton
              icon={CalendarClock}
              label="Back to today"
              onPress={() => setDate(undefined)}
            />
          )}
          <AddButton label="New booking" onPress={startBooking} />
        </Row>
      }
    >
      <SetupChecklist />
      <FlaggedNotice />
      <DayNavigator date={date} onChange={setDate} />
      {team.length > 1 && (
        <StaffPicker
          anyLabel="All"
          staffProfiles={team}
          staffId={staffId}
          onSelect={setStaffId}
        />
      )}
      <QueryBoundary
        query={scheduleQuery}
        skeletonHeights={[66, 100, 100, 100]}
      >
        {schedule => <DayOverview schedule={schedule} onBook={startBooking} />}
      </QueryBoundary>
      <NotificationPermissionNotice />
    </Screen>
  );
}
