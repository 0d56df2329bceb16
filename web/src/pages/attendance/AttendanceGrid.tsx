import { VisuallyHidden } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { memo, useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listDates,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useToday } from '../../../../src/hooks/use-now';
import { DayStatusSymbol } from '../../components/attendance/DayStatus';
import {
  useOpenDay,
  type DayKey,
} from '../../components/attendance/use-open-day';
import tableClasses from '../../components/table/DataTable.module.css';
import { useVirtualRows } from '../../hooks/use-virtual-rows';
import classes from './AttendanceGrid.module.css';
import { GridRow, ROW_HEIGHT, TOTALLED_STATUSES } from './GridRow';
import { moveGridFocus } from './move-grid-focus';
import type { MemberMonth } from './use-team-month';

interface AttendanceGridProps {
  month: DateRange;
  rows: readonly MemberMonth[];
  /** The id of the text that explains the keys. */
  hintId: string;
}

/** A row per person and a column per date. It renders only the rows in view. */
export function AttendanceGrid({
  month: { startDate, endDate },
  rows,
  hintId,
}: AttendanceGridProps): JSX.Element {
  const { formatDate } = useFormatters();
  const dates = useMemo(
    () => listDates({ startDate, endDate }),
    [startDate, endDate],
  );
  const [, setOpenDay] = useOpenDay();
  const openDay = useCallbackRef((day: DayKey) => setOpenDay(day));
  const { setScroller, visibleRows, heightBefore, heightAfter } =
    useVirtualRows(rows, ROW_HEIGHT);

  return (
    <div className={tableClasses.frame}>
      <div
        ref={setScroller}
        className={`${tableClasses.scroller} ${classes.scroller}`}
      >
        <table
          role="grid"
          aria-label={formatDate(startDate, 'month')}
          aria-describedby={hintId}
          aria-rowcount={rows.length + 1}
          className={classes.grid}
          onKeyDown={moveGridFocus}
        >
          <GridHeader dates={dates} />
          <tbody>
            <tr aria-hidden style={{ height: heightBefore }} />
            {visibleRows.map(({ row, index }) => (
              <GridRow
                key={row.member.id}
                row={row}
                rowNumber={index + 2}
                dates={dates}
                onOpenDay={openDay}
              />
            ))}
            <tr aria-hidden style={{ height: heightAfter }} />
          </tbody>
        </table>
      </div>
    </div>
  );
}

const GridHeader = memo(function GridHeader({
  dates,
}: {
  dates: readonly string[];
}): JSX.Element {
  const { t } = useTranslation(['attendance', 'reports']);
  const { formatDate } = useFormatters();
  const today = useToday();

  return (
    <thead className={classes.header}>
      <tr aria-rowindex={1}>
        <th scope="col" className={classes.name}>
          {t('reports:column.employee')}
        </th>
        {dates.map(date => (
          <th
            key={date}
            scope="col"
            aria-label={formatDate(date, 'long')}
            aria-current={date === today && 'date'}
          >
            {formatDate(date, 'shortWeekday').charAt(0)}
            <span className={classes.dayNumber}>
              {new Date(date).getUTCDate()}
            </span>
          </th>
        ))}
        {TOTALLED_STATUSES.map(status => (
          <th
            key={status}
            scope="col"
            title={t(`status.${status}`)}
            className={classes.count}
          >
            <DayStatusSymbol status={status} />
            <VisuallyHidden>{t(`status.${status}`)}</VisuallyHidden>
          </th>
        ))}
        <th scope="col" className={classes.hours}>
          {t('reports:column.hours')}
        </th>
      </tr>
    </thead>
  );
});
