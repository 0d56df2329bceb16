import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  DomainError,
  type ErrorReason,
  type Failure,
} from '../../../domain/errors';
import type { ForegroundMonitor } from '../device/device';
import type { KeyValueStore } from '../device/key-value-store';
import {
  rejectAfterTimeout,
  reportIfUnexpected,
  toFailure,
} from '../firebase/failures';
import type { ListenerDependencies } from '../firebase/live-source';
import { createObservable, type Unsubscribe } from '../observable';
import { listenToProfile } from './profile-listener';
import { readProfile, readUserAndSettings } from './profile-reader';
import type { ProfileScope, SessionService } from './session-contract';
import {
  profileSchema,
  type Profile,
  type SessionState,
} from './session-state';

interface SessionDependencies extends ListenerDependencies {
  store: KeyValueStore;
  foregroundMonitor: ForegroundMonitor;
}

const PROFILE_KEY = 'profile.v1';
const PROFILE_TIMEOUT_MS = 30_000;

const ACCESS_ENDED_REASONS: ErrorReason[] = [
  'accountDeactivated',
  'accountIncomplete',
  'signInRequired',
];

function readInitialState(store: KeyValueStore): SessionState {
  const json = store.getString(PROFILE_KEY);
  const profile = json && profileSchema.safeParse(JSON.parse(json)).data;
  return profile ? { status: 'signedIn', profile } : { status: 'restoring' };
}

export function createSessionService(
  dependencies: SessionDependencies,
): SessionService {
  const { firebase, store, foregroundMonitor, crashReporter } = dependencies;
  const { auth } = firebase;
  const state = createObservable(readInitialState(store));
  let stopListening: Unsubscribe | null = null;

  function getSignedInProfile(): Profile | null {
    const current = state.getValue();
    return current.status === 'signedIn' ? current.profile : null;
  }

  function setProfile(profile: Profile): void {
    const json = JSON.stringify(profile);
    if (json !== JSON.stringify(getSignedInProfile())) {
      store.set(PROFILE_KEY, json);
      state.setValue({ status: 'signedIn', profile });
    }
    updateListener();
  }

  /** Listeners keep the radio awake, so they run in the foreground only. */
  function updateListener(): void {
    const profile = getSignedInProfile();
    if (profile && auth.currentUser && foregroundMonitor.getValue()) {
      stopListening ??= listenToProfile(
        dependencies,
        profile.user,
        change =>
          setProfile({ ...(getSignedInProfile() ?? profile), ...change }),
        error => void endSessionIfAccessEnded(error),
      );
    } else {
      stopListening?.();
      stopListening = null;
    }
  }

  async function endSession(failure: Failure | null): Promise<void> {
    store.remove(PROFILE_KEY);
    state.setValue({ status: 'signedOut', failure });
    updateListener();
    await signOut(auth);
  }

  async function endSessionIfAccessEnded(error: unknown): Promise<void> {
    const failure = toFailure(error);
    if (ACCESS_ENDED_REASONS.includes(failure.reason)) {
      await endSession(failure);
    } else {
      reportIfUnexpected(crashReporter, error, 'read profile');
    }
  }

  async function loadProfile(
    userId: string,
    scope: ProfileScope = 'all',
  ): Promise<void> {
    const profileBefore = getSignedInProfile();
    const request =
      scope === 'userAndSettings' && profileBefore?.user.id === userId
        ? readUserAndSettings(firebase.firestoreLite, profileBefore)
        : readProfile(firebase.firestoreLite, userId);
    const loaded = await rejectAfterTimeout(request, PROFILE_TIMEOUT_MS);
    if (auth.currentUser?.uid === userId) {
      setProfile({ ...loaded, ...getChangesSince(profileBefore) });
    }
  }

  /** What the listeners delivered during a read may be newer than its result. */
  function getChangesSince(earlier: Profile | null): Partial<Profile> {
    const current = getSignedInProfile();
    return Object.fromEntries(
      Object.entries(current ?? {}).filter(
        ([key, value]) => earlier && value !== earlier[key as keyof Profile],
      ),
    );
  }

  async function waitForAuth(): Promise<string | null> {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? null;
  }

  async function handleAuthChange(userId: string | null): Promise<void> {
    const { status } = state.getValue();
    if (status === 'signedOut') {
      return;
    }
    if (userId === null) {
      await endSession(
        status === 'signedIn' ? { reason: 'signInRequired' } : null,
      );
    } else if (status === 'restoring') {
      await loadProfile(userId).catch(error => endSession(toFailure(error)));
    } else if (userId === getSignedInProfile()?.user.id) {
      updateListener();
    } else {
      // Another browser tab signed in as someone else.
      state.setValue({ status: 'restoring' });
      updateListener();
      await handleAuthChange(userId);
    }
  }

  const unsubscribes = [
    onAuthStateChanged(auth, user => void handleAuthChange(user?.uid ?? null)),
    foregroundMonitor.subscribe(updateListener),
  ];

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    waitForAuth,
    async signIn({ email, password }) {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      try {
        await loadProfile(user.uid);
      } catch (error) {
        await signOut(auth);
        throw error;
      }
    },
    signOut: () => endSession(null),
    async refreshProfile(scope) {
      const userId = await waitForAuth();
      if (userId === null) {
        throw new DomainError('signInRequired');
      }
      try {
        await loadProfile(userId, scope);
      } catch (error) {
        await endSessionIfAccessEnded(error);
        throw error;
      }
    },
    dispose() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      stopListening?.();
    },
  };
}
