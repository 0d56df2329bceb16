import { closeConnections } from '../../../dev/emulators/emulator-clients';
import {
  createMembershipFixture,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import { LIMITS } from '../../../domain/limits';
import type { WorkHours } from '../../../domain/schemas/settings';
import { readOpenInvite } from '../invites/invite-documents';
import { readTeam } from '../platform/organisation-data';
import { readRevision } from '../settings/revisions';
import { deleteTeam } from './delete-team';
import { createTeam, renameTeam } from './name-teams';
import { setTeamHours } from './team-hours';

const NIGHT_HOURS = { workDays: [3], workStart: '22:00', workEnd: '06:00' };
const SHORT_HOURS = { workDays: [3], workStart: '10:00', workEnd: '14:00' };

let fixture: MembershipFixture;
let teamId: string;

beforeEach(async () => {
  fixture = await createMembershipFixture();
  ({ teamId } = await create('North'));
});

afterEach(() => jest.restoreAllMocks());

afterAll(closeConnections);

function create(name: string) {
  return createTeam(fixture.server, fixture.admin, { name });
}

function rename(name: string): Promise<void> {
  return renameTeam(fixture.server, fixture.admin, { teamId, name });
}

function setHours(hours: WorkHours | null): Promise<void> {
  return setTeamHours(fixture.server, fixture.admin, { teamId, hours });
}

function remove(): Promise<void> {
  return deleteTeam(fixture.server, fixture.admin, { teamId });
}

function addTeamMember(active = true) {
  return fixture.addMember({ teamId, teamName: 'North', active });
}

describe('names', () => {
  test('a taken name is refused in any letter case', async () => {
    await expect(create('NORTH')).rejects.toMatchObject({
      reason: 'teamNameTaken',
      field: 'name',
    });
  });

  test('a rename to another team’s name is refused', async () => {
    await create('South');

    await expect(rename('South')).rejects.toMatchObject({
      reason: 'teamNameTaken',
    });
  });

  test('a team can change the letter case of its own name', async () => {
    await rename('NORTH');

    expect(await readTeam(fixture.scope, teamId)).toMatchObject({
      name: 'NORTH',
    });
  });

  test('a rename reaches the members and their periods', async () => {
    const member = await addTeamMember();

    await rename('Coast');

    expect(await fixture.readUser(member)).toMatchObject({
      teamName: 'Coast',
      membershipPeriods: [{ teamName: 'Coast' }],
    });
  });
});

test('a team beyond the limit is refused, and the limit is named', async () => {
  jest.replaceProperty(LIMITS, 'teamsPerOrganisation', 1);

  await expect(create('South')).rejects.toThrow(/at most \d+ teams/);
});

test.each([
  ['renamed', () => rename('Coast')],
  ['given hours', () => setHours(NIGHT_HOURS)],
  ['deleted', remove],
])('another organisation’s team cannot be %s', async (_description, change) => {
  fixture = await createMembershipFixture();

  await expect(change()).rejects.toMatchObject({ reason: 'teamNotFound' });
});

describe('deleting', () => {
  test('an empty team removes it and its hours', async () => {
    await setHours(NIGHT_HOURS);

    await remove();

    await expect(readTeam(fixture.scope, teamId)).rejects.toMatchObject({
      reason: 'teamNotFound',
    });
    expect((await fixture.readCurrentSettings()).teamHours).toEqual({});
  });

  test('a team with a member is refused', async () => {
    await addTeamMember();

    await expect(remove()).rejects.toMatchObject({ reason: 'teamNotEmpty' });
  });

  test('leaves a deactivated member without a team, but with their history', async () => {
    const member = await addTeamMember(false);

    await remove();

    expect(await fixture.readUser(member)).toMatchObject({
      teamId: null,
      membershipPeriods: [{ teamName: 'North' }],
    });
  });

  test('leaves an open invite valid without a team', async () => {
    const { code } = await fixture.addInvite({ teamId });

    await remove();

    expect((await readOpenInvite(fixture.scope, code)).teamId).toBeNull();
  });
});

describe('team hours', () => {
  test('apply from the current work date', async () => {
    await setHours(NIGHT_HOURS);

    const before = await readRevision(fixture.scope, '2024-03-05');
    const after = await readRevision(fixture.scope, '2024-03-06');
    expect([before.teamHours, after.teamHours]).toEqual([
      {},
      { [teamId]: NIGHT_HOURS },
    ]);
  });

  test('that change after the shift apply from the next date', async () => {
    fixture.setTime('2024-03-06T18:00:00Z');

    await setHours(SHORT_HOURS);

    const today = await readRevision(fixture.scope, '2024-03-06');
    const tomorrow = await readRevision(fixture.scope, '2024-03-07');
    expect([today.teamHours, tomorrow.teamHours]).toEqual([
      {},
      { [teamId]: SHORT_HOURS },
    ]);
  });

  test('that are wider ask only the team’s members for consent again', async () => {
    const member = await addTeamMember();
    const colleague = await fixture.addMember();

    await setHours(NIGHT_HOURS);

    expect((await fixture.readUser(member)).hoursVersion).toBe(1);
    expect((await fixture.readUser(colleague)).hoursVersion).toBe(0);
    expect((await fixture.readCurrentSettings()).consentVersion).toBe(1);
  });

  test('that are narrower keep consent', async () => {
    const member = await addTeamMember();

    await setHours(SHORT_HOURS);

    expect((await fixture.readUser(member)).hoursVersion).toBe(0);
  });

  test('ask for consent again when they return to the organisation’s wider ones', async () => {
    await setHours(SHORT_HOURS);
    const member = await addTeamMember();

    await setHours(null);

    expect((await fixture.readUser(member)).hoursVersion).toBe(1);
  });
});
