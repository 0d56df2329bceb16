import { Group, Text } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createMemberMatcher,
  isActiveEmployee,
} from '../../../../domain/admin/members';
import { idSchema } from '../../../../domain/schemas/primitives';
import type { User } from '../../../../domain/schemas/user';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useLivePeople } from '../../../../src/hooks/use-live-people';
import { useNow } from '../../../../src/hooks/use-now';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { useGetConsentsQuery } from '../../../../src/redux/endpoints/privacy-endpoints';
import { NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { FilterSelect } from '../../components/forms/FilterSelect';
import { SearchInput } from '../../components/forms/SearchInput';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { MemberTable } from './MemberTable';

const roleSchema = z.enum(['all', 'employees', 'admins', 'former']);

const filterSchema = searchFilterSchema.extend({
  team: idSchema.nullable().catch(null),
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

function filterMembers(
  members: readonly User[],
  { search, team, role }: z.output<typeof filterSchema>,
): User[] {
  return members
    .filter(ROLE_PREDICATES[role])
    .filter(({ teamId }) => team === null || teamId === team)
    .filter(createMemberMatcher(search));
}

export function MembersPage(): JSX.Element {
  const { t } = useTranslation(['people', 'web', 'liveMap']);
  const now = useNow();
  const [filters, updateFilters, clearFilters] = useUrlFilters(filterSchema);
  const query = combineQueries({
    members: useGetMembersQuery(),
    consents: useGetConsentsQuery(null),
    livePeople: useLivePeople(now),
  });
  const members =
    query.currentData && filterMembers(query.currentData.members, filters);

  return (
    <>
      <Group gap="xs">
        <SearchInput label={t('search')} />
        <TeamSelect
          w={170}
          aria-label={t('team.label')}
          nullLabel={t('liveMap:allTeams')}
          value={filters.team}
          onChange={team => updateFilters({ team })}
        />
        <FilterSelect
          label={t('web:people.roleFilter')}
          options={roleSchema.options}
          getOptionLabel={role =>
            role === 'admins' || role === 'former'
              ? t(`groups.${role}`)
              : t(`web:people.roles.${role}`)
          }
          value={filters.role}
          onChange={role => updateFilters({ role })}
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
            <NoMatches onClear={clearFilters} />
          )
        }
      </QueryState>
    </>
  );
}
