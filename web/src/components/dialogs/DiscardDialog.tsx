import { Button, Group } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({
  onDiscard,
  onKeepEditing,
}: DiscardDialogProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Dialog
      size={420}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      onClose={onKeepEditing}
    >
      <Group justify="end" gap="xs" mt="xs">
        <Button variant="default" data-autofocus onClick={onKeepEditing}>
          {t('unsaved.keepEditing')}
        </Button>
        <Button color="danger" onClick={onDiscard}>
          {t('unsaved.discard')}
        </Button>
      </Group>
    </Dialog>
  );
}
