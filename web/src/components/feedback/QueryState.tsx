import { Button, Skeleton, Stack } from '@mantine/core';
import { CloudOff, Lock, TriangleAlert } from 'lucide-react';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../../../src/hooks/combine-queries';
import { getQueryView } from '../../../../src/hooks/query-view';
import { useErrorText } from '../../../../src/hooks/use-error-text';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

const FAILURE_APPEARANCES = {
  offline: { icon: CloudOff, tone: 'neutral' },
  forbidden: { icon: Lock, tone: 'danger' },
  error: { icon: TriangleAlert, tone: 'warning' },
} as const;

const ROW_HEIGHTS = [40, 52, 52, 52, 52, 52];

/** Shows `children` once there is data, and otherwise why there is none. */
export function QueryState<Data>({
  query,
  skeletonHeights = ROW_HEIGHTS,
  children,
}: QueryStateProps<Data>): JSX.Element {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const view = getQueryView(query);
  const retryButton = (
    <Button variant="default" onClick={() => query.refetch()}>
      {t('retry')}
    </Button>
  );

  switch (view.type) {
    case 'loading':
      return (
        <Stack role="progressbar" aria-label={t('loading')} gap="xs">
          {skeletonHeights.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </Stack>
      );
    case 'failure':
      return (
        <EmptyState
          {...FAILURE_APPEARANCES[view.kind]}
          title={t(`failure.${view.kind}`)}
          message={getErrorText(query.error)}
        >
          {view.canRetry && retryButton}
        </EmptyState>
      );
    case 'data':
      return (
        <>
          {view.refreshFailure !== null && (
            <Notice
              {...FAILURE_APPEARANCES[view.refreshFailure]}
              action={retryButton}
            >
              {t('failure.outdated')}
            </Notice>
          )}
          {children(view.data)}
        </>
      );
  }
}
