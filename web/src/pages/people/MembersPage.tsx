import { Group, Select, Text } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isActiveEmployee } from '../../../../domain/admin/members';
import type { User } from '../../../../domain/schemas/user';
import { matchesSearch } from '../../../../domain/text-search';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useLivePeople } from '../../../../src/hooks/use-live-people';
import { useNow } from '../../../../src/hooks/use-now';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { useGetConsentsQuery } from '../../../../src/redux/endpoints/privacy-endpoints';
import { NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { MemberTable } from './MemberTable';

const roleSchema = z.enum(['all', 'employees', 'admins', 'former']);

const filterSchema = z.object({
  search: z.string().catch(''),
  team: z.string().nullable().catch(null),
  role: roleSchema.catch('all'),
});

const ROLE_PREDICATES: Record<
  z.output<typeof roleSchema>,
  (user: User) => boolean
> = {
  all: () => true,
  employees: isActiveEmployee,
  admins: ({ active, role }) => active && role === 'admin',
  former: ({ active }) => !active,
};

function matchesFilters(
  user: User,
  { search, team, role }: z.output<typeof filterSchema>,
): boolean {
  return (
    ROLE_PREDICATES[role](user) &&
    (team === null || user.teamId === team) &&
    matchesSearch(`${user.name} ${user.email}`, search)
  );
}

export function MembersPage(): JSX.Element {
  const { t } = useTranslation(['people', 'web', 'liveMap']);
  const now = useNow();
  const [filters, updateFilters] = useUrlFilters(filterSchema);
  const query = combineQueries({
    members: useGetMembersQuery(),
    consents: useGetConsentsQuery(null),
    livePeople: useLivePeople(now),
  });
  const members = query.currentData?.members.filter(user =>
    matchesFilters(user, filters),
  );

  return (
    <>
      <Group gap="xs">
        <SearchInput
          label={t('search')}
          value={filters.search}
          onChange={search => updateFilters({ search })}
        />
        <TeamSelect
          w={170}
          aria-label={t('team.label')}
          nullLabel={t('liveMap:allTeams')}
          value={filters.team}
          onChange={team => updateFilters({ team })}
        />
        <Select
          w={170}
          aria-label={t('web:people.roleFilter')}
          data={roleSchema.options.map(value => ({
            value,
            label:
              value === 'admins' || value === 'former'
                ? t(`groups.${value}`)
                : t(`web:people.roles.${value}`),
          }))}
          value={filters.role}
          onChange={role => updateFilters({ role: role ?? 'all' })}
        />
        <Text role="status" c="dimmed" ml="auto">
          {members && t('team.memberCount', { count: members.length })}
        </Text>
      </Group>
      <QueryState query={query}>
        {({ consents, livePeople }) =>
          members?.length ? (
            <MemberTable
              members={members}
              consents={consents}
              livePeople={livePeople}
              now={now}
            />
          ) : (
            <NoMatches onClear={() => updateFilters(filterSchema.parse({}))} />
          )
        }
      </QueryState>
    </>
  );
}
