import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserRound from 'lucide-react-native/icons/user-round';
import {
  CapsuleTabBar,
  createTabOptions,
} from '../components/navigation/CapsuleTabBar';
import { useAppointments } from '../hooks/useAppointments';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePointsHistory } from '../hooks/useRewards';
import { useWaitlist } from '../hooks/useWaitlist';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { TryBrowsScreen } from '../screens/brows/TryBrowsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { ThemeContext, useTheme } from '../theme/ThemeProvider';
import { themes } from '../theme/themes';
import type { ClientTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<ClientTabRoutes>();

/** Loads the data that must be readable offline even if its screen was never opened. */
function useOfflineData(): void {
  useAppointments('past');
  usePointsHistory();
  useWaitlist();
}

/** The camera screen is dark in both themes, so the tab bar over it is too. */
function ClientTabBar(tabBarProps: BottomTabBarProps): React.JSX.Element {
  const theme = useTheme();
  const { routes, index } = tabBarProps.state;
  return (
    <ThemeContext
      value={routes[index]?.name === 'TryBrows' ? themes.dark : theme}
    >
      <CapsuleTabBar {...tabBarProps} />
    </ThemeContext>
  );
}

export function ClientTabs(): React.JSX.Element {
  useOfflineData();
  useDeviceSync();
  useNotificationTaps();
  return (
    <Tabs.Navigator tabBar={tabBarProps => <ClientTabBar {...tabBarProps} />}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', House)}
      />
      <Tabs.Screen
        name="Visits"
        component={AppointmentsScreen}
        options={createTabOptions('Visits', CalendarDays)}
      />
      <Tabs.Screen
        name="TryBrows"
        component={TryBrowsScreen}
        options={createTabOptions('Try brows', ScanFace)}
      />
      <Tabs.Screen
        name="Rewards"
        component={RewardsScreen}
        options={createTabOptions('Rewards', Gift)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions('Account', UserRound)}
      />
    </Tabs.Navigator>
  );
}
