import Bell from 'lucide-react-native/icons/bell';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isAlertUnread,
  type AlertGroup,
} from '../../../domain/admin/alert-groups';
import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionedList } from '../../components/lists/SectionedList';
import { useAlertDateFormatter, useAlertInbox } from '../../hooks/use-alerts';
import type { StackScreenProps } from '../../navigation/route-params';
import { AlertRow } from './AlertRow';

export function AlertsScreen({
  navigation,
}: StackScreenProps<'Alerts'>): JSX.Element {
  const { t } = useTranslation('alerts');
  const formatAlertDate = useAlertDateFormatter('long');
  const { query, unreadSince, hasMore, loadMore } = useAlertInbox();

  function renderAlert(alert: GeofenceEvent): JSX.Element {
    const { userId, workDate, ts } = alert;
    return (
      <AlertRow
        alert={alert}
        isUnread={isAlertUnread(alert, unreadSince)}
        onPress={() =>
          navigation.navigate('EmployeeDetail', {
            userId,
            date: workDate,
            time: ts,
          })
        }
      />
    );
  }

  function renderGroups(groups: AlertGroup[]): JSX.Element {
    if (groups.length === 0) {
      return (
        <ScreenEmptyState
          icon={Bell}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <PillButton
            variant="secondary"
            label={t('empty.action')}
            onPress={() =>
              navigation.popTo('AdminTabs', { screen: 'Geofences' })
            }
          />
        </ScreenEmptyState>
      );
    }
    return (
      <SectionedList
        sections={groups.map(({ date, alerts }) => ({
          key: date,
          header: <Section title={formatAlertDate(date)} />,
          items: alerts,
        }))}
        getItemKey={alert => alert.id}
        renderItem={renderAlert}
        footer={
          hasMore || query.isFetching ? (
            <PillButton
              variant="secondary"
              label={t('loadMore')}
              isLoading={query.isFetching}
              onPress={loadMore}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('routeNotice')} />
      <QueryState query={query} hasGutters>
        {renderGroups}
      </QueryState>
    </Screen>
  );
}
