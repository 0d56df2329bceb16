import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Stack';
import { TextBlock } from '../text/TextBlock';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 180;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose: () => void;
  /** Gives the sheet its full height and leaves scrolling to a list in `children`. */
  hasList?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  icon,
  tone,
  onClose,
  hasList = false,
  footer,
  children,
}: SheetPanelProps): JSX.Element {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    translateY.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
  }, [translateY]);

  return (
    <Animated.View
      style={[
        styles.panel,
        hasList && styles.fill,
        {
          backgroundColor: colors.sheet,
          marginTop: top + SPACING.xl,
          paddingBottom: bottom + SPACING.lg,
          transform: [{ translateY }],
        },
      ]}
    >
      <Row style={styles.gutters}>
        {icon && <IconCircle icon={icon} tone={tone} />}
        <TextBlock
          isHeading
          variant="title"
          title={title}
          subtitle={subtitle}
        />
        <IconButton
          icon={X}
          label={t('close')}
          variant="filled"
          onPress={onClose}
        />
      </Row>
      {hasList ? (
        <Column style={[styles.gutters, styles.fill]}>{children}</Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <Column gap="lg" style={styles.gutters}>
            {children}
          </Column>
        </ScrollView>
      )}
      {footer !== undefined && <Column style={styles.gutters}>{footer}</Column>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg + SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  gutters: { paddingHorizontal: SPACING.lg },
});
