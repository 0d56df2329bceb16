import { Badge, Text } from '@mantine/core';
import { Mail } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getInviteStatus } from '../../../../domain/admin/invite-status';
import {
  formatInviteCode,
  type Invite,
} from '../../../../domain/schemas/invite';
import type { Team } from '../../../../domain/schemas/organisation';
import { matchesSearch } from '../../../../domain/text-search';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useNow } from '../../../../src/hooks/use-now';
import {
  useGetOpenInvitesQuery,
  useGetTeamsQuery,
} from '../../../../src/redux/endpoints/people-endpoints';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { DataTable, type Column } from '../../components/table/DataTable';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { InviteMenu } from './InviteMenu';

interface InviteTableProps {
  invites: Invite[];
  teams: Team[];
}

function useColumns(teams: Team[]): Column<Invite>[] {
  const { t } = useTranslation(['people', 'web']);
  const { formatDateOf } = useFormatters();
  const now = useNow();
  const findTeamName = ({ teamId }: Invite) =>
    teams.find(({ id }) => id === teamId)?.name ?? null;

  function renderExpiry(invite: Invite): JSX.Element | string {
    const date = formatDateOf(invite.expiresAt, 'short');
    return getInviteStatus(invite, null, now) === 'expired' ? (
      <Badge color="warning">{t('invite.expiredOn', { date })}</Badge>
    ) : (
      date
    );
  }

  return [
    {
      key: 'email',
      header: t('invite.email'),
      getSortValue: ({ email }) => email,
      render: ({ email }) => (
        <Text fw={500} truncate>
          {email}
        </Text>
      ),
    },
    {
      key: 'team',
      header: t('team.label'),
      width: '20%',
      getSortValue: findTeamName,
      render: invite =>
        findTeamName(invite) ?? <Text c="dimmed">{t('groups.noTeam')}</Text>,
    },
    {
      key: 'code',
      header: t('invite.code'),
      width: '18%',
      render: ({ code }) => formatInviteCode(code),
    },
    {
      key: 'expires',
      header: t('invite.expires'),
      width: '22%',
      getSortValue: ({ expiresAt }) => expiresAt,
      render: renderExpiry,
    },
    {
      key: 'actions',
      header: t('web:columns.actions'),
      isHeaderHidden: true,
      width: 62,
      render: invite => <InviteMenu invite={invite} />,
    },
  ];
}

function InviteTable({ invites, teams }: InviteTableProps): JSX.Element {
  const { t } = useTranslation(['people', 'web']);
  const [{ search }, , clearSearch] = useUrlFilters(searchFilterSchema);
  const columns = useColumns(teams);
  if (invites.length === 0) {
    return (
      <EmptyState
        icon={Mail}
        title={t('invite.empty.title')}
        message={t('invite.empty.message')}
      />
    );
  }
  const rows = invites.filter(({ email }) => matchesSearch(email, search));
  return (
    <>
      <SearchInput label={t('web:invites.search')} />
      {rows.length === 0 ? (
        <NoMatches onClear={clearSearch} />
      ) : (
        <DataTable
          label={t('sections.invites')}
          columns={columns}
          rows={rows}
          getRowKey={({ code }) => code}
          defaultSort="email"
        />
      )}
    </>
  );
}

export function InvitesPage(): JSX.Element {
  const query = combineQueries({
    invites: useGetOpenInvitesQuery(),
    teams: useGetTeamsQuery(),
  });
  return (
    <QueryState query={query}>{data => <InviteTable {...data} />}</QueryState>
  );
}
