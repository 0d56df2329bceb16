import { z } from 'zod';

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

/** An entry of `indexes` in firestore.indexes.json. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: z.output<typeof indexFieldSchema>[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: { queryScope: string; order?: string }[];
}

interface IndexConfiguration {
  indexes: CompositeIndex[];
  fieldOverrides: FieldOverride[];
}

/** The emulator's `indexUsage` response, as the indexes that its queries used. */
export const indexUsageSchema = z
  .object({
    reports: z
      .array(
        z.object({
          index: z.object({
            name: z.string(),
            queryScope: z.string(),
            fields: z.array(indexFieldSchema),
          }),
        }),
      )
      .default([]),
  })
  .transform(({ reports }) =>
    reports.map(({ index }): CompositeIndex => ({
      collectionGroup: index.name.split('/').at(-3) ?? '',
      queryScope: index.queryScope,
      fields: index.fields.filter(field => field.fieldPath !== '__name__'),
    })),
  );

// The emulator lists a query's equality fields alphabetically, then its range or
// sort fields, and does not say where the first group ends. These two lists name
// the queries with equality filters only, which single-field indexes serve.

/** No query sorts by these or gives them a range, so a query that ends in one qualifies. */
const EQUALITY_ONLY_FIELDS = new Set([
  'orgId',
  'userId',
  'teamId',
  'role',
  'status',
  'usedBy',
  'withdrawnAt',
]);

/** Queries whose last field has a range elsewhere. */
const EQUALITY_ONLY_QUERIES = new Set([
  'DailyRoute userId workDate',
  'GeofenceEvent userId workDate',
  'Stop userId workDate',
  'TimeEntry orgId userId workDate',
  'TrackingSession orgId userId workDate',
]);

/** The indexes of `usedIndexes` that a project deployed with `configuration` would lack. */
export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  configuration: IndexConfiguration,
): CompositeIndex[] {
  const declaredKeys = new Set(configuration.indexes.map(getIndexKey));
  return usedIndexes.filter(
    index =>
      !declaredKeys.has(getIndexKey(index)) &&
      !(isEqualityOnly(index) && hasSingleFieldIndexes(index, configuration)),
  );
}

function getIndexKey(index: CompositeIndex): string {
  const fields = index.fields.map(
    field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return [index.collectionGroup, index.queryScope, ...fields].join();
}

function isEqualityOnly({ collectionGroup, fields }: CompositeIndex): boolean {
  const { fieldPath = '', order } = fields.at(-1) ?? {};
  const queryKey = [
    collectionGroup,
    ...fields.map(field => field.fieldPath),
  ].join(' ');
  return (
    order === 'ASCENDING' &&
    (EQUALITY_ONLY_FIELDS.has(fieldPath) || EQUALITY_ONLY_QUERIES.has(queryKey))
  );
}

/** Without an override, Firestore indexes a field for collection scope only. */
function hasSingleFieldIndexes(
  { collectionGroup, queryScope, fields }: CompositeIndex,
  { fieldOverrides }: IndexConfiguration,
): boolean {
  const findOverride = (fieldPath: string) =>
    fieldOverrides.find(
      override =>
        override.collectionGroup === collectionGroup &&
        override.fieldPath === fieldPath,
    );
  return fields.every(({ fieldPath }) => {
    const override = findOverride(fieldPath) ?? findOverride('*');
    return override === undefined
      ? queryScope === 'COLLECTION'
      : override.indexes.some(
          index =>
            index.queryScope === queryScope && index.order === 'ASCENDING',
        );
  });
}
