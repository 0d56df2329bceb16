import type { LucideIcon } from 'lucide-react-native';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../buttons/ButtonRow';
import { PillButton } from '../buttons/PillButton';
import { useAsyncAction } from '../../hooks/use-async-action';
import { InlineError } from '../feedback/InlineError';
import { Typography } from '../text/Typography';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The sheet closes when this returns or resolves, and shows a rejection. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: ConfirmSheetProps): JSX.Element {
  const { t } = useTranslation('common');
  const [error, setError] = useState<unknown>(null);

  function closeSheet(): void {
    setError(null);
    onClose();
  }

  const confirmation = useAsyncAction(async () => {
    setError(null);
    await onConfirm();
    onClose();
  }, setError);

  return (
    <ModalSheet
      {...sheetProps}
      tone={isDestructive ? 'danger' : 'accent'}
      onClose={() => !confirmation.isPending && closeSheet()}
      footer={
        <>
          <InlineError error={error} />
          <ButtonRow>
            <PillButton
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              isDisabled={confirmation.isPending}
              onPress={closeSheet}
            />
            <PillButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isDisabled={isConfirmDisabled}
              isLoading={confirmation.isPending}
              onPress={confirmation.run}
            />
          </ButtonRow>
        </>
      }
    >
      <Typography color="textSecondary">{message}</Typography>
      {children}
    </ModalSheet>
  );
}
