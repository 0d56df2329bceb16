import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { sumCalendarDays } from '../../../domain/attendance/attendance-totals';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../themes/tokens';
import { Row } from '../layout/Stack';
import { Figure } from '../text/Figure';
import { Typography } from '../text/Typography';
import { DayStatusSymbol } from './DayStatusSymbol';

const COUNTED_STATUSES = ['present', 'partial', 'absent'] as const;

interface MonthTotalsProps {
  days: readonly DailyAttendance[];
}

export function MonthTotals({ days }: MonthTotalsProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDistanceValue, distanceUnit } = useFormatters();
  const { dayCounts, distanceKm } = sumCalendarDays(days);

  return (
    <Row isSpread isWrapping gap="sm" style={styles.totals}>
      {COUNTED_STATUSES.map(status => (
        <View key={status} accessible>
          <Figure value={String(dayCounts[status])} />
          <Row gap="xs">
            <DayStatusSymbol status={status} />
            <Typography variant="caption" color="textSecondary">
              {t(`status.${status}`)}
            </Typography>
          </Row>
        </View>
      ))}
      <View accessible>
        <Figure value={formatDistanceValue(distanceKm)} unit={distanceUnit} />
        <Typography variant="caption" color="textSecondary">
          {t('distance')}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
