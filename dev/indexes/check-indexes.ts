import indexConfiguration from '../../firestore.indexes.json';
import { EMULATOR_ADDRESSES, PROJECT_ID } from '../emulators/emulator-config';
import { findMissingIndexes, indexUsageSchema } from './index-coverage';

/**
 * The emulator enforces no index, so this compares the queries that it has seen
 * with firestore.indexes.json. It rejects with the entries to add, or resolves
 * to a summary line. The emulator does not report queries on a single field.
 */
export async function checkIndexes({
  requiresQueries,
}: {
  requiresQueries: boolean;
}): Promise<string> {
  const { host, firestorePort } = EMULATOR_ADDRESSES;
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `http://${host}:${firestorePort}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  if (!response.ok) {
    throw new Error(`The indexUsage request failed with ${response.status}`);
  }
  const usedIndexes = indexUsageSchema.parse(await response.json());
  if (requiresQueries && usedIndexes.length === 0) {
    throw new Error('The emulator reported no query, so no index was checked.');
  }
  const missingIndexes = findMissingIndexes(usedIndexes, indexConfiguration);
  if (missingIndexes.length > 0) {
    throw new Error(
      [
        'firestore.indexes.json lacks these indexes. For a query with equality filters only, extend the lists in dev/indexes/index-coverage.ts.',
        ...missingIndexes.map(index => JSON.stringify(index)),
      ].join('\n'),
    );
  }
  return `All ${usedIndexes.length} query shapes on several fields have their indexes.`;
}
