import { collection, doc, limit, orderBy, where } from 'firebase/firestore';
import type { Language } from '../../../domain/schemas/primitives';
import { queryOrganisation, type MemberScope } from '../data/member-scope';
import type { KeyValueStore } from '../device/key-value-store';
import type { MessageNotifier } from '../device/notifiers';
import { callFunction } from '../firebase/call-function';
import { reportIfUnexpected } from '../firebase/failures';
import type { Unsubscribe } from '../observable';

interface PushReceiverDependencies extends MemberScope {
  store: KeyValueStore;
  messageNotifier: MessageNotifier;
  language: Language;
}

/** After a long absence, the inbox has the rest. */
const MAX_SHOWN_MESSAGE_COUNT = 5;

const TOKEN_KEY = 'push.token';

/** Registers this installation, and shows each new PushMessage of `user` once. */
export function startPushReceiver(
  dependencies: PushReceiverDependencies,
): Unsubscribe {
  const { firebase, user, store, messageNotifier, crashReporter, language } =
    dependencies;
  const shownUntilKey = `push.shownUntil.${user.id}`;

  function reportError(error: unknown): void {
    reportIfUnexpected(crashReporter, error, 'receive push');
  }

  const token =
    store.getString(TOKEN_KEY) ??
    doc(collection(firebase.firestore, 'PushDevice')).id;
  store.set(TOKEN_KEY, token);
  callFunction(firebase, 'registerDevice', { token, language }).catch(
    reportError,
  );

  const newestMessages = queryOrganisation(
    dependencies,
    'PushMessage',
    where('userId', '==', user.id),
    orderBy('createdAt', 'desc'),
    limit(MAX_SHOWN_MESSAGE_COUNT),
  );
  return newestMessages(messages => {
    const storedTime = store.getString(shownUntilKey);
    const newestTime = messages[0]?.createdAt ?? 0;
    // Messages from before this phone's first sign-in are not news.
    const shownUntil = Number(storedTime ?? newestTime);
    store.set(shownUntilKey, String(Math.max(shownUntil, newestTime)));
    for (const { id, title, body, createdAt } of messages.reverse()) {
      if (createdAt > shownUntil) {
        messageNotifier.show(id, { title, body }).catch(reportError);
      }
    }
  }, reportError);
}
