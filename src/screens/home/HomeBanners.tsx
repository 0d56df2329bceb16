import { useNavigation } from '@react-navigation/native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Notice } from '../../components/feedback/Notice';
import { useToastAction } from '../../hooks/use-toast';
import { useIsOnline } from '../../hooks/use-is-online';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import { BlockerCard } from '../permissions/BlockerCard';

export function HomeBanners(): JSX.Element {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { tracking } = useRuntime();
  const { blocker, sync, isToggleOn, permissions } = useTracking();
  const isOnline = useIsOnline();
  const retry = useToastAction(tracking.retryRejected);
  const { rejection } = sync;

  return (
    <>
      {blocker !== null && blocker !== 'consent' && (
        <BlockerCard key={blocker} permission={blocker} />
      )}
      {sync.isQueueFull && (
        <Banner
          tone="danger"
          icon={Database}
          title={t('banners.queueFull.title')}
          message={t('banners.queueFull.message')}
        />
      )}
      {rejection && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title={t(
            rejection.recordCount === 0
              ? 'banners.rejected.points'
              : 'banners.rejected.records',
            { count: rejection.pointCount + rejection.recordCount },
          )}
          message={t(`banners.rejected.${rejection.reason}`)}
        >
          <PillButton
            isCompact
            variant="inverse"
            label={t('banners.rejected.retry')}
            isLoading={retry.isPending}
            onPress={retry.run}
          />
        </Banner>
      )}
      {!isOnline && !sync.isQueueFull && (
        <Notice icon={CloudOff} message={t('banners.offline')} />
      )}
      {isToggleOn && blocker === null && !permissions.batteryUnrestricted && (
        <Notice
          tone="warning"
          icon={BatteryWarning}
          message={t('banners.battery.message')}
          action={
            <PillButton
              variant="link"
              label={t('banners.battery.action')}
              onPress={() => navigation.navigate('TrackingHealth')}
            />
          }
        />
      )}
    </>
  );
}
