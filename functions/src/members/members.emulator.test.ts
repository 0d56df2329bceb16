import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import { buildStatusData } from '../../../dev/fixtures/client-documents';
import { FIXTURE_START_DATE } from '../../../dev/fixtures/document-builders';
import {
  createMembershipFixture,
  failAuthMethod,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import { LIMITS } from '../../../domain/limits';
import type { Role, User } from '../../../domain/schemas/user';
import { setTeamHours } from '../teams/team-hours';
import { deactivateEmployee, reactivateEmployee } from './activation';
import { moveEmployee } from './move-employee';
import { setMemberRole } from './set-member-role';

const NIGHT_HOURS = { workDays: [3], workStart: '22:00', workEnd: '06:00' };

let fixture: MembershipFixture;
let member: User;

beforeEach(async () => {
  fixture = await createMembershipFixture();
  member = await fixture.addMember();
});

afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

function move({ id: userId }: User, teamId: string | null): Promise<void> {
  return moveEmployee(fixture.server, fixture.admin, { userId, teamId });
}

function deactivate({ id: userId }: User): Promise<void> {
  return deactivateEmployee(fixture.server, fixture.admin, { userId });
}

function reactivate({ id: userId }: User): Promise<void> {
  return reactivateEmployee(fixture.server, fixture.admin, { userId });
}

function setRole({ id: userId }: User, role: Role): Promise<void> {
  return setMemberRole(fixture.server, fixture.admin, { userId, role });
}

async function addNightTeam(): Promise<string> {
  const { id: teamId } = await fixture.addTeam('Night');
  await setTeamHours(fixture.server, fixture.admin, {
    teamId,
    hours: NIGHT_HOURS,
  });
  return teamId;
}

async function readPeriods(user: User) {
  const { membershipPeriods } = await fixture.readUser(user);
  return membershipPeriods.map(({ startDate, endDate, teamName }) => [
    startDate,
    endDate,
    teamName,
  ]);
}

describe('a move', () => {
  test('leaves earlier dates with the old team', async () => {
    await move(member, (await fixture.addTeam('North')).id);

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-05', null],
      ['2024-03-06', null, 'North'],
    ]);
  });

  test('replaces an earlier move of the same date', async () => {
    await move(member, (await fixture.addTeam('North')).id);

    await move(member, (await fixture.addTeam('South')).id);

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-05', null],
      ['2024-03-06', null, 'South'],
    ]);
  });

  test('after the shift leaves that date with the old team', async () => {
    fixture.setTime('2024-03-06T18:00:00Z');

    await move(member, (await fixture.addTeam('North')).id);

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-06', null],
      ['2024-03-07', null, 'North'],
    ]);
  });

  test('into and out of a night team after midnight leaves the day before', async () => {
    const nightTeamId = await addNightTeam();
    fixture.setTime('2024-03-07T02:00:00Z');
    await move(member, nightTeamId);

    await move(member, (await fixture.addTeam('North')).id);

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-06', null],
      ['2024-03-07', null, 'North'],
    ]);
  });

  test('to a team with the same hours keeps consent', async () => {
    await move(member, (await fixture.addTeam('North')).id);

    expect((await fixture.readUser(member)).hoursVersion).toBe(0);
  });

  test('to a team with other hours asks for consent again', async () => {
    await move(member, await addNightTeam());

    expect((await fixture.readUser(member)).hoursVersion).toBe(1);
  });

  test('to another organisation’s team is refused', async () => {
    const team = await (await createMembershipFixture()).addTeam('North');

    await expect(move(member, team.id)).rejects.toMatchObject({
      reason: 'teamNotFound',
    });
  });

  test('of an admin is refused', async () => {
    await expect(move(fixture.admin, null)).rejects.toMatchObject({
      reason: 'memberIsAdmin',
    });
  });

  test('of a deactivated member is refused', async () => {
    await deactivate(member);

    await expect(move(member, null)).rejects.toMatchObject({
      reason: 'memberDeactivated',
    });
  });
});

