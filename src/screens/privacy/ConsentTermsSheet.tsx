import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consent } from '../../../domain/schemas/consent';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { TermsCard } from '../consent/TermsCard';

interface ConsentTermsSheetProps {
  consent: Consent;
  onClose: () => void;
}

export function ConsentTermsSheet({
  consent,
  onClose,
}: ConsentTermsSheetProps): JSX.Element {
  const { t } = useTranslation('privacy');
  const { formatDateTime } = useFormatters();
  return (
    <ModalSheet
      isVisible
      title={t('consent.version', { version: consent.version })}
      subtitle={t('consent.givenAt', { date: formatDateTime(consent.givenAt) })}
      onClose={onClose}
    >
      <TermsCard terms={consent.terms} />
    </ModalSheet>
  );
}
