import type { CallableRequest } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import { deleteAuthAccount } from '../accounts/auth-accounts';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { getInviteReference, readOpenInvite } from './invite-documents';

export async function revokeInvite(
  server: Server,
  caller: User,
  { code }: CallableRequest<'revokeInvite'>,
): Promise<void> {
  const { reservedUserId } = await runOrganisationTransaction(
    server,
    caller,
    async scope => {
      const invite = await readOpenInvite(scope, code);
      scope.transaction.delete(getInviteReference(scope, code));
      return invite;
    },
  );
  // An interrupted join may have left an account, which would keep its email taken.
  await deleteAuthAccount(server.auth, reservedUserId);
}
