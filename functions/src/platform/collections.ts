import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  getCollectionSchema,
  type CollectionName,
  type DocumentOf,
} from '../../../domain/schemas/collections';

/**
 * Parses reads and encodes `set` and `create` with `schema`. Firestore does not
 * convert `update`, so an update passes a `Date` for an instant.
 */
export function createConverter<Document>(
  schema: z.ZodType<Document>,
): FirestoreDataConverter<Document> {
  return {
    toFirestore: document =>
      schema.encode(document as Document) as DocumentData,
    fromFirestore: snapshot => schema.parse(snapshot.data()),
  };
}

export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<DocumentOf<Name>> {
  return firestore
    .collection(name)
    .withConverter(createConverter(getCollectionSchema(name)));
}
