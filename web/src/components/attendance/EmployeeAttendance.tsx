import { Group, Stack, Title } from '@mantine/core';
import { useState, type JSX } from 'react';
import { z } from 'zod';
import { dateSchema } from '../../../../domain/schemas/primitives';
import type { User } from '../../../../domain/schemas/user';
import {
  getMonthRange,
  isDateInRange,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import { useAttendanceDays } from '../../../../src/hooks/use-attendance-days';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useToday } from '../../../../src/hooks/use-now';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { MonthStepper } from '../dates/MonthStepper';
import { QueryState } from '../feedback/QueryState';
import { DayDetail } from './DayDetail';
import { MonthCalendar } from './MonthCalendar';
import { MonthTotals } from './MonthTotals';
import { NoWorkDays } from './NoWorkDays';

const SKELETON_HEIGHTS = [400, 72];

const filtersSchema = z.object({
  month: dateSchema.nullable().catch(null),
  date: dateSchema.nullable().catch(null),
});

/** The latest date when `month` loaded. A shift that starts later must not replace a day that is being edited. */
function useDefaultDate(
  month: DateRange,
  latestDate: string | undefined,
): string | undefined {
  const [date, setDate] = useState<string>();
  if (date !== undefined && isDateInRange(date, month)) {
    return date;
  }
  if (date !== latestDate) {
    setDate(latestDate);
  }
  return latestDate;
}

/** One person's month beside the chosen day, which is at first the latest. */
export function EmployeeAttendance({ member }: { member: User }): JSX.Element {
  const { formatDate } = useFormatters();
  const today = useToday();
  const [filters, updateFilters] = useUrlFilters(filtersSchema);
  const month = getMonthRange(filters.date ?? filters.month ?? today);
  const query = useAttendanceDays(member, month);
  const defaultDate = useDefaultDate(month, query.currentData?.at(-1)?.date);
  const selectedDate = query.currentData && (filters.date ?? defaultDate);

  return (
    <Group flex={1} align="stretch" gap="xl" wrap="nowrap">
      <Stack flex={1} miw={0}>
        <MonthStepper
          month={month}
          onChange={startDate =>
            updateFilters({ month: startDate, date: null })
          }
        />
        <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {days =>
            days.length === 0 ? (
              <NoWorkDays />
            ) : (
              <>
                <MonthCalendar
                  month={month}
                  days={days}
                  selectedDate={selectedDate}
                  onSelect={date => updateFilters({ month: null, date })}
                />
                <MonthTotals days={days} />
              </>
            )
          }
        </QueryState>
      </Stack>
      {selectedDate && (
        <Stack
          component="section"
          aria-label={formatDate(selectedDate, 'long')}
          flex="0 0 clamp(20rem, 25vw, 26rem)"
          miw={0}
        >
          <Title order={2} lh="36px">
            {formatDate(selectedDate, 'long')}
          </Title>
          <DayDetail member={member} date={selectedDate} />
        </Stack>
      )}
    </Group>
  );
}
