import type { JSX } from 'react';
import { usePushMessages } from '../hooks/use-push-messages';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { DayDetailScreen } from '../screens/attendance/DayDetailScreen';
import { EmployeeDetailScreen } from '../screens/employees/EmployeeDetailScreen';
import { GeofenceEditorScreen } from '../screens/geofences/GeofenceEditorScreen';
import { PayPeriodsScreen } from '../screens/review/PayPeriodsScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { HolidaysScreen } from '../screens/settings/HolidaysScreen';
import { AdminTabs } from './AdminTabs';
import { NO_HEADER, Stack } from './stack';

export function AdminNavigator(): JSX.Element {
  usePushMessages();
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="AdminTabs" component={AdminTabs} />
      <Stack.Screen name="EmployeeDetail" component={EmployeeDetailScreen} />
      <Stack.Screen name="GeofenceEditor" component={GeofenceEditorScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="PayPeriods" component={PayPeriodsScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
