import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useRuntime } from '../../hooks/use-runtime';
import type { PermissionName } from '../../services/device/permission-gateway';
import { OpenSettingsButton } from './OpenSettingsButton';
import { PERMISSION_ICONS } from './permission-checks';

interface BlockerCardProps {
  permission: PermissionName;
  /** Replaces the "Open settings" button. */
  action?: ReactNode;
}

/** Says how to grant `permission`, in the words of this platform's settings. */
export function BlockerCard({
  permission,
  action,
}: BlockerCardProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { operatingSystem } = useRuntime().device;
  return (
    <Banner
      icon={PERMISSION_ICONS[permission]}
      title={t(`permissions.${permission}.fix`)}
      message={t(`permissions.${permission}.${operatingSystem}`)}
    >
      {action ?? <OpenSettingsButton permission={permission} />}
    </Banner>
  );
}
