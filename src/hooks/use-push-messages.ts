import { useEffect } from 'react';
import { startPushReceiver } from '../services/push/push-receiver';
import { useIsOnline } from './use-is-online';
import { useLanguage } from './use-language';
import { useProfile } from './use-profile';
import { useRuntime } from './use-runtime';

/** Shows the person's push messages as notifications while the component is mounted. */
export function usePushMessages(): void {
  const { device, firebase } = useRuntime();
  const { id, orgId } = useProfile().user;
  const language = useLanguage();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      return startPushReceiver({
        firebase,
        user: { id, orgId },
        language,
        store: device.openStore('session'),
        messageNotifier: device.messageNotifier,
        crashReporter: device.crashReporter,
      });
    }
  }, [device, firebase, id, orgId, language, isOnline]);
}
