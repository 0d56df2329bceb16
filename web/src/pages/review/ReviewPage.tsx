import { Button, Group, SegmentedControl } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { matchesSearch } from '../../../../domain/text-search';
import {
  useReviewItems,
  type ReviewItem,
} from '../../../../src/hooks/use-review-items';
import { PATHS } from '../../app/paths';
import { DayDrawer } from '../../components/attendance/DayDrawer';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { Page } from '../../components/layout/Page';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { ReviewTable } from './ReviewTable';

const KINDS = ['all', 'request', 'flaggedDay'] as const;

const KIND_LABEL_KEYS = {
  all: 'webPayroll:review.all',
  request: 'requests',
  flaggedDay: 'flaggedDays',
} as const;

const filtersSchema = searchFilterSchema.extend({
  kind: z.enum(KINDS).catch('all'),
});

export function ReviewPage(): JSX.Element {
  const { t } = useTranslation(['review', 'webPayroll']);
  return (
    <Page title={t('title')} description={t('webPayroll:review.description')}>
      <QueryState query={useReviewItems()}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button component={Link} to={PATHS.approvals} variant="default">
                {t('periods.approve')}
              </Button>
            </EmptyState>
          ) : (
            <ReviewQueue items={items} />
          )
        }
      </QueryState>
      <DayDrawer />
    </Page>
  );
}

function ReviewQueue({ items }: { items: readonly ReviewItem[] }): JSX.Element {
  const { t } = useTranslation(['review', 'liveMap', 'webPayroll']);
  const [{ kind, search }, updateFilters, clearFilters] =
    useUrlFilters(filtersSchema);
  const listItems = (listedKind: typeof kind) =>
    items.filter(
      item =>
        (listedKind === 'all' || item.kind === listedKind) &&
        matchesSearch(item.userName, search),
    );
  const shownItems = listItems(kind);

  return (
    <>
      <Group justify="space-between" gap="xs">
        <SegmentedControl
          aria-label={t('webPayroll:review.show')}
          data={KINDS.map(value => ({
            value,
            label: `${t(KIND_LABEL_KEYS[value])} · ${listItems(value).length}`,
          }))}
          value={kind}
          onChange={value => updateFilters({ kind: value })}
        />
        <SearchInput w={220} label={t('liveMap:search')} />
      </Group>
      {shownItems.length === 0 ? (
        <NoMatches onClear={clearFilters} />
      ) : (
        <ReviewTable items={shownItems} />
      )}
    </>
  );
}
