import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { Column } from '../layout/Stack';
import { Typography } from '../text/Typography';

const ARTWORK = { width: 232, height: 80 };

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The button of the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): JSX.Element {
  const { colors, tones } = useTheme();
  const { fill } = tones[tone];
  return (
    <Column gap="lg" style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        <Svg {...ARTWORK} style={StyleSheet.absoluteFill}>
          <Path
            d="M28 52C48 52 52 30 71 29M161 51C180 50 184 28 204 28"
            fill="none"
            stroke={fill}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="0.5 6.5"
          />
          <Circle
            cx={14}
            cy={52}
            r={7}
            fill="none"
            stroke={colors.track}
            strokeWidth={3}
          />
          <Circle cx={218} cy={28} r={7} fill={colors.track} />
        </Svg>
        <View style={[styles.ring, { borderColor: fill }]}>
          <IconCircle icon={icon} tone={tone} size={64} />
        </View>
      </View>
      <Column gap="sm">
        <Typography role="heading" variant="title" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </Column>
      {children !== undefined && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  artwork: {
    ...ARTWORK,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: SPACING.sm },
  ring: { padding: 5, borderWidth: 2, borderRadius: RADII.pill },
});
