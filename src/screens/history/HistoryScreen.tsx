import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import { getRouteSpan } from '../../../domain/route/route-timeline';
import { SIGNAL_GAP_MS } from '../../../domain/summary/distance';
import { createShiftLookup } from '../../../domain/time/work-schedule';
import { Screen } from '../../components/layout/Screen';
import { RouteBrowser } from '../../components/playback/RouteBrowser';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import type { EmployeeTabParams } from '../../navigation/route-params';
import { useGetDailyRouteQuery } from '../../redux/endpoints/report-endpoints';

type HistoryScreenProps = BottomTabScreenProps<EmployeeTabParams, 'History'>;

/** True when the phone has the server's whole route and more, or the server has none. */
function isAheadOfServer(
  phoneRoute: RecordedRoute,
  serverRoute: RecordedRoute | null | undefined,
): boolean {
  if (!serverRoute) {
    return true;
  }
  const phoneSpan = getRouteSpan(phoneRoute);
  const serverSpan = getRouteSpan(serverRoute);
  return (
    phoneSpan.start <= serverSpan.start &&
    phoneSpan.end - serverSpan.end > SIGNAL_GAP_MS
  );
}

function EmployeeRoutes({
  navigation,
  route: { params },
}: HistoryScreenProps): JSX.Element {
  const { t } = useTranslation('history');
  const profile = useProfile();
  const { workDate, route: phoneRoute } = useTracking();
  const date = params?.date ?? workDate;
  const query = useGetDailyRouteQuery({ userId: profile.user.id, date });
  const isPhoneRouteShown =
    phoneRoute?.date === date &&
    !query.isFetching &&
    isAheadOfServer(phoneRoute, query.currentData?.route);

  return (
    <RouteBrowser
      title={t('title')}
      date={date}
      onDateChange={nextDate => navigation.setParams({ date: nextDate })}
      getShift={createShiftLookup(profile)}
      query={
        isPhoneRouteShown
          ? { ...query, error: undefined, currentData: { route: phoneRoute } }
          : query
      }
    />
  );
}

/** Leaving the tab stops playback, and returning reads the route again. */
export function HistoryScreen(props: HistoryScreenProps): JSX.Element {
  return <Screen>{useIsFocused() && <EmployeeRoutes {...props} />}</Screen>;
}
