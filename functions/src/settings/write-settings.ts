import { isDeepStrictEqual } from 'node:util';
import type {
  Settings,
  SettingsRevision,
} from '../../../domain/schemas/settings';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { getCollection } from '../platform/collections';
import {
  readOrganisation,
  type OrganisationScope,
} from '../platform/organisation-data';
import type { TransactionScope } from '../platform/organisation-transaction';
import { getCurrentWorkDate } from './current-work-date';
import { getEffectiveDate } from './effective-date';
import { readLatestRevision } from './revisions';

type RevisionTimes = Pick<SettingsRevision, 'effectiveDate' | 'createdAt'>;

/**
 * The times of a revision to `next` at `now`, which sort after every earlier one.
 * The hours that decide are those of `teamId`, or for null the organisation's.
 */
export async function readNextRevisionTimes(
  scope: OrganisationScope,
  now: number,
  next: Settings,
  teamId: string | null,
): Promise<RevisionTimes> {
  const organisation = await readOrganisation(scope);
  const latest = await readLatestRevision(scope);
  const hours = getTeamHours(latest, teamId);
  const nextHours = getTeamHours(next, teamId);
  // Only a change of hours is deferred, because it defers every later revision too.
  const date = isDeepStrictEqual(hours, nextHours)
    ? getCurrentWorkDate(now, organisation.timeZone, hours)
    : getEffectiveDate(now, organisation, hours, nextHours);
  return {
    effectiveDate: date > latest.effectiveDate ? date : latest.effectiveDate,
    createdAt: Math.max(now, latest.createdAt + 1),
  };
}

/** Stores `settings` as the current ones and as a new revision. */
export function writeSettings(
  { firestore, transaction }: TransactionScope,
  settings: Settings,
  times: RevisionTimes,
): void {
  const revisionReference = getCollection(firestore, 'SettingsRevision').doc();
  transaction.set(
    getCollection(firestore, 'Settings').doc(settings.orgId),
    settings,
  );
  transaction.create(revisionReference, {
    ...settings,
    ...times,
    id: revisionReference.id,
  });
}
