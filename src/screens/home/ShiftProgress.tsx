import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Interval } from '../../../domain/schemas/attendance';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface ShiftProgressProps {
  shift: Interval;
  clockIn: number | null;
  clockOut: number | null;
}

/** The shift as a bar, filled from `clockIn` to `clockOut`. */
export function ShiftProgress({
  shift,
  clockIn,
  clockOut,
}: ShiftProgressProps): JSX.Element {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const start = formatTime(shift.start);
  const end = formatTime(shift.end);

  function getPercent(instant: number): number {
    const fraction = (instant - shift.start) / (shift.end - shift.start);
    return Math.min(1, Math.max(0, fraction)) * 100;
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={t('today.shift', { start, end })}
      gap="sm"
    >
      <Typography variant="caption" color="textSecondary">
        {start}
      </Typography>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        {clockIn !== null && clockOut !== null && (
          <View
            style={[
              styles.fill,
              {
                backgroundColor: colors.accent,
                left: `${getPercent(clockIn)}%`,
                width: `${getPercent(clockOut) - getPercent(clockIn)}%`,
              },
            ]}
          />
        )}
      </View>
      <Typography variant="caption" color="textSecondary">
        {end}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: RADII.pill },
  fill: { minWidth: 6, height: 6, borderRadius: RADII.pill },
});
