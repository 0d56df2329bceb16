import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
} from 'firebase/auth';
import { DomainError } from '../../../domain/errors';
import type { Language } from '../../../domain/schemas/primitives';
import { toFailure } from '../firebase/failures';
import type { FirebaseClient } from '../firebase/firebase-client';

/** Succeeds for an unknown email too, so that it reveals no account. */
export async function requestPasswordReset(
  { auth }: FirebaseClient,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (toFailure(error).reason !== 'wrongCredentials') {
      throw error;
    }
  }
}

/** Renews the token's `auth_time`, which the server checks before a deletion. */
export async function confirmPassword(
  { auth: { currentUser } }: FirebaseClient,
  password: string,
): Promise<void> {
  if (!currentUser?.email) {
    throw new DomainError('signInRequired');
  }
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  try {
    await reauthenticateWithCredential(currentUser, credential);
  } catch (error) {
    throw toFailure(error).reason === 'wrongCredentials'
      ? new DomainError('wrongPassword', 'password')
      : error;
  }
}
