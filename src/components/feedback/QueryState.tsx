import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Query } from '../../hooks/combine-queries';
import { getQueryView } from '../../hooks/query-view';
import { useErrorText } from '../../hooks/use-error-text';
import { SPACING } from '../../themes/tokens';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: Query<Data>;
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
  const view = getQueryView(query);

  switch (view.type) {
    case 'loading':
      return (
        <View style={hasGutters && styles.gutters}>
          <Skeleton heights={skeletonHeights} />
        </View>
      );
    case 'failure':
      return (
        <EmptyState
          {...FAILURE_APPEARANCES[view.kind]}
          title={t(`failure.${view.kind}`)}
          message={getErrorText(query.error)}
        >
          {view.canRetry && (
            <PillButton
              variant="secondary"
              label={t('retry')}
              onPress={query.refetch}
            />
          )}
        </EmptyState>
      );
    case 'data':
      return (
        <>
          {view.refreshFailure !== null && (
            <View style={hasGutters && styles.gutters}>
              <Notice
                {...FAILURE_APPEARANCES[view.refreshFailure]}
                message={t('failure.outdated')}
                action={
                  <PillButton
                    variant="link"
                    label={t('retry')}
                    onPress={query.refetch}
                  />
                }
              />
            </View>
          )}
          {children(view.data)}
        </>
      );
  }
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
