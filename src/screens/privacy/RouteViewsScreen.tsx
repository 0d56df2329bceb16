import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RouteView } from '../../../domain/schemas/consent';
import { Avatar } from '../../components/badges/Avatar';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { Divider } from '../../components/lists/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { replaceQueryData } from '../../hooks/combine-queries';
import { useFormatters } from '../../hooks/use-formatters';
import { useGetRouteViewsQuery } from '../../redux/endpoints/privacy-endpoints';
import { SPACING } from '../../themes/tokens';

const PAGE_SIZE = 50;

interface RouteViewItemProps {
  view: RouteView;
}

function RouteViewItem({
  view: { viewerName, date, viewedAt },
}: RouteViewItemProps): JSX.Element {
  const { t } = useTranslation('privacy');
  const { formatDate, formatDateTime } = useFormatters();
  const subject =
    date === null
      ? t('views.export')
      : t('views.route', { date: formatDate(date, 'short') });
  return (
    <ListRow
      leading={<Avatar name={viewerName} />}
      title={viewerName}
      subtitle={`${subject}\n${t('views.viewedAt', { date: formatDateTime(viewedAt) })}`}
    />
  );
}

export function RouteViewsScreen(): JSX.Element {
  const { t } = useTranslation('privacy');
  const bottomInset = useBottomInset();
  const [viewCount, setViewCount] = useState(PAGE_SIZE);
  const query = useGetRouteViewsQuery(viewCount);

  function renderViews(views: RouteView[]): JSX.Element {
    if (views.length === 0) {
      return (
        <ScreenEmptyState
          icon={EyeOff}
          title={t('views.emptyTitle')}
          message={t('views.explanation')}
        />
      );
    }
    return (
      <FlashList
        data={views}
        keyExtractor={view => view.id}
        renderItem={({ item }) => <RouteViewItem view={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Notice message={t('views.explanation')} />}
        ListHeaderComponentStyle={styles.listHeader}
        onEndReached={() =>
          views.length >= viewCount && setViewCount(viewCount + PAGE_SIZE)
        }
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottomInset,
        }}
      />
    );
  }

  // `data` keeps the shorter list on screen while the longer one loads.
  return (
    <Screen>
      <StackHeader title={t('views.title')} />
      <QueryState hasGutters query={replaceQueryData(query, query.data)}>
        {renderViews}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingVertical: SPACING.xs },
});
