import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { updatePreferences } from '../../redux/slices/preferences-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';

interface ConsentPrompt {
  isPromptVisible: boolean;
  showPrompt: () => void;
  /** "Not now": holds until the terms or the person's consent change. */
  dismissPrompt: () => void;
}

export function useConsentPrompt(): ConsentPrompt {
  const { user, settings } = useProfile();
  const { consent, consentStatus } = useTracking();
  const dispatch = useStoreDispatch();
  const dismissedKey = useStoreSelector(
    state => state.preferences.dismissedConsentKey,
  );
  const promptKey = [
    user.id,
    settings.consentVersion,
    user.hoursVersion,
    consent?.id,
  ].join();

  return {
    isPromptVisible: consentStatus !== 'given' && dismissedKey !== promptKey,
    showPrompt: () =>
      dispatch(updatePreferences({ dismissedConsentKey: null })),
    dismissPrompt: () =>
      dispatch(updatePreferences({ dismissedConsentKey: promptKey })),
  };
}
