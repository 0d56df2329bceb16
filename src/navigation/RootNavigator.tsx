import { NavigationContainer } from '@react-navigation/native';
import { ProfileContext } from '../hooks/use-profile';
import { useRuntime } from '../hooks/use-runtime';
import { useStoreSelector } from '../redux/store-hooks';
import { getAccessKey } from '../services/session/session-state';
import { createNavigationTheme } from '../themes/navigation-theme';
import { useTheme } from '../themes/use-theme';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';
import { EmployeeNavigator } from './EmployeeNavigator';

/** The screens follow from the session. Nothing navigates after a sign-in. */
export function RootNavigator(): React.JSX.Element | null {
  const { device } = useRuntime();
  const theme = useTheme();
  const session = useStoreSelector(state => state.services.session);

  if (session.status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      key={getAccessKey(session)}
      theme={createNavigationTheme(theme)}
      onReady={() => void device.hideSplashScreen()}
    >
      {session.status === 'signedOut' ? (
        <AuthNavigator />
      ) : (
        <ProfileContext value={session.profile}>
          {session.profile.user.role === 'admin' ? (
            <AdminNavigator />
          ) : (
            <EmployeeNavigator />
          )}
        </ProfileContext>
      )}
    </NavigationContainer>
  );
}
