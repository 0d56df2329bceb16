import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { TextBlock } from '../text/TextBlock';
import { Typography } from '../text/Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): JSX.Element {
  const { colors } = useTheme();
  const content = (
    <Row style={styles.row}>
      {Icon && (
        <Icon
          size={20}
          color={isDestructive ? colors.danger : colors.textSecondary}
        />
      )}
      {leading}
      <TextBlock
        title={title}
        subtitle={subtitle}
        weight="medium"
        color={isDestructive ? 'danger' : 'textPrimary'}
      />
      {value !== undefined && (
        <Typography
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Typography>
      )}
      {trailing ??
        (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, paddingVertical: SPACING.md },
  value: { maxWidth: '50%' },
});
