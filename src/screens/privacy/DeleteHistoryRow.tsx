import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/use-toast';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useRuntime } from '../../hooks/use-runtime';
import { deleteLocationHistory } from '../../services/session/erasure';

export function DeleteHistoryRow(): JSX.Element {
  const { t } = useTranslation(['privacy', 'common']);
  const { showToast } = useToast();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteHistory(): Promise<void> {
    await deleteLocationHistory(runtime);
    showToast(t('deleteHistory.done'));
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title={t('deleteHistory.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        icon={Trash}
        title={t('deleteHistory.question')}
        message={t('deleteHistory.kept')}
        confirmLabel={t('common:delete')}
        onConfirm={deleteHistory}
        onClose={() => setIsConfirming(false)}
      >
        <Notice tone="danger" message={t('deleteHistory.removed')} />
      </ConfirmSheet>
    </>
  );
}
