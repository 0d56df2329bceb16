import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CorrectionCard } from '../../components/attendance/CorrectionCard';
import { DayFlags } from '../../components/attendance/DayFlags';
import { Avatar } from '../../components/badges/Avatar';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/use-formatters';
import {
  getReviewItemKey,
  useReviewItems,
  type ReviewItem,
} from '../../hooks/use-review-items';
import { SPACING } from '../../themes/tokens';

const SKELETON_HEIGHTS = [200, 120, 120];

const SECTION_KEYS = {
  request: 'requests',
  flaggedDay: 'flaggedDays',
} as const;

export function ReviewQueueScreen(): JSX.Element {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryState
        hasGutters
        query={useReviewItems()}
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <PillButton
                variant="secondary"
                label={t('periods.approve')}
                onPress={() => navigation.navigate('PayPeriods')}
              />
            </EmptyState>
          ) : (
            <FlashList
              data={items}
              keyExtractor={getReviewItemKey}
              getItemType={item => item.kind}
              contentContainerStyle={{ paddingBottom }}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item, index }) => (
                // The key keeps a typed note from being recycled into another row.
                <View key={getReviewItemKey(item)} style={styles.item}>
                  {item.kind !== items[index - 1]?.kind && (
                    <Section title={t(SECTION_KEYS[item.kind])} />
                  )}
                  <ReviewCard item={item} />
                </View>
              )}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

interface ReviewCardProps {
  item: ReviewItem;
}

function ReviewCard({ item }: ReviewCardProps): JSX.Element {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { userId, userName, date } = item;
  const header = (
    <View style={styles.header}>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={formatDate(date, 'long')}
        onPress={() => navigation.navigate('DayDetail', { userId, date })}
      />
    </View>
  );

  return item.kind === 'request' ? (
    <CorrectionCard correction={item.correction} header={header} />
  ) : (
    <Card>
      {header}
      <DayFlags flags={item.flags} />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  header: { marginVertical: -SPACING.md },
});
