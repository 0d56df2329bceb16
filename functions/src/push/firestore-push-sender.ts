import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { getPushDeviceCollection } from './push-device';
import type { PushSender } from './push-sender';

/** Needs no vendor: it stores a PushMessage, which the app shows while it runs or when it next opens. */
export function createFirestorePushSender({
  firestore,
  getTime,
}: Server): PushSender {
  const users = getCollection(firestore, 'User');
  const devices = getPushDeviceCollection(firestore);
  return {
    async send(userId, title, body, subject) {
      const reference = getCollection(firestore, 'PushMessage').doc();
      // The transaction keeps a message from outliving a concurrent erasure.
      await firestore.runTransaction(async transaction => {
        const user = (await transaction.get(users.doc(subject.userId))).data();
        if (user && subject.ts > (user.erasedBefore ?? -Infinity)) {
          transaction.set(reference, {
            id: reference.id,
            orgId: user.orgId,
            userId,
            subjectUserId: user.id,
            title,
            body,
            createdAt: getTime(),
          });
        }
      });
    },

    async registerDevice(userId, token, language) {
      const user = (await users.doc(userId).get()).data();
      if (user === undefined) {
        throw new Error(`User/${userId} does not exist`);
      }
      await devices
        .doc(userId)
        .set({ orgId: user.orgId, userId, token, language });
    },

    async getLanguage(userId) {
      return (await devices.doc(userId).get()).data()?.language ?? 'en';
    },
  };
}
