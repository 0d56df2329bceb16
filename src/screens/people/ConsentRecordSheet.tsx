import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsentRecord } from '../../../domain/admin/consent-records';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { CONSENT_STATUS_TONES } from '../../themes/status-tones';
import { CONSENT_ICONS, ConsentBadge } from './ConsentBadge';

const NUMERIC_TERMS = [
  'intervalSec',
  'distanceFilterM',
  'retentionDays',
] as const;

interface ConsentRecordSheetProps {
  record: ConsentRecord;
  onClose: () => void;
}

export function ConsentRecordSheet({
  record: { user, consent, status },
  onClose,
}: ConsentRecordSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'settings']);
  const { formatDateTime, formatWorkHours } = useFormatters();
  const { version, givenAt, withdrawnAt, terms } = consent;

  return (
    <ModalSheet
      isVisible
      icon={CONSENT_ICONS[status]}
      tone={CONSENT_STATUS_TONES[status]}
      title={t('consent.title', { version })}
      subtitle={user.name}
      onClose={onClose}
    >
      <ListGroup isPlain>
        <ListRow
          title={t('consent.statusLabel')}
          trailing={<ConsentBadge status={status} />}
        />
        <ListRow title={t('consent.givenAt')} value={formatDateTime(givenAt)} />
        {withdrawnAt !== null && (
          <ListRow
            title={t('consent.withdrawnAt')}
            value={formatDateTime(withdrawnAt)}
          />
        )}
      </ListGroup>
      <Section title={t('consent.terms')}>
        <ListGroup isPlain>
          <ListRow
            title={t('consent.hours')}
            subtitle={formatWorkHours(terms)}
          />
          {NUMERIC_TERMS.map(term => (
            <ListRow
              key={term}
              title={t(`settings:fields.${term}`)}
              value={t(`settings:values.${term}`, { value: terms[term] })}
            />
          ))}
        </ListGroup>
      </Section>
    </ModalSheet>
  );
}
