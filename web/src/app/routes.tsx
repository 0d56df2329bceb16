import { Navigate, type RouteObject } from 'react-router';
import { CrashPage } from '../components/feedback/CrashPage';
import { AttendancePage } from '../pages/attendance/AttendancePage';
import { ReportsPage } from '../pages/reports/ReportsPage';
import { ApprovalsPage } from '../pages/review/ApprovalsPage';
import { ReviewPage } from '../pages/review/ReviewPage';
import { PATHS } from './paths';
import { SessionGate } from './SessionGate';

const pages: RouteObject[] = [
  { path: PATHS.reports, Component: ReportsPage },
  { path: PATHS.attendance, Component: AttendancePage },
  { path: PATHS.review, Component: ReviewPage },
  { path: PATHS.approvals, Component: ApprovalsPage },
  { path: '*', element: <Navigate to={PATHS.reports} replace /> },
];

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: CrashPage,
    // The inner boundary keeps the sidebar when a page throws.
    children: [{ ErrorBoundary: CrashPage, children: pages }],
  },
];
