import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  groupAlertsByDate,
  type AlertGroup,
} from '../../domain/admin/alert-groups';
import { addDays } from '../../domain/time/calendar-date';
import type { DateStyle } from '../i18n/formatters';
import {
  useGetAlertsQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} from '../redux/endpoints/geofence-endpoints';
import { replaceQueryData, type Query } from './combine-queries';
import { useFormatters } from './use-formatters';
import { useToday } from './use-now';
import { useProfile } from './use-profile';

const PAGE_SIZE = 50;

export function useUnreadAlertCount(): number {
  const { alertsReadAt } = useProfile().user;
  return useGetUnreadAlertCountQuery(alertsReadAt).currentData ?? 0;
}

interface AlertInbox {
  query: Query<AlertGroup[]>;
  /** `alertsReadAt` when the inbox opened, so that new alerts stay marked until it closes. */
  unreadSince: number;
  hasMore: boolean;
  loadMore: () => void;
}

/** The inbox, newest first. Showing it marks its alerts as read. */
export function useAlertInbox(): AlertInbox {
  const { user, organisation } = useProfile();
  const [unreadSince] = useState(user.alertsReadAt);
  const [alertCount, setAlertCount] = useState(PAGE_SIZE);
  // `data` keeps the shorter list while the longer one loads.
  const { data: alerts, ...query } = useGetAlertsQuery(alertCount);
  const unreadCount = useUnreadAlertCount();
  const [markAlertsRead] = useMarkAlertsReadMutation();

  const isLoaded = alerts !== undefined;
  useEffect(() => {
    if (isLoaded && unreadCount > 0) {
      // After a failure the alerts stay unread, and the next visit marks them.
      void markAlertsRead({});
    }
  }, [isLoaded, unreadCount, markAlertsRead]);

  return {
    query: replaceQueryData(
      query,
      alerts && groupAlertsByDate(alerts, organisation.timeZone),
    ),
    unreadSince,
    hasMore: alerts?.length === alertCount,
    loadMore: () => setAlertCount(alertCount + PAGE_SIZE),
  };
}

/** Returns a function that gives "Today", "Yesterday", or else the date in `style`. */
export function useAlertDateFormatter(
  style: DateStyle,
): (date: string) => string {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormatters();
  const today = useToday();
  const namesByDate = {
    [today]: t('today'),
    [addDays(today, -1)]: t('yesterday'),
  };
  return date => namesByDate[date] ?? formatDate(date, style);
}
