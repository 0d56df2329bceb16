import { Affix, Notification } from '@mantine/core';
import { Check, TriangleAlert } from 'lucide-react';
import {
  useEffect,
  useMemo,
  useState,
  type JSX,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../../src/hooks/use-error-text';
import {
  ToastContext,
  type ToastControls,
} from '../../../../src/hooks/use-toast';
import type { Tone } from '../../../../src/themes/tokens';

interface Toast {
  message: string;
  tone: Tone;
}

const TOAST_DURATION_MS = 6_000;
/** Above dialogs, which Mantine puts at 200. */
const TOAST_Z_INDEX = 400;

export function ToastProvider({ children }: PropsWithChildren): JSX.Element {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, tone = 'accent') => setToast({ message, tone }),
      showError: error =>
        setToast({ message: getErrorText(error), tone: 'danger' }),
    }),
    [getErrorText],
  );
  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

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
            onClose={() => setToast(null)}
          />
        </Affix>
      )}
    </ToastContext>
  );
}
