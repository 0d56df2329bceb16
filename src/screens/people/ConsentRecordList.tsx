import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listConsentRecords,
  type ConsentRecord,
} from '../../../domain/admin/consent-records';
import { Avatar } from '../../components/badges/Avatar';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SectionedList } from '../../components/lists/SectionedList';
import { combineQueries } from '../../hooks/combine-queries';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { useGetMembersQuery } from '../../redux/endpoints/people-endpoints';
import { useGetConsentsQuery } from '../../redux/endpoints/privacy-endpoints';
import { ConsentBadge } from './ConsentBadge';
import { ConsentRecordSheet } from './ConsentRecordSheet';
import { PersonListRow } from './PersonListRow';

export function ConsentRecordList(): JSX.Element {
  const { t } = useTranslation('people');
  const { settings } = useProfile();
  const { formatDateOf } = useFormatters();
  const [openRecord, setOpenRecord] = useState<ConsentRecord | null>(null);
  const query = combineQueries({
    members: useGetMembersQuery(),
    consents: useGetConsentsQuery(null),
  });

  function renderRecord(record: ConsentRecord): JSX.Element {
    const { user, consent, status } = record;
    return (
      <PersonListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={t('consent.record', {
          version: consent.version,
          date: formatDateOf(consent.givenAt, 'withYear'),
        })}
        badge={<ConsentBadge status={status} />}
        onPress={() => setOpenRecord(record)}
      />
    );
  }

  return (
    <>
      <QueryState query={query} hasGutters>
        {({ members, consents }) =>
          consents.length === 0 ? (
            <ScreenEmptyState
              icon={ShieldCheck}
              title={t('consent.empty.title')}
              message={t('consent.empty.message')}
            />
          ) : (
            <SectionedList
              sections={[
                {
                  key: 'records',
                  items: listConsentRecords(consents, members, settings),
                },
              ]}
              getItemKey={record => record.consent.id}
              renderItem={renderRecord}
            />
          )
        }
      </QueryState>
      {openRecord !== null && (
        <ConsentRecordSheet
          record={openRecord}
          onClose={() => setOpenRecord(null)}
        />
      )}
    </>
  );
}
