import History from 'lucide-react-native/icons/history';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consent } from '../../../domain/schemas/consent';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { useGetConsentsQuery } from '../../redux/endpoints/privacy-endpoints';
import { ConsentTermsSheet } from './ConsentTermsSheet';

interface ConsentListProps {
  consents: readonly Consent[];
}

function ConsentList({ consents }: ConsentListProps): JSX.Element {
  const { t } = useTranslation('privacy');
  const { consent: latestConsent, consentStatus } = useTracking();
  const { formatDateTime } = useFormatters();
  const [openConsent, setOpenConsent] = useState<Consent | null>(null);
  // The phone's copy of the latest consent includes a withdrawal that is not sent yet.
  const earlierConsents = [
    ...(latestConsent !== null && consentStatus !== 'given'
      ? [latestConsent]
      : []),
    ...consents.filter(({ id }) => id !== latestConsent?.id),
  ];

  function describeConsent({ givenAt, withdrawnAt }: Consent): string {
    const ending =
      withdrawnAt === null
        ? t('earlier.replaced')
        : t('earlier.withdrawnAt', { date: formatDateTime(withdrawnAt) });
    return `${t('consent.givenAt', { date: formatDateTime(givenAt) })}\n${ending}`;
  }

  if (earlierConsents.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('earlier.emptyTitle')}
        message={t('earlier.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListGroup isPlain>
        {earlierConsents.map(consent => (
          <ListRow
            key={consent.id}
            title={t('consent.version', { version: consent.version })}
            subtitle={describeConsent(consent)}
            onPress={() => setOpenConsent(consent)}
          />
        ))}
      </ListGroup>
      {openConsent && (
        <ConsentTermsSheet
          consent={openConsent}
          onClose={() => setOpenConsent(null)}
        />
      )}
    </>
  );
}

export function EarlierConsentsRow(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { user } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const query = useGetConsentsQuery(user.id, { skip: !isOpen });
  return (
    <>
      <ListRow
        icon={History}
        title={t('earlier.title')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isVisible={isOpen}
        title={t('earlier.title')}
        onClose={() => setIsOpen(false)}
      >
        <QueryState query={query} skeletonHeights={[72, 72]}>
          {consents => <ConsentList consents={consents} />}
        </QueryState>
      </ModalSheet>
    </>
  );
}
