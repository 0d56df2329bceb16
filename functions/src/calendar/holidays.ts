import type { CallableRequest } from '../../../domain/api/requests';
import { assertUnlocked } from '../../../domain/attendance/approved-periods';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { Holiday } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import { readOrganisation } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';

export function addHoliday(
  server: Server,
  caller: User,
  { date, name }: CallableRequest<'addHoliday'>,
): Promise<void> {
  return updateHolidays(server, caller, date, holidays => {
    if (holidays.some(holiday => holiday.date === date)) {
      throw new DomainError('holidayExists', 'date');
    }
    if (holidays.length >= LIMITS.holidaysPerOrganisation) {
      throw new DomainError('holidayLimitReached');
    }
    return [...holidays, { date, name }].sort((first, second) =>
      first.date.localeCompare(second.date),
    );
  });
}

/** A repeated call passes. */
export function removeHoliday(
  server: Server,
  caller: User,
  { date }: CallableRequest<'removeHoliday'>,
): Promise<void> {
  return updateHolidays(server, caller, date, holidays =>
    holidays.filter(holiday => holiday.date !== date),
  );
}

function updateHolidays(
  server: Server,
  caller: User,
  changedDate: string,
  update: (holidays: Holiday[]) => Holiday[],
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const { firestore, transaction, orgId } = scope;
    const organisation = await readOrganisation(scope);
    assertUnlocked(organisation, changedDate);
    const holidaysVersion = (organisation.holidaysVersion ?? 0) + 1;
    transaction.update(getCollection(firestore, 'Organisation').doc(orgId), {
      holidays: update(organisation.holidays),
      holidaysVersion,
    });
    transaction.update(getCollection(firestore, 'Settings').doc(orgId), {
      holidaysVersion,
    });
  });
}
