import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentTerms } from '../../../domain/consent/consent-status';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { useAsyncAction } from '../../hooks/use-async-action';
import { InlineError } from '../../components/feedback/InlineError';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { useBackPress } from '../../navigation/use-back-press';
import { hasUngrantedPermission } from '../permissions/permission-checks';
import { ConsentArtwork } from './ConsentArtwork';
import { TermChanges } from './TermChanges';
import { TermsCard } from './TermsCard';
import { useConsentPrompt } from './use-consent-prompt';

interface ConsentScreenProps {
  onAgree: () => Promise<void>;
}

export function ConsentScreen({ onAgree }: ConsentScreenProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { settings, user } = useProfile();
  const { consent, consentStatus, permissions } = useTracking();
  const { dismissPrompt } = useConsentPrompt();
  const [error, setError] = useState<unknown>(null);
  const agreement = useAsyncAction(onAgree, setError);
  const terms = getCurrentTerms(settings, user);
  const promptStatus = consentStatus === 'given' ? 'missing' : consentStatus;

  // This is the only screen of the stack, so Back would close the app.
  useBackPress(dismissPrompt);

  return (
    <ScrollScreen
      hero={<ConsentArtwork />}
      footer={
        <>
          <InlineError error={agreement.isPending ? null : error} />
          <Typography variant="caption" color="textSecondary" align="center">
            {t(
              hasUngrantedPermission(permissions) ? 'nextStep' : 'refusalHint',
            )}
          </Typography>
          <ButtonRow>
            <PillButton
              variant="secondary"
              label={t('notNow')}
              isDisabled={agreement.isPending}
              onPress={dismissPrompt}
            />
            <PillButton
              label={t('agree')}
              isLoading={agreement.isPending}
              onPress={agreement.run}
            />
          </ButtonRow>
        </>
      }
    >
      <Column gap="sm">
        <Typography role="heading" variant="display">
          {t('title')}
        </Typography>
        <Typography color="textSecondary">
          {t(`subtitle.${promptStatus}`)}
        </Typography>
      </Column>
      {consent && consentStatus === 'outdated' && (
        <TermChanges agreedTerms={consent.terms} currentTerms={terms} />
      )}
      <TermsCard terms={terms} />
    </ScrollScreen>
  );
}
