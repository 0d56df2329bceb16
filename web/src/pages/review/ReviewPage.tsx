import type { JSX } from 'react';
import { Page } from '../../components/layout/Page';

export function ReviewPage(): JSX.Element {
  return <Page title="Review">{null}</Page>;
}
