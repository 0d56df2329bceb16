import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../hooks/use-toast';
import { useToastState } from '../../hooks/use-toast-state';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';

function ToastMessage({ message, tone }: Toast): JSX.Element {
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
  const { toast, controls } = useToastState();

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastMessage {...toast} />}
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
