import type { JSX } from 'react';
import { Page } from '../../components/layout/Page';

export function ApprovalsPage(): JSX.Element {
  return <Page title="Approvals">{null}</Page>;
}
