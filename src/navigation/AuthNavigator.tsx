import { CreateOrganisationScreen } from '../screens/auth/CreateOrganisationScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { PasswordRecoveryScreen } from '../screens/auth/PasswordRecoveryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { NO_HEADER, Stack } from './stack';

export function AuthNavigator(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="PasswordRecovery"
        component={PasswordRecoveryScreen}
      />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen
        name="CreateOrganisation"
        component={CreateOrganisationScreen}
      />
    </Stack.Navigator>
  );
}
