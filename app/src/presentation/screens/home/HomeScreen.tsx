import { NotificationPermissionNotice } from '../../components/account/NotificationPermissionNotice';
import { NoAppointmentsState } from '../../components/appointments/NoAppointmentsState';
import { Card } from '../../components/common/Card';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { NextAppointmentCard } from '../../components/home/NextAppointmentCard';
import { PointsCard } from '../../components/home/PointsCard';
import { SuggestionCard } from '../../components/home/SuggestionCard';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAppointments } from '../../hooks/useAppointments';
import { useStudio } from '../../hooks/useStudio';
import { useSuggestion } from '../../hooks/useSuggestion';

export function HomeScreen(): React.JSX.Element {
  const user = useCurrentUser();
  const studio = useStudio();
  const upcomingQuery = useAppointments('upcoming');
  const suggestion = useSuggestion().data?.suggestion;

  return (
    <Screen
      title={`Hello, ${user.firstName}`}
      subtitle={studio.name}
      isRefreshable
    >
      <QueryBoundary query={upcomingQuery} skeletonHeights={[260]}>
        {([nextAppointment]) =>
          nextAppointment ? (
            <NextAppointmentCard appointment={nextAppointment} />
          ) : (
            <Card>
              <NoAppointmentsState
                title="No visits yet"
                message="Choose a service and a time that suits you."
              />
            </Card>
          )
        }
      </QueryBoundary>
      <HomeShortcuts />
      {suggestion && <SuggestionCard suggestion={suggestion} />}
      <PointsCard />
      {upcomingQuery.data?.some(({ reminders }) => reminders.length > 0) && (
        <NotificationPermissionNotice />
      )}
    </Screen>
  );
}
