import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import type { PermissionName } from '../../services/device/permission-gateway';
import { useConsentPrompt } from '../consent/use-consent-prompt';
import { BlockerCard } from './BlockerCard';
import { PermissionList } from './PermissionList';

const COMMON_CHECKS = [
  'foregroundLocation',
  'backgroundLocation',
  'preciseLocation',
  'locationServices',
  'notifications',
] as const;

const CHECKS = {
  android: [...COMMON_CHECKS, 'batteryUnrestricted'],
  ios: COMMON_CHECKS,
} as const;

export function TrackingHealthScreen(): JSX.Element {
  const { t } = useTranslation('consent');
  const { operatingSystem } = useRuntime().device;
  const { permissions, blocker } = useTracking();
  const { showPrompt } = useConsentPrompt();
  const checks: readonly PermissionName[] = CHECKS[operatingSystem];
  const failedChecks = checks.filter(name => !permissions[name]);

  function renderNextStep(): JSX.Element {
    if (blocker === 'consent') {
      return (
        <Banner
          icon={ShieldCheck}
          tone="neutral"
          title={t('health.noConsentTitle')}
          message={t('health.noConsentMessage')}
        >
          <PillButton isCompact label={t('review')} onPress={showPrompt} />
        </Banner>
      );
    }
    // A notification can fail to show, and so block tracking, with every permission granted.
    const permission = blocker ?? failedChecks[0];
    return permission ? (
      <BlockerCard key={permission} permission={permission} />
    ) : (
      <Banner
        icon={ShieldCheck}
        tone="accent"
        title={t('health.readyTitle')}
        message={t('health.readyMessage')}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('health.title')} />}>
      {renderNextStep()}
      <Section
        title={t('health.checks', {
          passed: checks.length - failedChecks.length,
          total: checks.length,
        })}
      >
        <PermissionList names={checks} />
      </Section>
    </ScrollScreen>
  );
}
