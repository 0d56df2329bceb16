import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { DayStatusBadge } from '../../components/attendance/DayStatusBadge';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Stack';
import { Divider } from '../../components/lists/Divider';
import { Figure } from '../../components/text/Figure';
import { Typography } from '../../components/text/Typography';
import { useAttendanceText } from '../../hooks/use-attendance-text';
import { useFormatters } from '../../hooks/use-formatters';
import { getDayStatus } from '../../themes/day-status';

interface DayFiguresCardProps {
  day: DailyAttendance;
}

export function DayFiguresCard({ day }: DayFiguresCardProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const { listFigures, describeSource } = useAttendanceText();

  return (
    <Card>
      <Row isSpread isWrapping style={styles.topAligned}>
        <View>
          <Typography variant="secondary" color="textSecondary">
            {t('worked')}
          </Typography>
          <Figure variant="display" value={formatDuration(day.workedMs)} />
        </View>
        <DayStatusBadge status={getDayStatus(day)} />
      </Row>
      <Divider />
      <Row isWrapping style={styles.topAligned}>
        {listFigures(day).map(({ label, value, measuredText }) => (
          <View key={label} accessible style={styles.figure}>
            <Typography variant="secondary" color="textSecondary">
              {label}
            </Typography>
            <Figure value={value} />
            {measuredText !== null && (
              <Typography variant="caption" color="textSecondary">
                {measuredText}
              </Typography>
            )}
          </View>
        ))}
      </Row>
      <Typography variant="secondary" color="textSecondary">
        {describeSource(day)}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  figure: { flexGrow: 1 },
});
