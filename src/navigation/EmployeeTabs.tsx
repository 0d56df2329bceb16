import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { createTabIcon } from './create-tab-icon';
import { EmployeeTabBar } from './EmployeeTabBar';
import type { EmployeeTabParams } from './route-params';
import { NO_HEADER } from './stack';

const Tabs = createBottomTabNavigator<EmployeeTabParams>();

export function EmployeeTabs(): JSX.Element {
  const { t } = useTranslation('home');
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      tabBar={props => <EmployeeTabBar {...props} />}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('tabs.home'), tabBarIcon: createTabIcon(House) }}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={{
          title: t('tabs.history'),
          tabBarIcon: createTabIcon(History),
        }}
      />
      <Tabs.Screen
        name="Attendance"
        component={AttendanceScreen}
        options={{
          title: t('tabs.attendance'),
          tabBarIcon: createTabIcon(CalendarCheck),
        }}
      />
      <Tabs.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{
          title: t('tabs.privacy'),
          tabBarIcon: createTabIcon(ShieldCheck),
        }}
      />
    </Tabs.Navigator>
  );
}
