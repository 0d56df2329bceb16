import { isDeepStrictEqual } from 'node:util';
import type { CallableRequest } from '../../../domain/api/requests';
import type { Settings, WorkHours } from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { writeMember } from '../members/member-documents';
import { getNextHoursVersion } from '../members/membership';
import { readSettings, readTeam } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import {
  readNextRevisionTimes,
  writeSettings,
} from '../settings/write-settings';
import { readTeamMembers } from './team-documents';

/** Null `hours` return the team to the organisation's. */
export function applyTeamHours(
  settings: Settings,
  teamId: string,
  hours: WorkHours | null,
): Settings {
  const { [teamId]: _replacedHours, ...otherHours } = settings.teamHours;
  return {
    ...settings,
    teamHours: hours === null ? otherHours : { ...otherHours, [teamId]: hours },
  };
}

/** Wider hours ask the team's members, and nobody else, for consent again. */
export function setTeamHours(
  server: Server,
  caller: User,
  { teamId, hours }: CallableRequest<'setTeamHours'>,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    await readTeam(scope, teamId);
    const current = await readSettings(scope);
    const settings = applyTeamHours(current, teamId, hours);
    if (isDeepStrictEqual(settings, current)) {
      return;
    }
    const members = await readTeamMembers(scope, teamId);
    const now = server.getTime();
    const times = await readNextRevisionTimes(scope, now, settings, teamId);

    writeSettings(scope, settings, times);
    for (const member of members) {
      const next = { settings, teamId };
      const hoursVersion = getNextHoursVersion(member, current, next);
      if (hoursVersion !== member.hoursVersion) {
        writeMember(scope, { ...member, hoursVersion });
      }
    }
  });
}
