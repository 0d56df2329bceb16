import { Anchor, Group, Text, ThemeIcon } from '@mantine/core';
import { Flag, Pencil } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import {
  getReviewItemKey,
  type ReviewItem,
} from '../../../../src/hooks/use-review-items';
import { getEmployeePath } from '../../app/paths';
import { CorrectionChanges } from '../../components/attendance/CorrectionCard';
import {
  AcceptDayButton,
  DecisionButtons,
} from '../../components/attendance/ReviewButtons';
import { useOpenDay } from '../../components/attendance/use-open-day';
import { PersonCell } from '../../components/people/PersonCell';
import { DataTable, type Column } from '../../components/table/DataTable';

/** Fits three changed figures, one a line, above the reason. */
const ROW_HEIGHT = 92;

export function ReviewTable({
  items,
}: {
  items: readonly ReviewItem[];
}): JSX.Element {
  const { t } = useTranslation(['review', 'reports', 'web', 'webPayroll']);
  const { formatDate } = useFormatters();
  const [, setOpenDay] = useOpenDay();

  const columns: Column<ReviewItem>[] = [
    {
      key: 'employee',
      header: t('reports:column.employee'),
      width: '23%',
      getSortValue: item => item.userName,
      render: ({ userId, userName, date }) => (
        <PersonCell
          name={userName}
          path={getEmployeePath(userId, 'attendance', { date })}
        />
      ),
    },
    {
      key: 'date',
      header: t('reports:column.date'),
      width: 108,
      getSortValue: item => item.date,
      render: item => (
        <Anchor
          component="button"
          size="sm"
          fw={500}
          aria-label={t('webPayroll:review.openDay', {
            name: item.userName,
            date: formatDate(item.date, 'short'),
          })}
          onClick={() => setOpenDay(item)}
        >
          {formatDate(item.date, 'short')}
        </Anchor>
      ),
    },
    {
      key: 'details',
      header: t('webPayroll:review.details'),
      render: item => <ItemDetails item={item} />,
    },
    {
      key: 'actions',
      header: t('web:columns.actions'),
      isHeaderHidden: true,
      width: 224,
      align: 'right',
      render: item =>
        item.kind === 'request' ? (
          <DecisionButtons correction={item.correction} />
        ) : (
          <AcceptDayButton userId={item.userId} date={item.date} />
        ),
    },
  ];

  return (
    <DataTable
      label={t('title')}
      columns={columns}
      rows={items}
      rowHeight={ROW_HEIGHT}
      getRowKey={getReviewItemKey}
      onRowClick={setOpenDay}
    />
  );
}

function ItemDetails({ item }: { item: ReviewItem }): JSX.Element {
  const { t } = useTranslation('attendance');
  const isRequest = item.kind === 'request';

  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon
        variant="light"
        color={isRequest ? 'neutral' : 'warning'}
        size={32}
        visibleFrom="lg"
      >
        {isRequest ? <Pencil size={15} /> : <Flag size={15} />}
      </ThemeIcon>
      {isRequest ? (
        <div style={{ minWidth: 0 }}>
          <CorrectionChanges correction={item.correction} />
          <Text
            c="dimmed"
            title={item.correction.reason}
            truncate
          >{`“${item.correction.reason}”`}</Text>
        </div>
      ) : (
        <Text lineClamp={3} textWrap="wrap">
          {item.flags.map(flag => t(`flags.${flag}`)).join(' ')}
        </Text>
      )}
    </Group>
  );
}
