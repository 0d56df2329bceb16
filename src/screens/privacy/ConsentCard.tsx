import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consent } from '../../../domain/schemas/consent';
import { IconCircle } from '../../components/badges/IconCircle';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { TextBlock } from '../../components/text/TextBlock';
import { useFormatters } from '../../hooks/use-formatters';
import { useTracking } from '../../hooks/use-tracking';
import { useConsentPrompt } from '../consent/use-consent-prompt';
import { ConsentTermsSheet } from './ConsentTermsSheet';
import { WithdrawButton } from './WithdrawButton';

interface GivenConsentCardProps {
  consent: Consent;
}

function GivenConsentCard({ consent }: GivenConsentCardProps): JSX.Element {
  const { t } = useTranslation('privacy');
  const { formatDateOf, formatWorkHours } = useFormatters();
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  const { terms, version, givenAt } = consent;

  return (
    <Card>
      <Row>
        <IconCircle icon={ShieldCheck} isSolid />
        <TextBlock
          variant="heading"
          title={t('consent.status.given')}
          subtitle={`${t('consent.version', { version })} · ${t('consent.givenAt', { date: formatDateOf(givenAt, 'withYear') })}`}
        />
      </Row>
      <ListRow
        icon={FileText}
        title={t('consent.terms')}
        subtitle={t('consent.termsSummary', {
          hours: formatWorkHours(terms),
          days: terms.retentionDays,
        })}
        onPress={() => setAreTermsOpen(true)}
      />
      <WithdrawButton />
      {areTermsOpen && (
        <ConsentTermsSheet
          consent={consent}
          onClose={() => setAreTermsOpen(false)}
        />
      )}
    </Card>
  );
}

export function ConsentCard(): JSX.Element {
  const { t } = useTranslation(['privacy', 'consent']);
  const { consent, consentStatus } = useTracking();
  const { showPrompt } = useConsentPrompt();

  if (consent !== null && consentStatus === 'given') {
    return <GivenConsentCard consent={consent} />;
  }
  return (
    <Card>
      <Row>
        <IconCircle icon={ShieldOff} tone="neutral" />
        <TextBlock
          variant="heading"
          title={t(`consent.status.${consentStatus}`)}
          subtitle={t('consent.notShared')}
        />
      </Row>
      <PillButton isCompact label={t('consent:review')} onPress={showPrompt} />
      {consentStatus === 'outdated' && <WithdrawButton />}
    </Card>
  );
}
