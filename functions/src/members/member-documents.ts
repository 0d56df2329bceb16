import type { Firestore, Query } from 'firebase-admin/firestore';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import type { OrganisationScope } from '../platform/organisation-data';
import type { TransactionScope } from '../platform/organisation-transaction';

/** Includes deactivated and deleted members. */
export function queryMembers({
  firestore,
  orgId,
}: OrganisationScope): Query<User> {
  return getCollection(firestore, 'User').where('orgId', '==', orgId);
}

export function writeMember(
  { firestore, transaction }: TransactionScope,
  member: User,
): void {
  transaction.set(getCollection(firestore, 'User').doc(member.id), member);
}

/** Takes the person off the live map. A null `workDate` tells ingestion that no points came with it. */
export async function clearPosition(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const reference = getCollection(firestore, 'DeviceStatus').doc(userId);
  if ((await reference.get()).exists) {
    await reference.update({ position: null, workDate: null });
  }
}
