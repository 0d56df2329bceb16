import type { Auth, UserRecord } from 'firebase-admin/auth';
import { z } from 'zod';
import type { User } from '../../../domain/schemas/user';

interface NewAccount {
  name: string;
  email: string;
  password: string;
}

const conflictSchema = z.object({
  code: z.enum(['auth/uid-already-exists', 'auth/email-already-exists']),
});

const notFoundSchema = z.object({ code: z.literal('auth/user-not-found') });

/**
 * Creates the account. When `userId` or the email is taken, it returns the
 * account that holds it (by id first) and changes nothing, so a retry can never
 * replace someone's password.
 */
export async function createOrFindAccount(
  auth: Auth,
  userId: string,
  { name, email, password }: NewAccount,
): Promise<UserRecord> {
  try {
    return await auth.createUser({
      uid: userId,
      displayName: name,
      email,
      password,
    });
  } catch (error) {
    if (!conflictSchema.safeParse(error).success) {
      throw error;
    }
    const { users } = await auth.getUsers([{ uid: userId }, { email }]);
    const account = users.find(user => user.uid === userId) ?? users[0];
    if (account === undefined) {
      throw error;
    }
    return account;
  }
}

export function setClaims(
  auth: Auth,
  { id, orgId, role }: Pick<User, 'id' | 'orgId' | 'role'>,
): Promise<void> {
  return auth.setCustomUserClaims(id, { orgId, role });
}

/** Passes when the account does not exist, so that a deletion can be repeated. */
export async function deleteAuthAccount(
  auth: Auth,
  userId: string,
): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!notFoundSchema.safeParse(error).success) {
      throw error;
    }
  }
}
