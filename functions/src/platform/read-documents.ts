import type { Query } from 'firebase-admin/firestore';
import type { OrganisationScope } from './organisation-data';

/** Runs `query`, as part of the scope's transaction when it has one. */
export async function readDocuments<Document>(
  { transaction }: Partial<OrganisationScope>,
  query: Query<Document>,
): Promise<Document[]> {
  const snapshot = await (transaction?.get(query) ?? query.get());
  return snapshot.docs.map(document => document.data());
}
