import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from '../lists/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.trackOn,
              { backgroundColor: value ? colors.accent : colors.track },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
