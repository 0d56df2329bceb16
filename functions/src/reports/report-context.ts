import type { CallableRequest } from '../../../domain/api/requests';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { Settings } from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { doRangesOverlap } from '../../../domain/time/calendar-date';
import { queryMembers } from '../members/member-documents';
import {
  readMember,
  readOrganisation,
  readSettings,
  readTeam,
  type OrganisationScope,
} from '../platform/organisation-data';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';

export type ReportRequest = CallableRequest<'buildReport'>;

export interface ReportContext {
  scope: OrganisationScope;
  request: ReportRequest;
  organisation: Organisation;
  settings: Settings;
  /** Everyone who was in the requested team during the range, active or not, in name order. */
  users: User[];
  now: number;
}

const nameCollator = new Intl.Collator('en');

export async function readReportContext(
  { firestore, getTime }: Server,
  orgId: string,
  request: ReportRequest,
): Promise<ReportContext> {
  const scope = { firestore, orgId };
  const [organisation, settings, members] = await Promise.all([
    readOrganisation(scope),
    readSettings(scope),
    readMembers(scope, request.userId),
    request.teamId === null ? null : readTeam(scope, request.teamId),
  ]);
  const users = members
    .filter(user => wasMember(user, request))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
  return { scope, request, organisation, settings, users, now: getTime() };
}

export function isInRequestedTeam(
  request: ReportRequest,
  teamId: string | null,
): boolean {
  return request.teamId === null || request.teamId === teamId;
}

async function readMembers(
  scope: OrganisationScope,
  userId: string | null,
): Promise<User[]> {
  return userId === null
    ? readDocuments(scope, queryMembers(scope))
    : [await readMember(scope, userId)];
}

function wasMember(user: User, request: ReportRequest): boolean {
  return user.membershipPeriods.some(
    ({ startDate, endDate, teamId }) =>
      isInRequestedTeam(request, teamId) &&
      doRangesOverlap(request, {
        startDate,
        endDate: endDate ?? request.endDate,
      }),
  );
}
