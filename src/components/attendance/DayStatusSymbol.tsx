import type { JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  DAY_STATUS_SHAPES,
  DAY_STATUS_TONES,
  type DayStatus,
} from '../../themes/day-status';
import { useTheme } from '../../themes/use-theme';

const SYMBOL_SIZE = 10;

interface DayStatusSymbolProps {
  status: DayStatus;
  color?: string;
}

/** Tells a status by shape, so that colour is never the only signal. */
export function DayStatusSymbol({
  status,
  color,
}: DayStatusSymbolProps): JSX.Element {
  const { tones } = useTheme();
  const paint = color ?? tones[DAY_STATUS_TONES[status]].text;
  const { outline, fill } = DAY_STATUS_SHAPES[status];
  return (
    <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
      <Path
        d={outline}
        fill="none"
        stroke={paint}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {fill !== undefined && <Path d={fill} fill={paint} />}
    </Svg>
  );
}
