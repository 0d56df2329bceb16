import { randomInt } from 'node:crypto';
import type { CallableRequest } from '../../../domain/api/requests';
import type { SentInvite } from '../../../domain/api/responses';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Invite,
} from '../../../domain/schemas/invite';
import type { Language } from '../../../domain/schemas/primitives';
import type { User } from '../../../domain/schemas/user';
import { DAY_MS } from '../../../domain/time/durations';
import { toLocalDate } from '../../../domain/time/time-zone';
import { countAttempt } from '../accounts/rate-limit';
import { buildInviteMail } from '../mail/invite-mail';
import type { MailSender } from '../mail/mail-sender';
import { queryMembers } from '../members/member-documents';
import { assertMemberCapacity } from '../members/member-guards';
import { getCollection } from '../platform/collections';
import {
  readOrganisation,
  readTeam,
  type OrganisationScope,
} from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import {
  getInviteReference,
  queryOpenInvites,
  readOpenInvite,
} from './invite-documents';

export interface MailingServer extends Server {
  sendMail: MailSender;
}

type InviteDetails = Pick<Invite, 'teamId' | 'expiresAt'>;

function createInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

function getExpiry(server: Server): number {
  return server.getTime() + LIMITS.inviteValidityDays * DAY_MS;
}

async function assertNotMember(
  scope: OrganisationScope,
  email: string,
): Promise<void> {
  const [member] = await readDocuments(
    scope,
    queryMembers(scope)
      .where('email', '==', email)
      .where('deletedAt', '==', null),
  );
  if (member !== undefined) {
    const reason = member.active ? 'alreadyMember' : 'memberDeactivated';
    throw new DomainError(reason, 'email');
  }
}

async function storeNewInvite(
  server: Server,
  scope: OrganisationScope,
  details: InviteDetails & Pick<Invite, 'email'>,
): Promise<Invite> {
  const invite = {
    ...details,
    code: createInviteCode(),
    orgId: scope.orgId,
    createdAt: server.getTime(),
    reservedUserId: getCollection(scope.firestore, 'User').doc().id,
    usedBy: null,
  };
  await getInviteReference(scope, invite.code).create(invite);
  return invite;
}

function updateOpenInvite(
  server: Server,
  { orgId, code }: Invite,
  details: Partial<InviteDetails>,
): Promise<Invite> {
  return runOrganisationTransaction(server, { orgId }, async scope => {
    const invite = { ...(await readOpenInvite(scope, code)), ...details };
    scope.transaction.set(getInviteReference(scope, code), invite);
    return invite;
  });
}

/** Counts the invite against the organisation's daily limit, stores it and mails it. */
async function sendInvite(
  server: MailingServer,
  inviter: User,
  language: Language,
  storeInvite: () => Promise<Invite>,
): Promise<SentInvite> {
  const { orgId } = inviter;
  const now = server.getTime();
  const organisation = await readOrganisation({
    firestore: server.firestore,
    orgId,
  });
  await countAttempt(server, {
    key: `invite_${orgId}_${toLocalDate(now, organisation.timeZone)}`,
    maxCount: LIMITS.invitesPerDay,
    expiresAt: now + 2 * DAY_MS,
    reason: 'inviteLimitReached',
  });
  const invite = await storeInvite();
  const mail = buildInviteMail({ invite, organisation, inviter, language });
  return { invite, isMailSent: await server.sendMail(mail) };
}

/** An email that has an open invite gets that code again, so a repeated request adds none. */
export async function createInvite(
  server: MailingServer,
  caller: User,
  { email, teamId, language }: CallableRequest<'createInvite'>,
): Promise<SentInvite> {
  const scope = { firestore: server.firestore, orgId: caller.orgId };
  const [[openInvite]] = await Promise.all([
    readDocuments(scope, queryOpenInvites(scope).where('email', '==', email)),
    teamId === null ? null : readTeam(scope, teamId),
    assertNotMember(scope, email),
    assertMemberCapacity(scope),
  ]);
  const details = { teamId, expiresAt: getExpiry(server) };
  return sendInvite(server, caller, language, () =>
    openInvite === undefined
      ? storeNewInvite(server, scope, { ...details, email })
      : updateOpenInvite(server, openInvite, details),
  );
}

/** Mails the same code again and restarts its validity. */
export async function resendInvite(
  server: MailingServer,
  caller: User,
  { code, language }: CallableRequest<'resendInvite'>,
): Promise<SentInvite> {
  const scope = { firestore: server.firestore, orgId: caller.orgId };
  const invite = await readOpenInvite(scope, code);
  return sendInvite(server, caller, language, () =>
    updateOpenInvite(server, invite, { expiresAt: getExpiry(server) }),
  );
}
