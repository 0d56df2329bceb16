import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { getCurrentWorkDate } from '../settings/current-work-date';
import { writeSettings } from '../settings/write-settings';
import { createOrFindAccount, setClaims } from './auth-accounts';
import { buildNewUser } from './new-user';

type CreateOrganisationRequest = CallableRequest<'createOrganisation'>;

// A founder's user id is this prefix and the organisation's id. Only the server
// chooses ids, so the prefix marks the accounts that a retry may complete.
const FOUNDER_ID_PREFIX = 'founder-';

/** Creates the account, or finds the one that an interrupted call left without a User document. */
async function reserveFounder(
  { firestore, auth, getTime }: Server,
  request: CreateOrganisationRequest,
): Promise<User> {
  const users = getCollection(firestore, 'User');
  const newUserId = `${FOUNDER_ID_PREFIX}${users.doc().id}`;
  const { uid } = await createOrFindAccount(auth, newUserId, request);
  if (
    !uid.startsWith(FOUNDER_ID_PREFIX) ||
    (await users.doc(uid).get()).exists
  ) {
    throw new DomainError('emailInUse', 'email');
  }
  const { name, email } = request;
  const orgId = uid.slice(FOUNDER_ID_PREFIX.length);
  return buildNewUser(
    { id: uid, orgId, role: 'admin', name, email },
    getTime(),
  );
}

export async function createOrganisation(
  server: Server,
  request: CreateOrganisationRequest,
): Promise<void> {
  const { firestore } = server;
  const founder = await reserveFounder(server, request);
  await setClaims(server.auth, founder);

  const { orgId } = founder;
  const { organisationName, timeZone, workDays, workStart, workEnd } = request;
  const hours = { workDays, workStart, workEnd };
  const createdAt = server.getTime();
  const founderReference = getCollection(firestore, 'User').doc(founder.id);
  await firestore.runTransaction(async transaction => {
    const isCreatedConcurrently = (await transaction.get(founderReference))
      .exists;
    if (isCreatedConcurrently) {
      return;
    }
    transaction.create(founderReference, founder);
    transaction.create(getCollection(firestore, 'Organisation').doc(orgId), {
      id: orgId,
      orgId,
      name: organisationName,
      timeZone,
      createdAt,
      holidays: [],
      approvedPeriods: [],
    });
    writeSettings(
      { firestore, orgId, transaction },
      {
        ...DEFAULT_SETTINGS,
        ...hours,
        orgId,
        consentVersion: 1,
        teamHours: {},
      },
      {
        effectiveDate: getCurrentWorkDate(createdAt, timeZone, hours),
        createdAt,
      },
    );
  });
}
