import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useTracking } from '../../hooks/use-tracking';
import { useBackPress } from '../../navigation/use-back-press';
import { REQUESTABLE_PERMISSIONS } from '../../services/device/permission-gateway';
import { BlockerCard } from './BlockerCard';
import { PermissionList } from './PermissionList';
import { usePermissionPrompts } from './use-permission-prompts';

interface PermissionSetupScreenProps {
  onFinish: () => void;
}

export function PermissionSetupScreen({
  onFinish,
}: PermissionSetupScreenProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { blocker } = useTracking();
  const { showPrompts, isPrompting, hasPrompted } = usePermissionPrompts();
  const isReady = blocker === null;
  const stage = isReady ? 'ready' : 'pending';

  // Granting one permission in the system settings uncovers the next prompt.
  const promptForBlocker = useEffectEvent(showPrompts);
  useEffect(() => promptForBlocker(), [blocker]);

  useBackPress(onFinish);

  return (
    <ScrollScreen
      footer={
        <PillButton
          variant={isReady ? 'primary' : 'secondary'}
          label={t(`setup.${stage}.action`)}
          onPress={onFinish}
        />
      }
    >
      <EmptyState
        icon={isReady ? Check : MapPin}
        title={t(`setup.${stage}.title`)}
        message={t(`setup.${stage}.message`)}
      />
      {hasPrompted &&
        !isPrompting &&
        blocker !== null &&
        blocker !== 'consent' && <BlockerCard isRefused permission={blocker} />}
      <PermissionList names={REQUESTABLE_PERMISSIONS} />
    </ScrollScreen>
  );
}
