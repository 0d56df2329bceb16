import { Anchor, Badge, Button, Group } from '@mantine/core';
import { Plus, Users } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { groupMembers } from '../../../../domain/admin/members';
import type { Team } from '../../../../domain/schemas/organisation';
import type { User } from '../../../../domain/schemas/user';
import { matchesSearch } from '../../../../domain/text-search';
import { getTeamHours } from '../../../../domain/time/work-schedule';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useProfile } from '../../../../src/hooks/use-profile';
import {
  useGetMembersQuery,
  useGetTeamsQuery,
} from '../../../../src/redux/endpoints/people-endpoints';
import { PATHS } from '../../app/paths';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { DataTable, type Column } from '../../components/table/DataTable';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { TeamMenu } from './TeamMenu';
import { TeamNameDialog } from './TeamNameDialog';

interface TeamRow {
  team: Team;
  members: User[];
}

function useColumns(): Column<TeamRow>[] {
  const { t } = useTranslation(['people', 'web']);
  const { settings } = useProfile();
  const { formatWorkHours } = useFormatters();
  return [
    {
      key: 'name',
      header: t('team.label'),
      getSortValue: ({ team }) => team.name,
      render: ({ team }) => (
        <Anchor
          component={Link}
          to={`${PATHS.people}?team=${team.id}`}
          size="sm"
          fw={500}
          c="inherit"
        >
          {team.name}
        </Anchor>
      ),
    },
    {
      key: 'members',
      header: t('sections.members'),
      width: '15%',
      getSortValue: ({ members }) => members.length,
      render: ({ members }) => t('team.memberCount', { count: members.length }),
    },
    {
      key: 'hours',
      header: t('consent.hours'),
      width: '43%',
      render: ({ team }) => (
        <Group gap="xs" wrap="nowrap">
          {formatWorkHours(getTeamHours(settings, team.id))}
          {team.id in settings.teamHours && (
            <Badge>{t('web:teams.ownHours')}</Badge>
          )}
        </Group>
      ),
    },
    {
      key: 'actions',
      header: t('web:columns.actions'),
      isHeaderHidden: true,
      width: 62,
      render: ({ team, members }) => (
        <TeamMenu team={team} memberCount={members.length} />
      ),
    },
  ];
}

export function TeamsPage(): JSX.Element {
  const { t } = useTranslation(['web', 'people']);
  const [{ search }, , clearSearch] = useUrlFilters(searchFilterSchema);
  const [isCreating, setIsCreating] = useState(false);
  const query = combineQueries({
    teams: useGetTeamsQuery(),
    members: useGetMembersQuery(),
  });
  const columns = useColumns();

  function renderTeams({
    teams,
    members,
  }: {
    teams: Team[];
    members: User[];
  }): JSX.Element {
    if (teams.length === 0) {
      return (
        <EmptyState
          icon={Users}
          title={t('teams.emptyTitle')}
          message={t('teams.emptyMessage')}
        />
      );
    }
    const rows = groupMembers(members, teams)
      .filter(group => group.kind === 'team')
      .filter(({ team }) => matchesSearch(team.name, search));
    return rows.length === 0 ? (
      <NoMatches onClear={clearSearch} />
    ) : (
      <DataTable
        label={t('people.teams')}
        columns={columns}
        rows={rows}
        getRowKey={({ team }) => team.id}
        defaultSort="name"
      />
    );
  }

  return (
    <>
      <Group justify="space-between">
        <SearchInput label={t('teams.search')} />
        <Button
          variant="light"
          leftSection={<Plus size={16} />}
          onClick={() => setIsCreating(true)}
        >
          {t('people:team.create')}
        </Button>
      </Group>
      <QueryState query={query}>{renderTeams}</QueryState>
      {isCreating && (
        <TeamNameDialog team={null} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
