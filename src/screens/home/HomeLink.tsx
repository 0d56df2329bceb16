import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface HomeLinkProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function HomeLink({
  icon: Icon,
  label,
  onPress,
}: HomeLinkProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.link, { backgroundColor: colors.surface }]}
    >
      <Icon size={18} color={colors.accentText} />
      <Typography weight="medium">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
});
