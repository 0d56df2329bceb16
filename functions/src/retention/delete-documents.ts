import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/**
 * Deletes what `query` matches, with one page in memory at a time. `keyField`
 * is the field that the query orders or filters by range, which its cursor needs.
 */
export async function deleteDocuments(
  query: Query<unknown>,
  keyField?: string,
): Promise<void> {
  const firstPage = query
    .select(...(keyField ? [keyField] : []))
    .limit(PAGE_SIZE);
  let page: Query | null = firstPage;
  while (page !== null) {
    const { docs }: QuerySnapshot = await page.get();
    if (docs.length > 0) {
      const batch = query.firestore.batch();
      docs.forEach(document => batch.delete(document.ref));
      await batch.commit();
    }
    // Without a cursor, each query would scan the entries that were just deleted.
    page = docs.length === PAGE_SIZE ? firstPage.startAfter(docs.at(-1)) : null;
  }
}
