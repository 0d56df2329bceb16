import { Affix, Notification } from '@mantine/core';
import { Check, TriangleAlert } from 'lucide-react';
import type { JSX, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastContext } from '../../../../src/hooks/use-toast';
import { useToastState } from '../../../../src/hooks/use-toast-state';

/** Above dialogs, which Mantine puts at 200. */
const TOAST_Z_INDEX = 400;

export function ToastProvider({ children }: PropsWithChildren): JSX.Element {
  const { t } = useTranslation();
  const { toast, controls, dismissToast } = useToastState();

  const Icon = toast?.tone === 'accent' ? Check : TriangleAlert;
  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Affix
          position={{ bottom: 24, left: '50%' }}
          zIndex={TOAST_Z_INDEX}
          style={{ translate: '-50%' }}
        >
          <Notification
            withBorder
            radius="lg"
            color={toast.tone}
            icon={<Icon size={16} color="var(--color-on-accent)" />}
            title={toast.message}
            closeButtonProps={{ 'aria-label': t('close') }}
            onClose={dismissToast}
          />
        </Affix>
      )}
    </ToastContext>
  );
}
