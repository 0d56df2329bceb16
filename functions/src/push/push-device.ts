import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema, languageSchema } from '../../../domain/schemas/primitives';
import { createConverter } from '../platform/collections';

/** `PushDevice/{userId}`: the installation that the user registered last. */
const pushDeviceSchema = z.object({
  orgId: idSchema,
  userId: idSchema,
  token: idSchema,
  language: languageSchema,
});

export function getPushDeviceCollection(firestore: Firestore) {
  return firestore
    .collection('PushDevice')
    .withConverter(createConverter(pushDeviceSchema));
}
