import { memo, type JSX } from 'react';
import { sumCalendarDays } from '../../../../domain/attendance/attendance-totals';
import { HOUR_MS } from '../../../../domain/time/durations';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import {
  DAY_STATUS_TONES,
  getDayStatus,
} from '../../../../src/themes/day-status';
import { getEmployeePath } from '../../app/paths';
import {
  DayStatusSymbol,
  FlagSymbol,
} from '../../components/attendance/DayStatus';
import { useDayLabel } from '../../components/attendance/use-day-label';
import type { DayKey } from '../../components/attendance/use-open-day';
import { PersonCell } from '../../components/people/PersonCell';
import classes from './AttendanceGrid.module.css';
import type { MemberMonth } from './use-team-month';

export const ROW_HEIGHT = 48;

export const TOTALLED_STATUSES = [
  'present',
  'partial',
  'absent',
  'leave',
] as const;

interface GridRowProps {
  row: MemberMonth;
  rowNumber: number;
  dates: readonly string[];
  onOpenDay: (day: DayKey) => void;
}

/** Memoised, so that scrolling renders only the rows that come into view. */
export const GridRow = memo(function GridRow({
  row: { member, days },
  rowNumber,
  dates,
  onOpenDay,
}: GridRowProps): JSX.Element {
  const { formatNumber } = useFormatters();
  const getDayLabel = useDayLabel();
  const daysByDate = new Map(days.map(day => [day.date, day]));
  const { dayCounts, workedMs } = sumCalendarDays(days);

  function renderDay(date: string): JSX.Element | undefined {
    const day = daysByDate.get(date);
    if (day === undefined) {
      return undefined;
    }
    const status = getDayStatus(day);
    return (
      <button
        type="button"
        tabIndex={-1}
        title={getDayLabel(day)}
        className={classes.day}
        style={{ background: `var(--tone-${DAY_STATUS_TONES[status]}-tint)` }}
        onClick={() => onOpenDay(day)}
      >
        {day.needsReview && <FlagSymbol size={10} />}
        <DayStatusSymbol status={status} size={12} />
      </button>
    );
  }

  return (
    <tr
      aria-rowindex={rowNumber}
      className={classes.row}
      style={{ height: ROW_HEIGHT }}
    >
      <th scope="row" className={classes.name}>
        <PersonCell
          name={member.name}
          detail={days.at(-1)?.teamName}
          path={getEmployeePath(member.id, 'attendance', {
            month: dates[0] ?? '',
          })}
        />
      </th>
      {dates.map(date => (
        <td key={date}>{renderDay(date)}</td>
      ))}
      {TOTALLED_STATUSES.map(status => (
        <td
          key={status}
          className={classes.count}
          data-zero={dayCounts[status] === 0}
        >
          {dayCounts[status]}
        </td>
      ))}
      <td className={classes.hours}>{formatNumber(workedMs / HOUR_MS, 1)}</td>
    </tr>
  );
});
