import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { User } from '../../../domain/schemas/user';
import {
  getMonthRange,
  type DateRange,
} from '../../../domain/time/calendar-date';
import { useAttendanceDays } from '../../hooks/use-attendance-days';
import { useToday } from '../../hooks/use-now';
import { SPACING } from '../../themes/tokens';
import { MonthGrid } from '../calendars/MonthGrid';
import { Card } from '../cards/Card';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { useBottomInset } from '../layout/use-bottom-inset';
import { Divider } from '../lists/Divider';
import { AttendanceDayCell } from './AttendanceDayCell';
import { AttendanceDayItem } from './AttendanceDayItem';
import { MonthTotals } from './MonthTotals';

interface AttendanceMonthProps {
  user: User;
}

/** One person's month: the calendar, its totals and a row per day. It fills its parent. */
export function AttendanceMonth({ user }: AttendanceMonthProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const today = useToday();
  const paddingBottom = useBottomInset();
  // A tab stays mounted for days, so it follows the current month until one is chosen.
  const [chosenMonth, setChosenMonth] = useState<DateRange | null>(null);
  const month = chosenMonth ?? getMonthRange(today);
  const query = useAttendanceDays(user, month);
  const days = query.currentData ?? [];

  function openDay(date: string): void {
    navigation.navigate('DayDetail', { userId: user.id, date });
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <Card isOutlined style={styles.calendar}>
        <MonthGrid
          month={month}
          maxDate={today}
          onMonthChange={setChosenMonth}
          renderDay={date => (
            <AttendanceDayCell
              date={date}
              day={days.find(day => day.date === date)}
              isToday={date === today}
              onPress={() => openDay(date)}
            />
          )}
        />
        {days.length > 0 && <Divider />}
        {days.length > 0 && <MonthTotals days={days} />}
      </Card>
      <QueryState query={query}>
        {() =>
          days.length === 0 ? (
            <EmptyState
              icon={CalendarOff}
              tone="neutral"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            [...days]
              .reverse()
              .map(day => (
                <AttendanceDayItem
                  key={day.date}
                  day={day}
                  isToday={day.date === today}
                  onPress={() => openDay(day.date)}
                />
              ))
          )
        }
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  calendar: { gap: SPACING.sm, padding: SPACING.sm, marginBottom: SPACING.xs },
});
