import type { JSX } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { DAY_STATUS_TONES, type DayStatus } from '../../themes/day-status';
import { useTheme } from '../../themes/use-theme';

const SYMBOL_SIZE = 10;

const RING = <Circle cx={5} cy={5} r={3.25} fill="none" />;

const SHAPES: Record<DayStatus, JSX.Element> = {
  present: <Circle cx={5} cy={5} r={3} />,
  partial: (
    <>
      {RING}
      <Path d="M5 2a3 3 0 0 0 0 6z" strokeWidth={0} />
    </>
  ),
  absent: <Path d="M2 2l6 6M8 2L2 8" />,
  inProgress: RING,
  holiday: <Path d="M5 1.8L8.2 5 5 8.2 1.8 5z" />,
  leave: <Path d="M1.5 5h7" />,
};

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
  return (
    <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
      <G fill={paint} stroke={paint} strokeWidth={1.5} strokeLinecap="round">
        {SHAPES[status]}
      </G>
    </Svg>
  );
}
