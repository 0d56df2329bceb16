import type { OrganisationScope } from './organisation-data';
import type { Server } from './server';

export type TransactionScope = Required<OrganisationScope>;

export function runOrganisationTransaction<Result>(
  { firestore }: Server,
  { orgId }: { orgId: string },
  update: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(transaction =>
    update({ firestore, orgId, transaction }),
  );
}