describe('deactivation', () => {
  test('refuses the next sign-in', async () => {
    await deactivate(member);

    await expect(signInClient(member)).rejects.toMatchObject({
      code: 'auth/user-disabled',
    });
  });

  test('revokes the refresh tokens', async () => {
    const revokeSpy = jest.spyOn(fixture.server.auth, 'revokeRefreshTokens');

    await deactivate(member);

    expect(revokeSpy).toHaveBeenCalledWith(member.id);
  });

  test('refuses a new token to a session that is signed in', async () => {
    const { auth } = await signInClient(member);

    await deactivate(member);

    await expect(auth.currentUser?.getIdToken(true)).rejects.toMatchObject({
      code: 'auth/user-disabled',
    });
  });

  test('takes the person off the live map', async () => {
    const status = buildStatusData(await fixture.addConsent(member));
    const reference = fixture.server.firestore.doc(`DeviceStatus/${member.id}`);
    await reference.set({ ...status, workDate: null, updatedAt: new Date() });

    await deactivate(member);

    expect((await reference.get()).get('position')).toBeNull();
  });

  test('during a night shift ends the membership on the shift’s work date', async () => {
    await move(member, await addNightTeam());
    fixture.setTime('2024-03-07T02:00:00Z');

    await deactivate(member);

    expect((await readPeriods(member)).at(-1)).toEqual([
      '2024-03-06',
      '2024-03-06',
      'Night',
    ]);
  });

  test('ends access even when Auth fails', async () => {
    const server = failAuthMethod(fixture.server, 'updateUser');

    await expect(
      deactivateEmployee(server, fixture.admin, { userId: member.id }),
    ).rejects.toThrow('interrupted');

    expect((await fixture.readUser(member)).active).toBe(false);
  });

  test('of the last admin is refused', async () => {
    await expect(deactivate(fixture.admin)).rejects.toMatchObject({
      reason: 'lastAdmin',
    });
  });
});

describe('reactivation', () => {
  test('allows signing in again', async () => {
    await deactivate(member);

    await reactivate(member);

    expect((await signInClient(member)).auth.currentUser?.uid).toBe(member.id);
  });

  test('leaves the dates in between out of the membership', async () => {
    await deactivate(member);
    fixture.setTime('2024-03-20T12:00:00Z');

    await reactivate(member);

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-06', null],
      ['2024-03-20', null, null],
    ]);
  });

  test('records when the person left and returned', async () => {
    await deactivate(member);
    fixture.setTime('2024-03-20T18:00:00Z');

    await reactivate(member);

    expect((await fixture.readUser(member)).membershipPeriods).toMatchObject([
      { leftAt: Date.parse('2024-03-06T12:00:00Z') },
      { joinedAt: Date.parse('2024-03-20T18:00:00Z') },
    ]);
  });

  test('of two people at once cannot exceed the member limit', async () => {
    const formerMembers = [
      await fixture.addMember({ active: false }),
      await fixture.addMember({ active: false }),
    ];
    jest.replaceProperty(LIMITS, 'membersPerOrganisation', 3);

    const results = await Promise.allSettled(formerMembers.map(reactivate));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { reason: 'memberLimitReached' } }],
    );
  });

  test('of a deleted account is refused', async () => {
    const deleted = await fixture.addMember({ active: false, deletedAt: 1 });

    await expect(reactivate(deleted)).rejects.toMatchObject({
      reason: 'memberDeleted',
    });
  });
});

describe('a role change', () => {
  test('sets the document and the claim', async () => {
    await setRole(member, 'admin');

    const { customClaims } = await fixture.server.auth.getUser(member.id);
    expect(customClaims).toEqual({ orgId: member.orgId, role: 'admin' });
    expect((await fixture.readUser(member)).role).toBe('admin');
  });

  test('gives no membership period for the time as an admin', async () => {
    await setRole(member, 'admin');
    fixture.setTime('2024-03-20T12:00:00Z');

    await setRole(member, 'employee');

    expect(await readPeriods(member)).toEqual([
      [FIXTURE_START_DATE, '2024-03-06', null],
      ['2024-03-20', null, null],
    ]);
  });

  test('is refused for the last active admin', async () => {
    await fixture.addMember({ role: 'admin', active: false });

    await expect(setRole(fixture.admin, 'employee')).rejects.toMatchObject({
      reason: 'lastAdmin',
    });
  });

  test('leaves one admin when two are demoted at once', async () => {
    const admins = [fixture.admin, await fixture.addMember({ role: 'admin' })];

    await Promise.allSettled(admins.map(admin => setRole(admin, 'employee')));

    const users = await Promise.all(admins.map(fixture.readUser));
    expect(users.map(user => user.role).sort()).toEqual(['admin', 'employee']);
  });
});

test.each([
  ['moved', (user: User) => move(user, null)],
  ['deactivated', deactivate],
  ['reactivated', reactivate],
  ['promoted', (user: User) => setRole(user, 'admin')],
])(
  'another organisation’s member cannot be %s',
  async (_description, change) => {
    fixture = await createMembershipFixture();

    await expect(change(member)).rejects.toMatchObject({
      reason: 'memberNotFound',
    });
  },
);
