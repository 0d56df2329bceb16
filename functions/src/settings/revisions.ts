import type { Query } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/errors';
import type { SettingsRevision } from '../../../domain/schemas/settings';
import type { DateRange } from '../../../domain/time/calendar-date';
import { getCollection } from '../platform/collections';
import type { OrganisationScope } from '../platform/organisation-data';
import { readDocuments } from '../platform/read-documents';

function queryRevisions(
  { firestore, orgId }: OrganisationScope,
  direction: 'asc' | 'desc',
): Query<SettingsRevision> {
  return getCollection(firestore, 'SettingsRevision')
    .where('orgId', '==', orgId)
    .orderBy('effectiveDate', direction)
    .orderBy('createdAt', direction);
}

/** The first revision in `direction`. Only a deleted organisation has none. */
async function readBoundaryRevision(
  scope: OrganisationScope,
  direction: 'asc' | 'desc',
): Promise<SettingsRevision> {
  const query = queryRevisions(scope, direction).limit(1);
  const [revision] = await readDocuments(scope, query);
  if (revision === undefined) {
    throw new DomainError('forbidden');
  }
  return revision;
}

export function readLatestRevision(
  scope: OrganisationScope,
): Promise<SettingsRevision> {
  return readBoundaryRevision(scope, 'desc');
}

/** The last revision effective on or before `date`. An earlier date uses the first revision. */
export async function readRevision(
  scope: OrganisationScope,
  date: string,
): Promise<SettingsRevision> {
  const [revision] = await readDocuments(
    scope,
    queryRevisions(scope, 'desc').where('effectiveDate', '<=', date).limit(1),
  );
  return revision ?? readBoundaryRevision(scope, 'asc');
}

/**
 * The revisions that apply within the range, oldest first. The first has
 * `startDate` as its `effectiveDate`, so `findRevision` finds one for every date.
 */
export async function readRevisions(
  scope: OrganisationScope,
  { startDate, endDate }: DateRange,
): Promise<[SettingsRevision, ...SettingsRevision[]]> {
  const [firstRevision, laterRevisions] = await Promise.all([
    readRevision(scope, startDate),
    readDocuments(
      scope,
      queryRevisions(scope, 'asc')
        .where('effectiveDate', '>', startDate)
        .where('effectiveDate', '<=', endDate),
    ),
  ]);
  return [{ ...firstRevision, effectiveDate: startDate }, ...laterRevisions];
}
