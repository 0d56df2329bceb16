import type { CallableRequest } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import type { Server } from '../platform/server';
import { createFirestorePushSender } from './firestore-push-sender';

export function registerDevice(
  server: Server,
  caller: User,
  { token, language }: CallableRequest<'registerDevice'>,
): Promise<void> {
  const pushSender = createFirestorePushSender(server);
  return pushSender.registerDevice(caller.id, token, language);
}
