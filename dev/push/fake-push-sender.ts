import type { Language } from '../../domain/schemas/primitives';
import type { PushSender } from '../../functions/src/push/push-sender';

export interface FakePushSender extends PushSender {
  messages: { userId: string; title: string; body: string }[];
  devices: Map<string, { token: string; language: Language }>;
}

/** Records its calls in memory. */
export function createFakePushSender(): FakePushSender {
  const messages: FakePushSender['messages'] = [];
  const devices: FakePushSender['devices'] = new Map();
  return {
    messages,
    devices,
    send(userId, title, body) {
      messages.push({ userId, title, body });
      return Promise.resolve();
    },
    registerDevice(userId, token, language) {
      devices.set(userId, { token, language });
      return Promise.resolve();
    },
    getLanguage: userId =>
      Promise.resolve(devices.get(userId)?.language ?? 'en'),
  };
}
