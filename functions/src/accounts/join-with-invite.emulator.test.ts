import {
  closeConnections,
  connectClient,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  buildAccount,
  createMembershipFixture,
  failAuthMethod,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import { LIMITS } from '../../../domain/limits';
import { formatInviteCode } from '../../../domain/schemas/invite';
import { callFunction } from '../../../src/services/firebase/call-function';
import { toFailure } from '../../../src/services/firebase/failures';
import { revokeInvite } from '../invites/revoke-invite';
import { joinWithInvite } from './join-with-invite';

let fixture: MembershipFixture;

beforeEach(async () => {
  fixture = await createMembershipFixture();
});

afterEach(() => jest.restoreAllMocks());

afterAll(closeConnections);

function join(code: string, account = buildAccount()): Promise<void> {
  return joinWithInvite(fixture.server, { ...account, code });
}

async function interruptJoin() {
  const invite = await fixture.addInvite();
  const account = buildAccount();
  const server = failAuthMethod(fixture.server, 'setCustomUserClaims');
  await expect(
    joinWithInvite(server, { ...account, code: invite.code }),
  ).rejects.toThrow('interrupted');
  return { ...invite, account };
}

/** The deployed function has the real clock. */
function addCurrentInvite() {
  fixture.setTime(new Date().toISOString());
  return fixture.addInvite();
}

test('joining makes an employee of the invite’s team from that date', async () => {
  const team = await fixture.addTeam('North');
  const { code, reservedUserId } = await fixture.addInvite({ teamId: team.id });

  await join(code);

  const teamFields = { teamId: team.id, teamName: 'North' };
  expect(await fixture.readUser({ id: reservedUserId })).toMatchObject({
    role: 'employee',
    ...teamFields,
    membershipPeriods: [
      { startDate: '2024-03-06', endDate: null, ...teamFields },
    ],
  });
});

test('a code and email as people type them lead to a sign-in with the claims', async () => {
  const { code, orgId } = await addCurrentInvite();
  const account = buildAccount();

  await callFunction(connectClient(), 'joinWithInvite', {
    ...account,
    email: ` ${account.email.toUpperCase()} `,
    code: ` ${formatInviteCode(code).toLowerCase()} `,
  });

  const { auth } = await signInClient(account);
  const token = await auth.currentUser?.getIdTokenResult();
  expect(token?.claims).toMatchObject({ orgId, role: 'employee' });
});

test('twenty concurrent joins with one code create one account', async () => {
  const { code } = await addCurrentInvite();
  const client = connectClient();
  const accounts = Array.from({ length: 20 }, buildAccount);

  const outcomes = await Promise.all(
    accounts.map(account =>
      callFunction(client, 'joinWithInvite', { ...account, code }).then(
        () => 'joined',
        error => toFailure(error).reason,
      ),
    ),
  );

  const { users } = await fixture.server.auth.getUsers(
    accounts.map(({ email }) => ({ email })),
  );
  expect(users).toHaveLength(1);
  expect(outcomes.sort()).toEqual([...Array(19).fill('inviteUsed'), 'joined']);
});

test('a code works once', async () => {
  const { code } = await fixture.addInvite();
  await join(code);

  await expect(join(code)).rejects.toMatchObject({ reason: 'inviteUsed' });
});

test('a code works until just before 7 days have passed', async () => {
  const { code } = await fixture.addInvite();

  fixture.setTime('2024-03-13T11:59:59Z');

  await expect(join(code)).resolves.toBeUndefined();
});

test('an expired code says to ask the admin', async () => {
  const { code } = await fixture.addInvite();

  fixture.setTime('2024-03-13T12:00:00Z');

  await expect(join(code)).rejects.toThrow('Invite expired, ask your admin');
});

test('an unknown code is refused', async () => {
  await expect(join('00000000')).rejects.toMatchObject({
    reason: 'inviteNotFound',
    field: 'code',
  });
});

test('a taken email is refused and leaves the code valid', async () => {
  const { code } = await fixture.addInvite();

  await expect(
    join(code, { ...buildAccount(), email: fixture.admin.email }),
  ).rejects.toMatchObject({ reason: 'emailInUse', field: 'email' });
  await expect(join(code)).resolves.toBeUndefined();
});

test('a full organisation refuses a join and names the limit', async () => {
  const { code } = await fixture.addInvite();
  await fixture.addMember();
  jest.replaceProperty(LIMITS, 'membersPerOrganisation', 2);

  await expect(join(code)).rejects.toThrow(/at most \d+ members/);
});

test('concurrent joins cannot exceed the member limit', async () => {
  const invites = [await fixture.addInvite(), await fixture.addInvite()];
  jest.replaceProperty(LIMITS, 'membersPerOrganisation', 2);

  const outcomes = await Promise.all(
    invites.map(({ code }) =>
      join(code).then(
        () => 'joined',
        error => toFailure(error).reason,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(['joined', 'memberLimitReached']);
});

test('a join that is repeated after a lost response passes, and keeps its password', async () => {
  const { code, reservedUserId } = await fixture.addInvite();
  const account = buildAccount();
  await join(code, account);

  await join(code, { ...account, password: 'another-password' });

  const { auth } = await signInClient(account);
  expect(auth.currentUser?.uid).toBe(reservedUserId);
});

test('a join whose transaction fails finishes on retry', async () => {
  const { code, reservedUserId } = await fixture.addInvite();
  const account = buildAccount();
  jest
    .spyOn(fixture.server.firestore, 'runTransaction')
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(join(code, account)).rejects.toThrow('interrupted');

  await join(code, account);

  expect(await fixture.readUser({ id: reservedUserId })).toMatchObject({
    email: account.email,
  });
});

describe('an interrupted join', () => {
  test('finishes on retry', async () => {
    const { code, account, reservedUserId } = await interruptJoin();

    await join(code, account);

    expect(await fixture.readUser({ id: reservedUserId })).toMatchObject({
      email: account.email,
    });
  });

  test('cannot be finished with another email', async () => {
    const { code } = await interruptJoin();

    await expect(join(code)).rejects.toMatchObject({ reason: 'inviteUsed' });
  });

  test('keeps its password when someone retries with another', async () => {
    const { code, account, reservedUserId } = await interruptJoin();

    await join(code, { ...account, password: 'another-password' });

    const { auth } = await signInClient(account);
    expect(auth.currentUser?.uid).toBe(reservedUserId);
  });

  test('frees its email when the invite is revoked', async () => {
    const { code, account } = await interruptJoin();

    await revokeInvite(fixture.server, fixture.admin, { code });

    const newInvite = await fixture.addInvite();
    await expect(join(newInvite.code, account)).resolves.toBeUndefined();
  });
});
