import type { Consent } from '../schemas/consent';
import type { Team } from '../schemas/organisation';
import type { LeavePeriod, User } from '../schemas/user';
import { createSearchMatcher } from '../text-search';

export type MemberAction =
  | 'move'
  | 'leave'
  | 'makeAdmin'
  | 'removeAdmin'
  | 'deactivate'
  | 'reactivate'
  | 'downloadData';

export type MemberGroup =
  | { kind: 'team'; team: Team; members: User[] }
  | { kind: 'noTeam' | 'admins' | 'former'; members: User[] };

/** Only these members are asked for consent and appear on the live map. */
export function isActiveEmployee({ active, role }: User): boolean {
  return active && role === 'employee';
}

/** Only these members have attendance and routes. */
export function hasBeenEmployee({ membershipPeriods }: User): boolean {
  return membershipPeriods.length > 0;
}

export function listLeaveNewestFirst({ leavePeriods }: User): LeavePeriod[] {
  return [...leavePeriods].sort((first, second) =>
    second.startDate.localeCompare(first.startDate),
  );
}

/** What `viewerId` can do with `member`. The server refuses to remove the last admin. */
export function listMemberActions(
  member: User,
  viewerId: string,
): MemberAction[] {
  if (member.deletedAt !== null) {
    return ['downloadData'];
  }
  if (!member.active) {
    return ['reactivate', 'downloadData'];
  }
  if (member.role === 'employee') {
    return ['move', 'leave', 'makeAdmin', 'deactivate'];
  }
  return member.id === viewerId
    ? ['removeAdmin']
    : ['removeAdmin', 'deactivate'];
}

/** Every team, empty ones too, and then the other groups that have members. */
export function groupMembers(
  members: readonly User[],
  teams: readonly Team[],
): MemberGroup[] {
  const teamGroups = new Map<string | null, MemberGroup>(
    teams.map(team => [team.id, { kind: 'team', team, members: [] }]),
  );
  const noTeam: MemberGroup = { kind: 'noTeam', members: [] };
  const admins: MemberGroup = { kind: 'admins', members: [] };
  const former: MemberGroup = { kind: 'former', members: [] };

  for (const member of members) {
    if (isActiveEmployee(member)) {
      (teamGroups.get(member.teamId) ?? noTeam).members.push(member);
    } else {
      (member.active ? admins : former).members.push(member);
    }
  }
  return [
    ...teamGroups.values(),
    ...[noTeam, admins, former].filter(group => group.members.length > 0),
  ];
}

/** Each person's latest consent, by user id. */
export function indexLatestConsents(
  consents: readonly Consent[],
): Map<string, Consent> {
  const oldestFirst = [...consents].sort(
    (first, second) => first.givenAt - second.givenAt,
  );
  return new Map(oldestFirst.map(consent => [consent.userId, consent]));
}

/** Returns whether a member's name or email matches `searchText`. */
export function createMemberMatcher(
  searchText: string,
): (member: User) => boolean {
  const isMatch = createSearchMatcher(searchText);
  return ({ name, email }) => isMatch(`${name} ${email}`);
}

/** The groups with only their members whose name or email matches. A blank search keeps all. */
export function searchMemberGroups(
  groups: MemberGroup[],
  searchText: string,
): MemberGroup[] {
  if (searchText.trim() === '') {
    return groups;
  }
  const isMatch = createMemberMatcher(searchText);
  return groups
    .map(group => ({
      ...group,
      members: group.members.filter(isMatch),
    }))
    .filter(group => group.members.length > 0);
}
