import { z } from 'zod';
import type { Failure } from '../../../domain/errors';
import { consentSchema } from '../../../domain/schemas/consent';
import { organisationSchema } from '../../../domain/schemas/organisation';
import { settingsSchema } from '../../../domain/schemas/settings';
import { userSchema } from '../../../domain/schemas/user';

/** What routing and tracking need. It is stored, so that both work offline. */
export const profileSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  settings: settingsSchema,
  /** The person's latest consent on the server. */
  consent: consentSchema.nullable(),
});
export type Profile = z.output<typeof profileSchema>;

export type SessionState =
  /** No profile is stored, and Auth has not resolved yet. */
  | { status: 'restoring' }
  /** `failure` says why, when the person did not sign out themselves. */
  | { status: 'signedOut'; failure: Failure | null }
  | { status: 'signedIn'; profile: Profile };

/** Changes whenever the data that the session may read changes. Null when signed out. */
export function getAccessKey(state: SessionState): string | null {
  return state.status === 'signedIn'
    ? `${state.profile.user.id}:${state.profile.user.role}`
    : null;
}
