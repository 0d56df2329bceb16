import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  isVisible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({
  isVisible,
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): JSX.Element {
  const { t } = useTranslation('common');
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
