import { Badge, Button, Group, Text, ThemeIcon } from '@mantine/core';
import { Bell, LogIn, LogOut, Route } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import {
  isAlertUnread,
  type AlertGroup,
} from '../../../../domain/admin/alert-groups';
import type { GeofenceEvent } from '../../../../domain/schemas/geofence';
import { matchesSearch } from '../../../../domain/text-search';
import {
  useAlertDateFormatter,
  useAlertInbox,
} from '../../../../src/hooks/use-alerts';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { ALERT_TYPE_TONES } from '../../../../src/themes/status-tones';
import { getEmployeePath, PATHS } from '../../app/paths';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { Page } from '../../components/layout/Page';
import { PersonCell } from '../../components/people/PersonCell';
import { DataTable, type Column } from '../../components/table/DataTable';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';

/** An alert with the calendar date of its group. */
type AlertRow = GeofenceEvent & { date: string };

function EventCell({
  alert: { type, geofenceName },
}: {
  alert: GeofenceEvent;
}): JSX.Element {
  const { t } = useTranslation('alerts');
  const Icon = type === 'enter' ? LogIn : LogOut;
  return (
    <Group gap="xs" wrap="nowrap">
      <ThemeIcon variant="light" color={ALERT_TYPE_TONES[type]} radius="xl">
        <Icon size={14} />
      </ThemeIcon>
      <Text truncate title={geofenceName}>
        {t(type, { geofence: geofenceName })}
      </Text>
    </Group>
  );
}

function useColumns(unreadSince: number): Column<AlertRow>[] {
  const { t } = useTranslation(['web', 'alerts']);
  const { formatTime } = useFormatters();
  const formatAlertDate = useAlertDateFormatter('short');
  return [
    {
      key: 'person',
      header: t('columns.person'),
      getSortValue: ({ userName }) => userName,
      render: ({ userId, userName }) => (
        <PersonCell name={userName} path={getEmployeePath(userId)} />
      ),
    },
    {
      key: 'event',
      header: t('columns.event'),
      getSortValue: ({ geofenceName }) => geofenceName,
      render: alert => <EventCell alert={alert} />,
    },
    {
      key: 'time',
      header: t('columns.when'),
      width: 200,
      getSortValue: ({ ts }) => ts,
      render: alert => (
        <Group gap="xs" wrap="nowrap">
          {formatAlertDate(alert.date)}, {formatTime(alert.ts)}
          {isAlertUnread(alert, unreadSince) && (
            <Badge>{t('alerts:unread')}</Badge>
          )}
        </Group>
      ),
    },
    {
      key: 'route',
      header: t('columns.actions'),
      isHeaderHidden: true,
      width: 148,
      align: 'right',
      render: ({ userId, workDate, ts }) => (
        <Button
          component={Link}
          to={getEmployeePath(userId, 'route', {
            date: workDate,
            time: String(ts),
          })}
          variant="subtle"
          size="xs"
          leftSection={<Route size={14} />}
        >
          {t('alerts.openRoute')}
        </Button>
      ),
    },
  ];
}

export function AlertsPage(): JSX.Element {
  const { t } = useTranslation(['alerts', 'web']);
  const [{ search }, , clearSearch] = useUrlFilters(searchFilterSchema);
  const { query, unreadSince, hasMore, loadMore } = useAlertInbox();
  const columns = useColumns(unreadSince);

  function renderAlerts(groups: AlertGroup[]): JSX.Element {
    if (groups.length === 0) {
      return (
        <EmptyState
          icon={Bell}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button component={Link} to={PATHS.geofences}>
            {t('empty.action')}
          </Button>
        </EmptyState>
      );
    }
    const rows = groups
      .flatMap(({ date, alerts }) => alerts.map(alert => ({ ...alert, date })))
      .filter(({ userName, geofenceName }) =>
        matchesSearch(`${userName} ${geofenceName}`, search),
      );
    return (
      <>
        <Group justify="space-between">
          <SearchInput label={t('web:alerts.search')} />
          {(hasMore || query.isFetching) && (
            <Button
              variant="default"
              loading={query.isFetching}
              onClick={loadMore}
            >
              {t('loadMore')}
            </Button>
          )}
        </Group>
        {rows.length === 0 ? (
          <NoMatches onClear={clearSearch} />
        ) : (
          <DataTable
            label={t('title')}
            columns={columns}
            rows={rows}
            getRowKey={({ id }) => id}
            defaultSort="-time"
          />
        )}
      </>
    );
  }

  return (
    <Page title={t('title')} description={t('routeNotice')}>
      <QueryState query={query}>{renderAlerts}</QueryState>
    </Page>
  );
}
