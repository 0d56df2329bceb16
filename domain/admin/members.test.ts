import { buildUser } from '../../dev/fixtures/document-builders';
import {
  groupMembers,
  listMemberActions,
  searchMemberGroups,
  type MemberGroup,
} from './members';

const teams = [
  { id: 'team1', orgId: 'org1', name: 'Installations' },
  { id: 'team2', orgId: 'org1', name: 'Night crew' },
];
const admin = buildUser({ id: 'helen', role: 'admin' });
const teamMember = buildUser({
  id: 'jose',
  name: 'José Ibáñez',
  teamId: 'team1',
});
const formerMember = buildUser({ id: 'tom', teamId: 'team1', active: false });

function describeGroups(groups: MemberGroup[]) {
  return groups.map(group => [
    group.kind === 'team' ? group.team.name : group.kind,
    ...group.members.map(({ id }) => id),
  ]);
}

test('groups list every team, then admins and former members', () => {
  expect(
    describeGroups(groupMembers([admin, teamMember, formerMember], teams)),
  ).toEqual([
    ['Installations', 'jose'],
    ['Night crew'],
    ['admins', 'helen'],
    ['former', 'tom'],
  ]);
});

test('a member whose team has not loaded is still listed', () => {
  expect(describeGroups(groupMembers([teamMember], []))).toEqual([
    ['noTeam', 'jose'],
  ]);
});

test('a search leaves out groups without a match', () => {
  const groups = groupMembers([admin, teamMember], teams);

  expect(describeGroups(searchMemberGroups(groups, 'ibanez'))).toEqual([
    ['Installations', 'jose'],
  ]);
});

test.each([
  ['an employee', teamMember, ['move', 'leave', 'makeAdmin', 'deactivate']],
  ['a former member', formerMember, ['reactivate', 'downloadData']],
  ['a deleted account', { ...formerMember, deletedAt: 1 }, ['downloadData']],
  ['another admin', { ...admin, id: 'ana' }, ['removeAdmin', 'deactivate']],
  ['the viewer', admin, ['removeAdmin']],
])('the actions for %s', (_, member, expected) => {
  expect(listMemberActions(member, admin.id)).toEqual(expected);
});
