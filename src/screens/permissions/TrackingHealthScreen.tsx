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
import {
  REQUESTABLE_PERMISSIONS,
  type PermissionName,
} from '../../services/device/permission-gateway';
import { useConsentPrompt } from '../consent/use-consent-prompt';
import { BlockerCard } from './BlockerCard';
import { PermissionList } from './PermissionList';
import { usePermissionPrompts } from './use-permission-prompts';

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

interface PermissionFixProps {
  permission: PermissionName;
}

/** Offers the system prompt first, since a permission that was never requested may have no settings entry. */
function PermissionFix({ permission }: PermissionFixProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { showPrompts, isPrompting, hasPrompted } = usePermissionPrompts();
  const canPrompt =
    !hasPrompted && REQUESTABLE_PERMISSIONS.some(name => name === permission);
  return (
    <BlockerCard
      permission={permission}
      action={
        canPrompt ? (
          <PillButton
            isCompact
            variant="inverse"
            label={t('permissions.allow')}
            isLoading={isPrompting}
            onPress={showPrompts}
          />
        ) : undefined
      }
    />
  );
}

export function TrackingHealthScreen(): JSX.Element {
  const { t } = useTranslation('consent');
  const { operatingSystem } = useRuntime().device;
  const { permissions, blocker } = useTracking();
  const { showPrompt } = useConsentPrompt();
  const checks: readonly PermissionName[] = CHECKS[operatingSystem];
  const failedChecks = checks.filter(name => !permissions[name]);
  const [firstFailedCheck] = failedChecks;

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
    return firstFailedCheck ? (
      <PermissionFix key={firstFailedCheck} permission={firstFailedCheck} />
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
