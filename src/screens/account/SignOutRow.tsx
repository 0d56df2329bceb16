import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useProfile } from '../../hooks/use-profile';
import { useRuntime } from '../../hooks/use-runtime';
import { useStoreSelector } from '../../redux/store-hooks';

export function SignOutRow(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { tracking, session } = useRuntime();
  const { role } = useProfile().user;
  const sync = useStoreSelector(state => state.services.tracking?.sync);
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentPointCount =
    (sync?.pendingPointCount ?? 0) + (sync?.rejection?.pointCount ?? 0);
  const unsentRecordCount =
    (sync?.pendingRecordCount ?? 0) + (sync?.rejection?.recordCount ?? 0);

  async function signOut(): Promise<void> {
    await tracking.prepareSignOut();
    await session.signOut();
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={LogOut}
        title={t('signOut.question')}
        message={t(`signOut.${role}`)}
        confirmLabel={t('signOut.title')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentPointCount + unsentRecordCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudUpload}
            message={
              unsentPointCount > 0
                ? t('signOut.unsentPoints', { count: unsentPointCount })
                : t('signOut.unsentRecords')
            }
          />
        )}
      </ConfirmSheet>
    </>
  );
}
