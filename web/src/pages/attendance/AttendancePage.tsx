import type { JSX } from 'react';
import { Page } from '../../components/layout/Page';

export function AttendancePage(): JSX.Element {
  return <Page title="Attendance">{null}</Page>;
}
