import Settings from 'lucide-react-native/icons/settings';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Column } from '../../components/layout/Stack';
import { useToastAction } from '../../hooks/use-toast';
import { useRuntime } from '../../hooks/use-runtime';
import type { PermissionName } from '../../services/device/permission-gateway';
import { PERMISSION_ICONS } from './permission-checks';
import { usePermissionPrompts } from './use-permission-prompts';

/** iOS lists these in its settings only after the app has asked for them once. */
const PROMPT_FIRST_PERMISSIONS: PermissionName[] = [
  'foregroundLocation',
  'notifications',
];

interface BlockerCardProps {
  permission: PermissionName;
  isRefused?: boolean;
}

/** Says how to grant `permission`, in the words of this platform's settings. */
export function BlockerCard({
  permission,
  isRefused = false,
}: BlockerCardProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { operatingSystem, permissionGateway } = useRuntime().device;
  const { showPrompts, isPrompting, hasPrompted } = usePermissionPrompts();
  const { run: openSettings } = useToastAction(() =>
    permissionGateway.openSettings(permission),
  );
  const canPrompt =
    !isRefused && !hasPrompted && PROMPT_FIRST_PERMISSIONS.includes(permission);

  return (
    <Banner
      icon={PERMISSION_ICONS[permission]}
      title={t(`permissions.${permission}.fix`)}
      message={t(`permissions.${permission}.${operatingSystem}`)}
    >
      <Column gap="sm">
        {canPrompt && (
          <PillButton
            isCompact
            label={t('permissions.allow')}
            isLoading={isPrompting}
            onPress={showPrompts}
          />
        )}
        <PillButton
          isCompact
          variant="inverse"
          icon={Settings}
          label={t('permissions.openSettings')}
          onPress={openSettings}
        />
      </Column>
    </Banner>
  );
}
