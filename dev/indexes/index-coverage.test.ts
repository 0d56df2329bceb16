import {
  findMissingIndexes,
  indexUsageSchema,
  type CompositeIndex,
} from './index-coverage';

const EMPTY_CONFIGURATION = { indexes: [], fieldOverrides: [] };

function buildIndex(fieldPaths: string[], order = 'ASCENDING'): CompositeIndex {
  return {
    collectionGroup: 'Attendance',
    queryScope: 'COLLECTION',
    fields: fieldPaths.map(fieldPath => ({ fieldPath, order })),
  };
}

test('reads the collection and fields from the emulator response', () => {
  const index = {
    ...buildIndex(['orgId', 'date', '__name__']),
    name: 'projects/p/databases/(default)/collectionGroups/Attendance/indexes/_',
  };

  expect(indexUsageSchema.parse({ reports: [{ index }] })).toEqual([
    buildIndex(['orgId', 'date']),
  ]);
});

test('reports a range query without an index', () => {
  const used = [buildIndex(['orgId', 'workDate'])];

  expect(findMissingIndexes(used, EMPTY_CONFIGURATION)).toEqual(used);
});

test('accepts a range query with its index', () => {
  const used = [buildIndex(['orgId', 'date'])];

  expect(
    findMissingIndexes(used, { indexes: used, fieldOverrides: [] }),
  ).toEqual([]);
});

test('reports an index that is declared in the other direction', () => {
  const used = [buildIndex(['orgId', 'date'])];
  const indexes = [buildIndex(['orgId', 'date'], 'DESCENDING')];

  expect(findMissingIndexes(used, { indexes, fieldOverrides: [] })).toEqual(
    used,
  );
});

test('accepts an equality query without a composite index', () => {
  const used = [buildIndex(['orgId', 'userId'])];

  expect(findMissingIndexes(used, EMPTY_CONFIGURATION)).toEqual([]);
});

test('reports an equality query on an exempted field', () => {
  const used = [buildIndex(['orgId', 'userId'])];
  const fieldOverrides = [
    { collectionGroup: 'Attendance', fieldPath: '*', indexes: [] },
  ];

  expect(findMissingIndexes(used, { indexes: [], fieldOverrides })).toEqual(
    used,
  );
});
