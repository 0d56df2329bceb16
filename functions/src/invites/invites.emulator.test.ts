import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  buildAccount,
  createEmail,
  createMembershipFixture,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import { waitForMail } from '../../../dev/mail/read-inbox';
import { LIMITS } from '../../../domain/limits';
import { formatInviteCode } from '../../../domain/schemas/invite';
import { callFunction } from '../../../src/services/firebase/call-function';
import { joinWithInvite } from '../accounts/join-with-invite';
import { revokeInvite } from './revoke-invite';
import { createInvite, resendInvite } from './send-invite';

let fixture: MembershipFixture;

beforeEach(async () => {
  fixture = await createMembershipFixture();
});

afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

function join(code: string): Promise<void> {
  return joinWithInvite(fixture.server, { ...buildAccount(), code });
}

function resend(code: string) {
  return resendInvite(fixture.server, fixture.admin, { code, language: 'en' });
}

function revoke(code: string): Promise<void> {
  return revokeInvite(fixture.server, fixture.admin, { code });
}

test('the deployed function mails the code through SMTP', async () => {
  const email = createEmail();

  const { invite, isMailSent } = await callFunction(
    await signInClient(fixture.admin),
    'createInvite',
    { email, teamId: null, language: 'en' },
  );

  expect(isMailSent).toBe(true);
  expect((await waitForMail(email)).text).toContain(
    formatInviteCode(invite.code),
  );
});

test('codes differ and have no look-alike characters', async () => {
  const invites = await Promise.all(
    Array.from({ length: 10 }, () => fixture.addInvite()),
  );

  const codes = new Set(invites.map(invite => invite.code));
  expect([...codes].join('')).toMatch(/^[A-HJKMNP-Z2-9]{80}$/);
});

test('when the mail fails, the admin is told and gets a valid code', async () => {
  const server = { ...fixture.server, sendMail: () => Promise.resolve(false) };

  const { invite, isMailSent } = await createInvite(server, fixture.admin, {
    email: createEmail(),
    teamId: null,
    language: 'en',
  });

  expect(isMailSent).toBe(false);
  await expect(join(invite.code)).resolves.toBeUndefined();
});

test('inviting an email again keeps its code and takes the new team', async () => {
  const { email, code } = await fixture.addInvite();
  const team = await fixture.addTeam('North');

  expect(await fixture.addInvite({ email, teamId: team.id })).toMatchObject({
    code,
    teamId: team.id,
  });
});

test.each([
  ['a member', true, 'alreadyMember'],
  ['a deactivated member', false, 'memberDeactivated'],
])('%s cannot be invited', async (_description, active, reason) => {
  const { email } = await fixture.addMember({ active });

  await expect(fixture.addInvite({ email })).rejects.toMatchObject({
    reason,
    field: 'email',
  });
});

test('someone who deleted their account can be invited again', async () => {
  const { email } = await fixture.addMember({ active: false, deletedAt: 1 });

  expect(await fixture.addInvite({ email })).toMatchObject({ email });
});

test('another organisation’s team is refused, and no mail is sent', async () => {
  const team = await (await createMembershipFixture()).addTeam('North');

  await expect(fixture.addInvite({ teamId: team.id })).rejects.toMatchObject({
    reason: 'teamNotFound',
  });
  expect(fixture.outbox).toEqual([]);
});

test('resending an expired invite mails its code and makes it valid', async () => {
  const { code } = await fixture.addInvite();
  fixture.setTime('2024-04-01T12:00:00Z');

  await resend(code);

  expect(fixture.outbox[1]?.text).toContain(formatInviteCode(code));
  await expect(join(code)).resolves.toBeUndefined();
});

test('a revoked code cannot be used', async () => {
  const { code } = await fixture.addInvite();

  await revoke(code);

  await expect(join(code)).rejects.toMatchObject({ reason: 'inviteNotFound' });
});

describe.each([
  ['resent', resend],
  ['revoked', revoke],
])('an invite cannot be %s', (_description, changeInvite) => {
  test('once it is used', async () => {
    const { code } = await fixture.addInvite();
    await join(code);

    await expect(changeInvite(code)).rejects.toMatchObject({
      reason: 'inviteUsed',
    });
  });

  test('by another organisation', async () => {
    const { code } = await (await createMembershipFixture()).addInvite();

    await expect(changeInvite(code)).rejects.toMatchObject({
      reason: 'inviteNotFound',
    });
  });
});

test('a full organisation refuses an invite, and no mail is sent', async () => {
  jest.replaceProperty(LIMITS, 'membersPerOrganisation', 1);

  await expect(fixture.addInvite()).rejects.toMatchObject({
    reason: 'memberLimitReached',
  });
  expect(fixture.outbox).toEqual([]);
});

describe('after 500 invites in a day', () => {
  beforeEach(async () => {
    await fixture.server.firestore
      .doc(`RateLimit/invite_${fixture.admin.orgId}_2024-03-06`)
      .set({ count: LIMITS.invitesPerDay - 1 });
    await fixture.addInvite();
  });

  test('the next is refused with the limit', async () => {
    await expect(fixture.addInvite()).rejects.toThrow('500 invites a day');
  });

  test('the next day allows more', async () => {
    fixture.setTime('2024-03-07T00:00:00Z');

    expect(await fixture.addInvite()).toMatchObject({ usedBy: null });
  });
});
