import type { Language } from '../../domain/schemas/primitives';
import type { PushSender } from '../../functions/src/push/push-sender';

interface FakePushSender extends PushSender {
  messages: { userId: string; title: string; body: string }[];
}

/** Records its calls in memory. */
export function createFakePushSender(): FakePushSender {
  const messages: FakePushSender['messages'] = [];
  const languagesByUserId = new Map<string, Language>();
  return {
    messages,
    send(userId, title, body) {
      messages.push({ userId, title, body });
      return Promise.resolve();
    },
    registerDevice(userId, _token, language) {
      languagesByUserId.set(userId, language);
      return Promise.resolve();
    },
    getLanguage: userId =>
      Promise.resolve(languagesByUserId.get(userId) ?? 'en'),
  };
}
