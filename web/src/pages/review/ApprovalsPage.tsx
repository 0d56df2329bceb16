import { Badge, Button, Text, Title } from '@mantine/core';
import { History, Lock, LockOpen } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovedPeriod } from '../../../../domain/schemas/organisation';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import {
  usePeriodLog,
  type PeriodLogEntry,
} from '../../../../src/hooks/use-period-log';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Page } from '../../components/layout/Page';
import { DataTable, type Column } from '../../components/table/DataTable';
import { ApprovePeriodCard } from './ApprovePeriodCard';
import { ReopenPeriodDialog } from './ReopenPeriodDialog';

export function ApprovalsPage(): JSX.Element {
  const { t } = useTranslation(['review', 'webPayroll']);
  const [periodToReopen, setPeriodToReopen] = useState<ApprovedPeriod | null>(
    null,
  );

  return (
    <Page title={t('periods.title')} description={t('periods.intro')}>
      <ApprovePeriodCard />
      <Title order={2} size="h3" mb={-8}>
        {t('periods.log')}
      </Title>
      <QueryState query={usePeriodLog()}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState
              icon={History}
              tone="neutral"
              title={t('webPayroll:approvals.emptyTitle')}
              message={t('periods.empty')}
            />
          ) : (
            <PeriodLog entries={entries} onReopen={setPeriodToReopen} />
          )
        }
      </QueryState>
      {periodToReopen && (
        <ReopenPeriodDialog
          period={periodToReopen}
          onClose={() => setPeriodToReopen(null)}
        />
      )}
    </Page>
  );
}

interface PeriodLogProps {
  entries: readonly PeriodLogEntry[];
  onReopen: (period: ApprovedPeriod) => void;
}

function PeriodLog({ entries, onReopen }: PeriodLogProps): JSX.Element {
  const { t } = useTranslation(['review', 'reports', 'web', 'webPayroll']);
  const { formatDateRange } = useFormatters();

  const columns: Column<PeriodLogEntry>[] = [
    {
      key: 'period',
      header: t('webPayroll:approvals.period'),
      width: 212,
      getSortValue: ({ event }) => event.startDate,
      render: ({ event }) => <Text fw={500}>{formatDateRange(event)}</Text>,
    },
    {
      key: 'event',
      header: t('webPayroll:approvals.event'),
      getSortValue: ({ event }) => event.createdAt,
      render: ({ event, description }) => (
        <>
          <Text lineClamp={2} textWrap="wrap">
            {description}
          </Text>
          {event.reason && (
            <Text
              c="dimmed"
              title={event.reason}
              truncate
            >{`“${event.reason}”`}</Text>
          )}
        </>
      ),
    },
    {
      key: 'status',
      header: t('reports:column.status'),
      width: 124,
      render: entry => <EventBadge entry={entry} />,
    },
    {
      key: 'actions',
      header: t('web:columns.actions'),
      isHeaderHidden: true,
      width: 116,
      align: 'right',
      render: ({ lockedPeriod }) =>
        lockedPeriod && (
          <Button variant="default" onClick={() => onReopen(lockedPeriod)}>
            {t('periods.reopen')}
          </Button>
        ),
    },
  ];

  return (
    <DataTable
      label={t('periods.log')}
      columns={columns}
      rows={entries}
      rowHeight={72}
      getRowKey={({ event }) => event.id}
    />
  );
}

/** An approval that has since been reopened has no badge. */
function EventBadge({
  entry: { event, lockedPeriod },
}: {
  entry: PeriodLogEntry;
}): JSX.Element | undefined {
  const { t } = useTranslation('webPayroll');
  if (event.type === 'reopened') {
    return (
      <Badge color="warning" leftSection={<LockOpen size={12} />}>
        {t('approvals.reopened')}
      </Badge>
    );
  }
  return (
    lockedPeriod && (
      <Badge leftSection={<Lock size={12} />}>{t('approvals.locked')}</Badge>
    )
  );
}
