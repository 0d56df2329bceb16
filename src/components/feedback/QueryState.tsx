import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks/use-error-text';
import { SPACING } from '../../themes/tokens';
import { PillButton } from '../buttons/PillButton';
import { getFailureKind } from '../../services/firebase/connection-reason';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query hook's result that decides what to show. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeletonHeights?: readonly number[];
  /** Pads the skeleton and the error notice, when the parent has no gutters. */
  hasGutters?: boolean;
  children: (data: Data) => ReactNode;
}

const FAILURE_APPEARANCES = {
  offline: { icon: CloudOff, tone: 'neutral' },
  forbidden: { icon: Lock, tone: 'danger' },
  error: { icon: TriangleAlert, tone: 'warning' },
} as const;

/** Shows `children` once there is data, and otherwise why there is none. */
export function QueryState<Data>({
  query,
  skeletonHeights,
  hasGutters = false,
  children,
}: QueryStateProps<Data>): JSX.Element {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText();
  const { currentData, error, isFetching, refetch } = query;
  const kind = error === undefined || isFetching ? null : getFailureKind(error);

  if (kind === 'forbidden' || (kind !== null && currentData === undefined)) {
    return (
      <EmptyState
        {...FAILURE_APPEARANCES[kind]}
        title={t(`failure.${kind}`)}
        message={getErrorText(error)}
      >
        {kind !== 'forbidden' && (
          <PillButton
            variant="secondary"
            label={t('retry')}
            onPress={refetch}
          />
        )}
      </EmptyState>
    );
  }
  if (currentData === undefined) {
    return (
      <View style={hasGutters && styles.gutters}>
        <Skeleton heights={skeletonHeights} />
      </View>
    );
  }
  return (
    <>
      {kind !== null && (
        <View style={hasGutters && styles.gutters}>
          <Notice
            {...FAILURE_APPEARANCES[kind]}
            message={t('failure.outdated')}
            action={
              <PillButton variant="link" label={t('retry')} onPress={refetch} />
            }
          />
        </View>
      )}
      {children(currentData)}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
