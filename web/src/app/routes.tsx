import { Navigate, type RouteObject } from 'react-router';
import { CrashPage, PanelCrashPage } from '../components/feedback/CrashPage';
import { AlertsPage } from '../pages/alerts/AlertsPage';
import { AttendancePage } from '../pages/attendance/AttendancePage';
import { ConsentPage } from '../pages/consent/ConsentPage';
import { EmployeePage } from '../pages/employee/EmployeePage';
import { GeofenceEditorPage } from '../pages/geofences/GeofenceEditorPage';
import { GeofencesPage } from '../pages/geofences/GeofencesPage';
import { BulkInvitePage } from '../pages/invites/BulkInvitePage';
import { InvitesPage } from '../pages/invites/InvitesPage';
import { LiveMapPage } from '../pages/live-map/LiveMapPage';
import { MembersPage } from '../pages/people/MembersPage';
import { PeopleLayout } from '../pages/people/PeopleLayout';
import { ReportsPage } from '../pages/reports/ReportsPage';
import { ApprovalsPage } from '../pages/review/ApprovalsPage';
import { ReviewPage } from '../pages/review/ReviewPage';
import { HolidaysPage } from '../pages/settings/HolidaysPage';
import { SettingsLayout } from '../pages/settings/SettingsLayout';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { TeamsPage } from '../pages/teams/TeamsPage';
import { PATHS } from './paths';
import { SessionGate } from './SessionGate';

const pages: RouteObject[] = [
  { path: PATHS.liveMap, Component: LiveMapPage },
  {
    Component: PeopleLayout,
    children: [
      { path: PATHS.people, Component: MembersPage },
      { path: PATHS.teams, Component: TeamsPage },
      { path: PATHS.invites, Component: InvitesPage },
    ],
  },
  { path: PATHS.bulkInvite, Component: BulkInvitePage },
  { path: `${PATHS.people}/:userId/:view`, Component: EmployeePage },
  { path: PATHS.geofences, Component: GeofencesPage },
  { path: PATHS.newGeofence, Component: GeofenceEditorPage },
  { path: `${PATHS.geofences}/:geofenceId`, Component: GeofenceEditorPage },
  { path: PATHS.alerts, Component: AlertsPage },
  { path: PATHS.reports, Component: ReportsPage },
  { path: PATHS.attendance, Component: AttendancePage },
  { path: PATHS.review, Component: ReviewPage },
  { path: PATHS.approvals, Component: ApprovalsPage },
  { path: PATHS.consent, Component: ConsentPage },
  {
    Component: SettingsLayout,
    children: [
      { path: PATHS.settings, Component: SettingsPage },
      { path: PATHS.holidays, Component: HolidaysPage },
    ],
  },
  { index: true, element: <Navigate to={PATHS.liveMap} replace /> },
  { path: '*', element: <Navigate to={PATHS.liveMap} replace /> },
];

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: PanelCrashPage,
    // The inner boundary keeps the sidebar when a page throws.
    children: [{ ErrorBoundary: CrashPage, children: pages }],
  },
];
