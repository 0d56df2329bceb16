import { useTranslation } from 'react-i18next';
import type { RecordedRoute } from '../../domain/route/recorded-route';
import {
  buildTimeline,
  sumTravelMs,
  type TimelineItem,
} from '../../domain/route/route-timeline';
import { addDays } from '../../domain/time/calendar-date';
import { useFormatters } from './use-formatters';
import { useToday } from './use-now';
import { useProfile } from './use-profile';

/** The wording of a route, for the phone and the web panel. */
export function useRouteText() {
  const { t } = useTranslation('history');
  const { formatDistance, formatDuration } = useFormatters();
  const { retentionDays } = useProfile().settings;
  const today = useToday();

  return {
    describeRoute: (route: RecordedRoute) =>
      t('summary', {
        distance: formatDistance(route.distanceKm),
        stops: t('stopCount', { count: route.stops.length }),
        duration: formatDuration(sumTravelMs(buildTimeline(route))),
      }),

    describeMissingRoute: (date: string) =>
      date <= addDays(today, -retentionDays)
        ? t('empty.expired', { count: retentionDays })
        : t('empty.message'),

    describeItem: (item: TimelineItem): string => {
      const duration = formatDuration(item.end - item.start);
      switch (item.kind) {
        case 'stop':
          return (
            item.geofenceName ?? t('stopName', { number: item.stopNumber })
          );
        case 'travel':
          return t('travel', {
            distance: formatDistance(item.distanceKm),
            duration,
          });
        default:
          return t(item.kind, { duration });
      }
    },
  };
}
