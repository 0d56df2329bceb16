import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import { addDays } from '../../../domain/time/calendar-date';
import type { ShiftLookup } from '../../../domain/time/shift';
import type { Query } from '../../hooks/combine-queries';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useRouteText } from '../../hooks/use-route-text';
import { SPACING } from '../../themes/tokens';
import { PillButton } from '../buttons/PillButton';
import { DateCalendar } from '../calendars/DateCalendar';
import { WeekStrip } from '../calendars/WeekStrip';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { Row } from '../layout/Stack';
import { ModalSheet } from '../sheets/ModalSheet';
import { TextBlock } from '../text/TextBlock';
import { RoutePlayer } from './RoutePlayer';

const SKELETON_HEIGHTS = [220, 64, 44, 44];

interface RouteBrowserProps {
  /** Without it, the date is the title. */
  title?: string;
  date: string;
  onDateChange: (date: string) => void;
  getShift: ShiftLookup;
  query: Query<{ route: RecordedRoute | null }>;
  initialTime?: number;
}

/** A date picker above the playback of that date's route. It fills its parent. */
export function RouteBrowser({
  title,
  date,
  onDateChange,
  getShift,
  query,
  initialTime,
}: RouteBrowserProps): JSX.Element {
  const { t } = useTranslation('history');
  const { formatDate } = useFormatters();
  const { describeRoute, describeMissingRoute } = useRouteText();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const route = query.currentData?.route;

  return (
    <>
      <Row style={styles.header}>
        <TextBlock
          isHeading
          variant={title === undefined ? 'heading' : 'title'}
          title={title ?? formatDate(date, 'short')}
          subtitle={route ? describeRoute(route) : undefined}
        />
        <PillButton
          isCompact
          variant="secondary"
          icon={CalendarDays}
          label={formatDate(date, 'shortMonth')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      <WeekStrip
        value={date}
        today={today}
        isWorkDay={workDate => getShift(workDate) !== null}
        onChange={onDateChange}
      />
      <QueryState hasGutters query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() =>
          route ? (
            <RoutePlayer key={date} route={route} initialTime={initialTime} />
          ) : (
            <ScrollView contentContainerStyle={styles.empty}>
              <EmptyState
                icon={RouteOff}
                tone="neutral"
                title={t('empty.title')}
                message={describeMissingRoute(date)}
              >
                <PillButton
                  variant="secondary"
                  label={t('empty.previousDay')}
                  onPress={() => onDateChange(addDays(date, -1))}
                />
              </EmptyState>
            </ScrollView>
          )
        }
      </QueryState>
      <ModalSheet
        isVisible={isCalendarOpen}
        title={t('chooseDate')}
        onClose={() => setIsCalendarOpen(false)}
      >
        <DateCalendar
          selection={{ startDate: date, endDate: date }}
          maxDate={today}
          onDatePress={nextDate => {
            setIsCalendarOpen(false);
            onDateChange(nextDate);
          }}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  empty: { flexGrow: 1, paddingBottom: SPACING.xxl },
});
