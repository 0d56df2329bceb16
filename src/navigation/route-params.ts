import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type EmployeeTabParams = {
  Home: undefined;
  History: { date: string } | undefined;
  Attendance: undefined;
  Privacy: undefined;
};

export type AdminTabParams = {
  LiveMap: undefined;
  People: undefined;
  Geofences: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** Every stack screen. Each session state mounts only its own. */
export type StackParams = {
  SignIn: undefined;
  PasswordRecovery: { email: string };
  Join: undefined;
  CreateOrganisation: undefined;

  Consent: undefined;
  PermissionSetup: undefined;
  EmployeeTabs: NavigatorScreenParams<EmployeeTabParams> | undefined;
  TrackingHealth: undefined;
  RouteViews: undefined;

  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
  /** `date` opens that day's route, at `time` when it is given. */
  EmployeeDetail: { userId: string; date?: string; time?: number };
  /** A null `geofenceId` adds one. */
  GeofenceEditor: { geofenceId: string | null };
  Alerts: undefined;
  Holidays: undefined;
  ReviewQueue: undefined;
  PayPeriods: undefined;

  DayDetail: { userId: string; date: string };
  Account: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
