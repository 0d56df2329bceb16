import { Button, Skeleton, Stack } from '@mantine/core';
import { CloudOff, Lock, TriangleAlert } from 'lucide-react';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../../../src/hooks/combine-queries';
import { useErrorText } from '../../../../src/hooks/use-error-text';
import { getFailureKind } from '../../../../src/services/firebase/connection-reason';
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
  query: { currentData, error, isFetching, refetch },
  skeletonHeights = ROW_HEIGHTS,
  children,
}: QueryStateProps<Data>): JSX.Element {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const kind = error === undefined || isFetching ? null : getFailureKind(error);
  const retryButton = (
    <Button variant="default" onClick={() => refetch()}>
      {t('retry')}
    </Button>
  );

  if (kind === 'forbidden' || (kind !== null && currentData === undefined)) {
    return (
      <EmptyState
        {...FAILURE_APPEARANCES[kind]}
        title={t(`failure.${kind}`)}
        message={getErrorText(error)}
      >
        {kind !== 'forbidden' && retryButton}
      </EmptyState>
    );
  }
  if (currentData === undefined) {
    return (
      <Stack role="progressbar" aria-label={t('loading')} gap="xs">
        {skeletonHeights.map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
      </Stack>
    );
  }
  return (
    <>
      {kind !== null && (
        <Notice {...FAILURE_APPEARANCES[kind]} action={retryButton}>
          {t('failure.outdated')}
        </Notice>
      )}
      {children(currentData)}
    </>
  );
}
