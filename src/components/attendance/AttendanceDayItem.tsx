import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { useAttendanceText } from '../../hooks/use-attendance-text';
import { useFormatters } from '../../hooks/use-formatters';
import { DAY_STATUS_TONES, getDayStatus } from '../../themes/day-status';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Badge } from '../badges/Badge';
import { Touchable } from '../buttons/Touchable';
import { Column, Row } from '../layout/Stack';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';
import { DayStatusBadge } from './DayStatusBadge';

interface AttendanceDayItemProps {
  day: DailyAttendance;
  isToday: boolean;
  onPress: () => void;
}

export function AttendanceDayItem({
  day,
  isToday,
  onPress,
}: AttendanceDayItemProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { colors, tones } = useTheme();
  const { formatDate, formatDuration, formatDistance } = useFormatters();
  const { describeTimes } = useAttendanceText();
  const status = getDayStatus(day);
  const stripeColor = day.isInProgress
    ? colors.textPrimary
    : tones[DAY_STATUS_TONES[status]].fill;

  return (
    <Touchable
      onPress={onPress}
      style={[styles.item, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <View style={[styles.date, { borderColor: colors.border }]}>
        <Typography variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {Number(day.date.slice(-2))}
        </Typography>
        <Typography
          variant="caption"
          weight={isToday ? 'bold' : 'regular'}
          color={isToday ? 'accentText' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isToday ? t('today') : formatDate(day.date, 'shortWeekday')}
        </Typography>
      </View>
      <Column gap="xs" style={styles.content}>
        <Row isWrapping isSpread gap="xs">
          <View style={styles.text}>
            <Typography weight="bold">{describeTimes(day)}</Typography>
            {day.clockIn !== null && (
              <Typography variant="secondary" color="textSecondary">
                {`${formatDuration(day.workedMs)} · ${formatDistance(day.distanceKm)}`}
              </Typography>
            )}
          </View>
          <DayStatusBadge status={status} />
        </Row>
        {(day.needsReview || day.measured !== null || day.isApproved) && (
          <Row isWrapping gap="xs">
            {day.needsReview && (
              <Badge icon={Flag} tone="warning" label={t('flagged')} />
            )}
            {day.measured && <Badge icon={Pencil} label={t('corrected')} />}
            {day.isApproved && <Badge icon={Lock} label={t('approved')} />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
  },
  stripe: { width: SPACING.xs, alignSelf: 'stretch' },
  date: {
    width: 60,
    alignItems: 'center',
    marginVertical: SPACING.md,
    borderRightWidth: 1,
  },
  content: { flex: 1, padding: SPACING.md },
  text: { flexShrink: 1 },
});
