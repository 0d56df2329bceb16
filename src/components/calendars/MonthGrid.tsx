import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
  type DateRange,
} from '../../../domain/time/calendar-date';
import { useFormatters } from '../../hooks/use-formatters';
import { WEEKDAYS_FROM_MONDAY } from '../../i18n/formatters';
import { SPACING } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { TextBlock } from '../text/TextBlock';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';

interface MonthGridProps {
  month: DateRange;
  /** No month after this date's can be opened. */
  maxDate?: string;
  onMonthChange: (month: DateRange) => void;
  renderDay: (date: string) => ReactNode;
}

/** One month in weeks from Monday, with buttons for the months around it. */
export function MonthGrid({
  month,
  maxDate,
  onMonthChange,
  renderDay,
}: MonthGridProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDate, formatWeekday } = useFormatters();
  const dates = listDates({
    startDate: getWeekRange(month.startDate).startDate,
    endDate: month.endDate,
  });

  return (
    <View>
      <Row gap="xs" style={styles.header}>
        <TextBlock
          isHeading
          variant="heading"
          title={formatDate(month.startDate, 'month')}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => onMonthChange(getMonthRange(month.startDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          isDisabled={maxDate !== undefined && maxDate <= month.endDate}
          onPress={() => onMonthChange(getMonthRange(month.startDate, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <Typography
            key={weekday}
            aria-hidden
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.cell, styles.weekday]}
          >
            {formatWeekday(weekday, 'shortWeekday')}
          </Typography>
        ))}
        {dates.map(date => (
          <View key={date} style={styles.cell}>
            {isDateInRange(date, month) && renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never wraps a week early.
  cell: { width: '14.28%' },
  weekday: { paddingBottom: SPACING.xs },
});
