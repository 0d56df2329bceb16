import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  countDays,
  listDates,
} from '../../../domain/time/calendar-date';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';
import { DayCell } from './DayCell';

const WEEK_DAY_COUNT = 7;

interface WeekStripProps {
  value: string;
  today: string;
  isWorkDay: (date: string) => boolean;
  onChange: (date: string) => void;
}

/** The seven days around `value`, in whole weeks back from `today`. */
export function WeekStrip({
  value,
  today,
  isWorkDay,
  onChange,
}: WeekStripProps): JSX.Element {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const ageDays = countDays({ startDate: value, endDate: today }) - 1;
  const endDate = addDays(value, Math.max(0, ageDays) % WEEK_DAY_COUNT);
  const startDate = addDays(endDate, 1 - WEEK_DAY_COUNT);

  return (
    <View role="radiogroup" aria-label={t('week')} style={styles.strip}>
      {listDates({ startDate, endDate }).map(date => {
        const isSelected = date === value;
        const workDayFill = isWorkDay(date) ? colors.surface : undefined;
        return (
          <View key={date} style={styles.day}>
            <DayCell
              date={date}
              label={formatDate(date, 'long')}
              isSelected={isSelected}
              fill={isSelected ? colors.accent : workDayFill}
              textColor={isSelected ? 'onAccent' : undefined}
              onPress={() => onChange(date)}
              above={
                <Typography
                  variant="caption"
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatDate(date, 'shortWeekday')}
                </Typography>
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg - 2,
    paddingBottom: SPACING.sm,
  },
  day: { flex: 1, minHeight: 54 },
});
