import { useState, type JSX } from 'react';
import { Skeleton } from '../components/feedback/Skeleton';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { useRuntime } from '../hooks/use-runtime';
import { TrackingContext, useTracking } from '../hooks/use-tracking';
import { useStoreSelector } from '../redux/store-hooks';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DayDetailScreen } from '../screens/attendance/DayDetailScreen';
import { ConsentScreen } from '../screens/consent/ConsentScreen';
import { useConsentPrompt } from '../screens/consent/use-consent-prompt';
import { hasUngrantedPermission } from '../screens/permissions/permission-checks';
import { PermissionSetupScreen } from '../screens/permissions/PermissionSetupScreen';
import { TrackingHealthScreen } from '../screens/permissions/TrackingHealthScreen';
import { RouteViewsScreen } from '../screens/privacy/RouteViewsScreen';
import { EmployeeTabs } from './EmployeeTabs';
import { NO_HEADER, Stack } from './stack';

const HOME_SKELETON_HEIGHTS = [260, 76, 88, 124];

/** Consent comes first, then the permissions that it leads to, then the tabs. */
function EmployeeStack(): JSX.Element {
  const { tracking } = useRuntime();
  const { consentStatus, permissions } = useTracking();
  const { isPromptVisible } = useConsentPrompt();
  const [isSetupPending, setIsSetupPending] = useState(false);

  function giveConsent(): Promise<void> {
    setIsSetupPending(hasUngrantedPermission(permissions));
    return tracking.giveConsent();
  }

  function renderScreens(): JSX.Element {
    if (isPromptVisible) {
      return (
        <Stack.Screen name="Consent">
          {() => <ConsentScreen onAgree={giveConsent} />}
        </Stack.Screen>
      );
    }
    if (isSetupPending && consentStatus === 'given') {
      return (
        <Stack.Screen name="PermissionSetup">
          {() => (
            <PermissionSetupScreen onFinish={() => setIsSetupPending(false)} />
          )}
        </Stack.Screen>
      );
    }
    return (
      <>
        <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="TrackingHealth" component={TrackingHealthScreen} />
        <Stack.Screen name="RouteViews" component={RouteViewsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      {renderScreens()}
    </Stack.Navigator>
  );
}

export function EmployeeNavigator(): JSX.Element {
  const snapshot = useStoreSelector(state => state.services.tracking);
  if (snapshot === null) {
    return (
      <ScrollScreen>
        <Skeleton heights={HOME_SKELETON_HEIGHTS} />
      </ScrollScreen>
    );
  }
  return (
    <TrackingContext value={snapshot}>
      <EmployeeStack />
    </TrackingContext>
  );
}
