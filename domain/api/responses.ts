import type { Report } from '../reports/report';
import type { RecordedRoute } from '../route/recorded-route';
import type { Invite } from '../schemas/invite';
import type { TextFile } from '../text-file';
import type { CallableName } from './requests';

export interface SentInvite {
  invite: Invite;
  /** When false, the invite is valid and the admin passes the code on. */
  isMailSent: boolean;
}

interface Responses {
  createInvite: SentInvite;
  resendInvite: SentInvite;
  createTeam: { teamId: string };
  saveGeofence: { geofenceId: string };
  getDailyRoute: { route: RecordedRoute | null };
  buildReport: Report;
  exportReport: TextFile;
  exportPersonalData: { files: TextFile[]; nextCursor: string | null };
}

/** Instants are epoch milliseconds. A function that is not listed returns null. */
export type CallableResponse<Name extends CallableName> =
  Name extends keyof Responses ? Responses[Name] : null;
