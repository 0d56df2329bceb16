import Settings from 'lucide-react-native/icons/settings';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { useToastAction } from '../../components/feedback/use-toast';
import { useRuntime } from '../../hooks/use-runtime';
import type { PermissionName } from '../../services/device/permission-gateway';

interface OpenSettingsButtonProps {
  permission: PermissionName;
}

export function OpenSettingsButton({
  permission,
}: OpenSettingsButtonProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { permissionGateway } = useRuntime().device;
  const { run } = useToastAction(() =>
    permissionGateway.openSettings(permission),
  );
  return (
    <PillButton
      isCompact
      variant="inverse"
      icon={Settings}
      label={t('permissions.openSettings')}
      onPress={run}
    />
  );
}
