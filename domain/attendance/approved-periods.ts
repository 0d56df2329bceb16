import { DomainError } from '../errors';
import type { ApprovedPeriod, Organisation } from '../schemas/organisation';
import {
  doRangesOverlap,
  isDateInRange,
  type DateRange,
} from '../time/calendar-date';

type PeriodOwner = Pick<Organisation, 'approvedPeriods'>;

export function findApprovedPeriod(
  { approvedPeriods }: PeriodOwner,
  date: string,
): ApprovedPeriod | undefined {
  return approvedPeriods.find(period => isDateInRange(date, period));
}

export function hasApprovedDate(
  { approvedPeriods }: PeriodOwner,
  range: DateRange,
): boolean {
  return approvedPeriods.some(period => doRangesOverlap(period, range));
}

/** Throws `periodLocked` when a date from `startDate` to `endDate` is approved. */
export function assertUnlocked(
  organisation: PeriodOwner,
  startDate: string,
  endDate = startDate,
): void {
  if (hasApprovedDate(organisation, { startDate, endDate })) {
    throw new DomainError('periodLocked');
  }
}
