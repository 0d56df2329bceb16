import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import { DomainError } from '../../../domain/errors';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import type { TextFile } from '../../../domain/text-file';
import { HOUR_MS } from '../../../domain/time/durations';
import { readPermittedMember } from '../members/member-guards';
import { getCollection } from '../platform/collections';
import { readOrganisation } from '../platform/organisation-data';
import type { Server } from '../platform/server';
import { buildCsvFile, buildJsonFile, formatInstant } from './export-files';
import { exportPointPage, parseCursor, POINTS_PER_PAGE } from './export-points';
import { buildReadme } from './export-readme';
import { RECORD_TABLES } from './export-tables';

/** The caller, or for an admin a former member. */
async function readSubject(
  server: Server,
  caller: User,
  userId: string,
): Promise<User> {
  const member = await readPermittedMember(
    server,
    caller,
    userId,
    'memberNotFound',
  );
  if (member.id !== caller.id && member.active) {
    throw new DomainError('memberStillActive');
  }
  return member;
}

/** Every page is recorded, since a client may skip the first. The pages of one hour share a record. */
async function recordExport(
  server: Server,
  viewer: User,
  subject: User,
): Promise<void> {
  const viewedAt = server.getTime();
  const id = `${subject.id}_${viewer.id}_${Math.floor(viewedAt / HOUR_MS)}`;
  await getCollection(server.firestore, 'RouteView').doc(id).set({
    id,
    orgId: subject.orgId,
    userId: subject.id,
    viewerId: viewer.id,
    viewerName: viewer.name,
    date: null,
    viewedAt,
  });
}

async function readProfile(
  firestore: Firestore,
  userId: string,
): Promise<unknown> {
  const readDocument = async (collectionName: string) =>
    (await firestore.collection(collectionName).doc(userId).get()).data() ??
    null;
  const invites = await getCollection(firestore, 'Invite')
    .where('usedBy', '==', userId)
    .select('email', 'createdAt')
    .get();
  return {
    account: await readDocument('User'),
    invite: invites.docs[0]?.data() ?? null,
    lastPhoneStatus: await readDocument('DeviceStatus'),
    pushRegistration: await readDocument('PushDevice'),
  };
}

/** Every file but the points. */
async function exportRecords(
  server: Server,
  { name: organisationName, timeZone }: Organisation,
  subject: User,
): Promise<TextFile[]> {
  const { firestore } = server;
  const exportedAt = formatInstant(server.getTime(), timeZone);
  const csvFiles = await Promise.all(
    RECORD_TABLES.map(async table => {
      const { docs } = await firestore
        .collection(table.collectionName)
        .where(table.userField, '==', subject.id)
        .get();
      return buildCsvFile(table, docs, timeZone);
    }),
  );
  return [
    buildReadme({
      personName: subject.name,
      organisationName,
      timeZone,
      exportedAt,
    }),
    buildJsonFile(
      'profile',
      await readProfile(firestore, subject.id),
      timeZone,
    ),
    ...csvFiles,
  ];
}

/** The first page has the records and the oldest points. Later pages have points only. */
export async function exportPersonalData(
  server: Server,
  caller: User,
  request: CallableRequest<'exportPersonalData'>,
  pageSize = POINTS_PER_PAGE,
): Promise<CallableResponse<'exportPersonalData'>> {
  const { firestore } = server;
  const subject = await readSubject(server, caller, request.userId);
  const cursor = request.cursor === null ? null : parseCursor(request.cursor);
  if (subject.id !== caller.id) {
    await recordExport(server, caller, subject);
  }

  const organisation = await readOrganisation({
    firestore,
    orgId: caller.orgId,
  });
  const recordFiles =
    cursor === null ? await exportRecords(server, organisation, subject) : [];
  const { files, nextCursor } = await exportPointPage(firestore, {
    userId: subject.id,
    timeZone: organisation.timeZone,
    cursor,
    pageSize,
  });
  return { files: [...recordFiles, ...files], nextCursor };
}
