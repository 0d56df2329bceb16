import { createContext, useContext } from 'react';
import type { Profile } from '../services/session/session-state';

/** A context, so that screens keep their profile until sign-out has unmounted them. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (profile === null) {
    throw new Error('useProfile requires a signed-in ProfileContext provider');
  }
  return profile;
}
