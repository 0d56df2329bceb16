import type { JSX } from 'react';
import { Page } from '../../components/layout/Page';

export function ReportsPage(): JSX.Element {
  return <Page title="Reports">{null}</Page>;
}
