import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import Radar from 'lucide-react-native/icons/radar';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesSheet } from '../components/sheets/DiscardChangesSheet';
import { useReviewItems } from '../hooks/use-review-items';
import { GeofencesScreen } from '../screens/geofences/GeofencesScreen';
import { LiveMapScreen } from '../screens/live-map/LiveMapScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AdminTabBar } from './AdminTabBar';
import { createTabIcon } from './create-tab-icon';
import type { AdminTabParams, StackScreenProps } from './route-params';
import { NO_HEADER } from './stack';
import { useBackPress } from './use-back-press';

type TabName = keyof AdminTabParams;

const Tab = createBottomTabNavigator<AdminTabParams>();

const TAB_ICONS = {
  LiveMap: createTabIcon(MapIcon),
  People: createTabIcon(Users),
  Geofences: createTabIcon(Radar),
  Reports: createTabIcon(ChartColumn),
  Settings: createTabIcon(SettingsIcon),
};

/** A tab is never removed, so the guard of the Settings form's unsaved changes is here. */
export function AdminTabs({
  navigation,
}: StackScreenProps<'AdminTabs'>): JSX.Element {
  const { t } = useTranslation([
    'liveMap',
    'people',
    'geofences',
    'reports',
    'settings',
  ]);
  const reviewCount = useReviewItems().currentData?.length;
  const [hasUnsavedSettings, setHasUnsavedSettings] = useState(false);
  const [settingsFormKey, setSettingsFormKey] = useState(0);
  const [blockedTab, setBlockedTab] = useState<TabName | null>(null);

  useBackPress(() => setBlockedTab('LiveMap'), hasUnsavedSettings);

  function discardSettings(): void {
    setSettingsFormKey(settingsFormKey + 1);
    navigation.navigate('AdminTabs', { screen: blockedTab ?? 'LiveMap' });
  }

  return (
    <>
      <Tab.Navigator
        tabBar={props => <AdminTabBar {...props} />}
        screenOptions={({ route }) => ({
          ...NO_HEADER,
          tabBarIcon: TAB_ICONS[route.name],
        })}
        screenListeners={({ route }) => ({
          tabPress: event => {
            if (hasUnsavedSettings && route.name !== 'Settings') {
              event.preventDefault();
              setBlockedTab(route.name);
            }
          },
        })}
      >
        <Tab.Screen
          name="LiveMap"
          component={LiveMapScreen}
          options={{ title: t('liveMap:tab') }}
        />
        <Tab.Screen
          name="People"
          component={PeopleScreen}
          options={{ title: t('people:title') }}
        />
        <Tab.Screen
          name="Geofences"
          component={GeofencesScreen}
          options={{ title: t('geofences:title') }}
        />
        <Tab.Screen
          name="Reports"
          component={ReportsScreen}
          options={{
            title: t('reports:title'),
            tabBarBadge: reviewCount || undefined,
          }}
        />
        <Tab.Screen name="Settings" options={{ title: t('settings:title') }}>
          {() => (
            <SettingsScreen
              key={settingsFormKey}
              onDirtyChange={setHasUnsavedSettings}
            />
          )}
        </Tab.Screen>
      </Tab.Navigator>
      <DiscardChangesSheet
        isVisible={blockedTab !== null}
        onDiscard={discardSettings}
        onClose={() => setBlockedTab(null)}
      />
    </>
  );
}
