import { Modal, Stack, Text, type ModalProps } from '@mantine/core';
import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

export interface DialogProps extends Pick<
  ModalProps,
  'size' | 'closeOnEscape' | 'onClose' | 'children'
> {
  title: string;
  message?: string;
  /** Keeps the dialog open, so that it can show the failure of its request. */
  isPending?: boolean;
}

/** The focused element, or its menu's button, because a menu item is gone by the time the dialog closes. */
function findOpener(): Element | null {
  const { activeElement } = document;
  const menuButtonId = activeElement
    ?.closest('[role=menu]')
    ?.getAttribute('aria-labelledby');
  return menuButtonId ? document.getElementById(menuButtonId) : activeElement;
}

/** Open for as long as it is mounted. Focus then returns to the control that opened it. */
export function Dialog({
  message,
  isPending = false,
  onClose,
  children,
  ...modalProps
}: DialogProps): JSX.Element {
  const { t } = useTranslation();
  // A dialog that this one replaces has returned the focus by the time this effect runs.
  useEffect(() => {
    const opener = findOpener();
    return () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    };
  }, []);

  return (
    <Modal
      opened
      size={480}
      closeButtonProps={{ 'aria-label': t('close'), disabled: isPending }}
      onClose={() => !isPending && onClose()}
      {...modalProps}
    >
      <Stack>
        {message && (
          <Text c="dimmed" style={{ overflowWrap: 'anywhere' }}>
            {message}
          </Text>
        )}
        {children}
      </Stack>
    </Modal>
  );
}
