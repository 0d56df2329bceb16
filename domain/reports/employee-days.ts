import type { DailyAttendance } from '../attendance/daily-attendance';
import type { User } from '../schemas/user';

/** One person's days of a report, oldest first. */
export interface EmployeeDays {
  user: Pick<User, 'id' | 'name' | 'email'>;
  days: DailyAttendance[];
}

/** The sort is stable, so rows that are in name order stay so within each date. */
export function sortByDate<Row extends { date: string }>(rows: Row[]): Row[] {
  return rows.sort(
    (first, second) =>
      Number(first.date > second.date) - Number(first.date < second.date),
  );
}
