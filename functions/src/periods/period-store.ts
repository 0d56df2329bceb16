import type {
  Organisation,
  PeriodEvent,
} from '../../../domain/schemas/organisation';
import { getCollection } from '../platform/collections';
import type { TransactionScope } from '../platform/organisation-transaction';

/** Stores `organisation` with its changed periods, and the permanent record of that change. */
export function writePeriodChange(
  { firestore, transaction, orgId }: TransactionScope,
  organisation: Organisation,
  event: Omit<PeriodEvent, 'id' | 'orgId'>,
): void {
  const eventReference = getCollection(firestore, 'PeriodEvent').doc();
  transaction
    .set(getCollection(firestore, 'Organisation').doc(orgId), organisation)
    .create(eventReference, { ...event, id: eventReference.id, orgId });
}
