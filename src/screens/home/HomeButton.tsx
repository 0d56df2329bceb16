import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface HomeButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Marks a link to another screen. */
  hasChevron?: boolean;
}

export function HomeButton({
  icon: Icon,
  label,
  onPress,
  hasChevron = false,
}: HomeButtonProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon size={18} color={colors.accentText} />
      <Typography weight="medium" style={styles.label}>
        {label}
      </Typography>
      {hasChevron && <ChevronRight size={16} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
});
