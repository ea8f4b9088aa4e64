import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import {
  CapsuleTabBar,
  createTabOptions,
} from '../components/navigation/CapsuleTabBar';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { ClientsScreen } from '../screens/staff/clients/ClientsScreen';
import { MoreScreen } from '../screens/staff/more/MoreScreen';
import { ServicesScreen } from '../screens/staff/services/ServicesScreen';
import { TeamScreen } from '../screens/staff/team/TeamScreen';
import { TodayScreen } from '../screens/staff/today/TodayScreen';
import type { StaffTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<StaffTabRoutes>();

export function StaffTabs(): React.JSX.Element {
  useDeviceSync();
  useNotificationTaps();

  return (
    <Tabs.Navigator tabBar={tabBarProps => <CapsuleTabBar {...tabBarProps} />}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions('Today', CalendarDays)}
      />
      <Tabs.Screen
        name="Clients"
        component={ClientsScreen}
        options={createTabOptions('Clients', BookUser)}
      />
      <Tabs.Screen
        name="Services"
        component={ServicesScreen}
        options={createTabOptions('Services', Sparkles)}
      />
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={createTabOptions('Team', Users)}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions('More', Ellipsis)}
      />
    </Tabs.Navigator>
  );
}
