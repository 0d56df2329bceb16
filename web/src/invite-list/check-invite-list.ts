import type { Team } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import type { ListEntry } from './read-invite-list';

export interface RowProblem {
  reason:
    | NonNullable<ListEntry['problem']>
    | 'duplicate'
    | 'alreadyMember'
    | 'memberDeactivated'
    | 'unknownTeam'
    | 'unreadableTeam';
  /** The earlier line's number, or the team's name. */
  detail?: string;
}

export interface InviteRow {
  /** The position in the list. One line can hold several addresses. */
  index: number;
  lineNumber: number;
  email: string;
  /** Null when the row names no team. */
  team: Team | null;
  problem: RowProblem | null;
}

const REPLACEMENT_CHARACTER = '\uFFFD';

const looseCollator = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

/** An exact name wins over one that differs in case, accents or punctuation. */
function findTeam(teams: readonly Team[], names: string[]): Team | null {
  return (
    teams.find(team => names.includes(team.name)) ??
    teams.find(team =>
      names.some(name => looseCollator.compare(name, team.name) === 0),
    ) ??
    null
  );
}

function findMemberProblem(member: User | undefined): RowProblem | null {
  if (member === undefined) {
    return null;
  }
  return { reason: member.active ? 'alreadyMember' : 'memberDeactivated' };
}

function findTeamProblem(
  teamName: string | null,
  team: Team | null,
): RowProblem | null {
  if (!teamName || team !== null) {
    return null;
  }
  const isUnreadable = teamName.includes(REPLACEMENT_CHARACTER);
  return {
    reason: isUnreadable ? 'unreadableTeam' : 'unknownTeam',
    detail: teamName,
  };
}

/** Says for each entry which team it joins, or why the organisation cannot invite it. */
export function checkInviteList(
  entries: readonly ListEntry[],
  teams: readonly Team[],
  members: readonly User[],
): InviteRow[] {
  const membersByEmail = new Map(
    members
      .filter(({ deletedAt }) => deletedAt === null)
      .map(member => [member.email, member]),
  );
  const lineNumbersByEmail = new Map<string, number>();

  function findDuplicateProblem(email: string): RowProblem | null {
    const lineNumber = lineNumbersByEmail.get(email);
    return lineNumber === undefined
      ? null
      : { reason: 'duplicate', detail: String(lineNumber) };
  }

  return entries.map(
    ({ lineNumber, email, teamName, cells, ...entry }, index) => {
      const team = findTeam(teams, teamName === null ? cells : [teamName]);
      const problem =
        (entry.problem && { reason: entry.problem }) ??
        findMemberProblem(membersByEmail.get(email)) ??
        findDuplicateProblem(email) ??
        findTeamProblem(teamName, team);
      if (problem === null) {
        lineNumbersByEmail.set(email, lineNumber);
      }
      return { index, lineNumber, email, team, problem };
    },
  );
}
