import type { Credentials } from '../../../domain/api/requests';
import type { Observable } from '../observable';
import type { SessionState } from './session-state';

/** Which documents of the profile to read. Each one is a request. */
export type ProfileScope = 'all' | 'userAndSettings';

export interface SessionService extends Observable<SessionState> {
  /** Resolves once the profile is loaded and the state is `signedIn`. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  /** Resolves with the account's id, or null, once Auth has restored its session. */
  waitForAuth: () => Promise<string | null>;
  /** Reads the profile from the server, all of it by default. Rejects when the server is unreachable. */
  refreshProfile: (scope?: ProfileScope) => Promise<void>;
  dispose: () => void;
}
