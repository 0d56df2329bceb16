import { Button, Group } from '@mantine/core';
import { ShieldAlert, ShieldCheck } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  listConsentRecords,
  type ConsentRecord,
} from '../../../../domain/admin/consent-records';
import { createMemberMatcher } from '../../../../domain/admin/members';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useToast } from '../../../../src/hooks/use-toast';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { useGetConsentsQuery } from '../../../../src/redux/endpoints/privacy-endpoints';
import { useRequestReconsentMutation } from '../../../../src/redux/endpoints/settings-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { FilterSelect } from '../../components/forms/FilterSelect';
import { SearchInput } from '../../components/forms/SearchInput';
import { Page } from '../../components/layout/Page';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { ConsentTable } from './ConsentTable';

const statusSchema = z.enum([
  'all',
  'given',
  'outdated',
  'withdrawn',
  'replaced',
]);

const filterSchema = searchFilterSchema.extend({
  status: statusSchema.catch('all'),
});

function ReconsentButton(): JSX.Element {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const [requestReconsent] = useRequestReconsentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="default"
        leftSection={<ShieldAlert size={16} />}
        onClick={() => setIsConfirming(true)}
      >
        {t('reconsent.title')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('reconsent.confirmTitle')}
          message={t('reconsent.confirmMessage')}
          actionLabel={t('reconsent.action')}
          onConfirm={async () => {
            await requestReconsent({}).unwrap();
            showToast(t('reconsent.done'));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ConsentRecords({
  records,
}: {
  records: ConsentRecord[];
}): JSX.Element {
  const { t } = useTranslation(['people', 'web']);
  const [filters, updateFilters, clearFilters] = useUrlFilters(filterSchema);
  if (records.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t('consent.empty.title')}
        message={t('consent.empty.message')}
      />
    );
  }
  const matchesMember = createMemberMatcher(filters.search);
  const matches = records.filter(
    ({ user, status }) =>
      (filters.status === 'all' || filters.status === status) &&
      matchesMember(user),
  );
  return (
    <>
      <Group gap="xs">
        <SearchInput label={t('search')} />
        <FilterSelect
          label={t('consent.statusLabel')}
          options={statusSchema.options}
          getOptionLabel={status =>
            status === 'all'
              ? t('web:consent.allStatuses')
              : t(`consent.status.${status}`)
          }
          value={filters.status}
          onChange={status => updateFilters({ status })}
        />
      </Group>
      {matches.length === 0 ? (
        <NoMatches onClear={clearFilters} />
      ) : (
        <ConsentTable records={matches} />
      )}
    </>
  );
}

export function ConsentPage(): JSX.Element {
  const { t } = useTranslation(['people', 'settings']);
  const { settings } = useProfile();
  const query = combineQueries({
    consents: useGetConsentsQuery(null),
    members: useGetMembersQuery(),
  });
  return (
    <Page
      title={t('sections.consents')}
      description={t('settings:reconsent.version', {
        version: settings.consentVersion,
      })}
      actions={<ReconsentButton />}
    >
      <QueryState query={query}>
        {({ consents, members }) => (
          <ConsentRecords
            records={listConsentRecords(consents, members, settings)}
          />
        )}
      </QueryState>
    </Page>
  );
}
