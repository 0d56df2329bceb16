import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useMemo, useState, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../../hooks/use-error-text';
import { RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { ToastContext, type ToastControls } from '../../hooks/use-toast';

const TOAST_DURATION_MS = 5_000;

interface ToastProps {
  message: string;
  tone: Tone;
}

function Toast({ message, tone }: ToastProps): JSX.Element {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      role="status"
      style={[
        styles.toast,
        { top: top + SPACING.sm, backgroundColor: colors.textPrimary },
      ]}
    >
      <IconCircle
        icon={tone === 'accent' ? Check : Info}
        tone={tone}
        size={28}
        isSolid
      />
      <Typography weight="medium" color="background">
        {message}
      </Typography>
    </Row>
  );
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): JSX.Element {
  const getErrorText = useErrorText();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, tone = 'accent') => setToast({ message, tone }),
      showError: error =>
        setToast({ message: getErrorText(error), tone: 'danger' }),
    }),
    [getErrorText],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
