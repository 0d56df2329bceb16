import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../../../domain/limits';
import { SPACING } from '../../themes/tokens';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { ThemedSlider } from './ThemedSlider';

interface SliderRowProps {
  label: string;
  value: number;
  range: Range;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Stands before the value, such as "was 60". */
  note?: string;
  hasRangeLabels?: boolean;
}

export function SliderRow({
  label,
  value,
  range,
  step = 1,
  formatValue,
  onChange,
  note,
  hasRangeLabels = false,
}: SliderRowProps): JSX.Element {
  return (
    <View>
      <Row isSpread>
        <Typography weight="medium">{label}</Typography>
        <Typography weight="bold" color="accentText" align="right">
          {note !== undefined && (
            <Typography
              variant="secondary"
              color="textSecondary"
            >{`${note} · `}</Typography>
          )}
          {formatValue(value)}
        </Typography>
      </Row>
      <ThemedSlider
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onValueChange={onChange}
        style={styles.slider}
      />
      {hasRangeLabels && (
        <Row isSpread>
          <Typography variant="caption" color="textSecondary">
            {formatValue(range.min)}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatValue(range.max)}
          </Typography>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slider: { marginVertical: -SPACING.xs } });
