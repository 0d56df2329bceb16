import { useEffect, useState } from 'react';
import {
  groupAlertsByDate,
  type AlertGroup,
} from '../../domain/admin/alert-groups';
import {
  useGetAlertsQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} from '../redux/endpoints/geofence-endpoints';
import { replaceQueryData, type Query } from './combine-queries';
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
