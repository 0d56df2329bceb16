import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';

export async function markAlertsRead(
  { firestore, getTime }: Server,
  caller: User,
): Promise<void> {
  await getCollection(firestore, 'User')
    .doc(caller.id)
    .update({ alertsReadAt: new Date(getTime()) });
}
