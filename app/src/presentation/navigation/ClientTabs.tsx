import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import {
  createTabOptions,
  renderCapsuleTabBar,
} from '../components/navigation/CapsuleTabBar';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { ClientTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<ClientTabRoutes>();

export function ClientTabs(): React.JSX.Element {
  return (
    <Tabs.Navigator tabBar={renderCapsuleTabBar}>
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
    </Tabs.Navigator>
  );
}
