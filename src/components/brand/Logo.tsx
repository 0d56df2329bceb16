import type { JSX } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/use-theme';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 40 }: LogoProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.accent} />
      <G
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
      >
        <Path d="M23 75H50a11 11 0 0 0 0-22H34a11.5 11.5 0 0 1 0-23H54" />
        <Circle cx={66} cy={30} r={11.5} />
      </G>
      <Circle cx={66} cy={30} r={4.5} fill={colors.onAccent} />
    </Svg>
  );
}
