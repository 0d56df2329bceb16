import { Button, Group } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../../src/hooks/use-async-action';
import { ErrorNotice } from '../feedback/Notice';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  actionLabel: string;
  isDestructive?: boolean;
  /** The dialog closes once this resolves, and shows the failure if it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  actionLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): JSX.Element {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const confirmation = useAsyncAction(async () => {
    setError(null);
    await onConfirm();
    dialogProps.onClose();
  }, setError);

  return (
    <Dialog {...dialogProps} isPending={confirmation.isPending}>
      {children}
      <ErrorNotice error={error} />
      <Group justify="end" gap="xs" mt="xs">
        <Button
          variant="default"
          data-autofocus
          disabled={confirmation.isPending}
          onClick={dialogProps.onClose}
        >
          {t('cancel')}
        </Button>
        <Button
          color={isDestructive ? 'danger' : 'accent'}
          loading={confirmation.isPending}
          onClick={() => confirmation.run()}
        >
          {actionLabel}
        </Button>
      </Group>
    </Dialog>
  );
}
