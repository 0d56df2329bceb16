import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  groupMembers,
  indexLatestConsents,
  searchMemberGroups,
} from '../../../domain/admin/members';
import type { Consent } from '../../../domain/schemas/consent';
import type { Team } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatches } from '../../components/feedback/NoMatches';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Stack';
import { SectionedList } from '../../components/lists/SectionedList';
import { combineQueries } from '../../hooks/combine-queries';
import { useLivePeople } from '../../hooks/use-live-people';
import { useNow } from '../../hooks/use-now';
import {
  useGetMembersQuery,
  useGetTeamsQuery,
} from '../../redux/endpoints/people-endpoints';
import { useGetConsentsQuery } from '../../redux/endpoints/privacy-endpoints';
import { SPACING } from '../../themes/tokens';
import { MemberGroupHeader } from './MemberGroupHeader';
import { MemberRow } from './MemberRow';
import { TeamMenuSheet } from './TeamMenuSheet';
import { TeamNameSheet } from './TeamNameSheet';

const MAX_MEMBERS_WITHOUT_SEARCH = 12;

interface MemberListProps {
  onInvite: () => void;
}

export function MemberList({ onInvite }: MemberListProps): JSX.Element {
  const query = combineQueries({
    members: useGetMembersQuery(),
    teams: useGetTeamsQuery(),
    consents: useGetConsentsQuery(null),
  });
  return (
    <QueryState query={query} hasGutters>
      {data => <GroupedMembers {...data} onInvite={onInvite} />}
    </QueryState>
  );
}

interface GroupedMembersProps extends MemberListProps {
  members: User[];
  teams: Team[];
  consents: Consent[];
}

function GroupedMembers({
  members,
  teams,
  consents,
  onInvite,
}: GroupedMembersProps): JSX.Element {
  const { t } = useTranslation(['people', 'liveMap', 'common']);
  const [searchText, setSearchText] = useState('');
  const [isCreatingTeam, setIsCreatingTeam] = useState(false);
  const [menuTeamId, setMenuTeamId] = useState<string | null>(null);
  const livePeople = useLivePeople(useNow()).currentData ?? [];

  const livePeopleById = new Map(
    livePeople.map(person => [person.user.id, person]),
  );
  const latestConsents = useMemo(
    () => indexLatestConsents(consents),
    [consents],
  );
  const groups = useMemo(
    () => searchMemberGroups(groupMembers(members, teams), searchText),
    [members, teams, searchText],
  );
  const menuTeam = teams.find(team => team.id === menuTeamId);

  const header = (
    <Column style={styles.header}>
      {members.length > MAX_MEMBERS_WITHOUT_SEARCH && (
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {members.length === 1 && (
        <EmptyState
          icon={UserPlus}
          title={t('liveMap:empty.title')}
          message={t('liveMap:empty.message')}
        >
          <PillButton
            icon={Plus}
            label={t('liveMap:empty.action')}
            onPress={onInvite}
          />
        </EmptyState>
      )}
    </Column>
  );

  return (
    <>
      <SectionedList
        sections={groups.map(group => ({
          key: group.kind === 'team' ? group.team.id : group.kind,
          header: (
            <MemberGroupHeader group={group} onTeamPress={setMenuTeamId} />
          ),
          items: group.members,
        }))}
        getItemKey={member => member.id}
        renderItem={member => (
          <MemberRow
            member={member}
            livePerson={livePeopleById.get(member.id)}
            consent={latestConsents.get(member.id) ?? null}
          />
        )}
        header={header}
        footer={
          groups.length === 0 ? (
            <NoMatches />
          ) : (
            <PillButton
              variant="secondary"
              icon={Plus}
              label={t('team.create')}
              onPress={() => setIsCreatingTeam(true)}
            />
          )
        }
      />
      {isCreatingTeam && (
        <TeamNameSheet
          team={null}
          onSaved={() => setIsCreatingTeam(false)}
          onClose={() => setIsCreatingTeam(false)}
        />
      )}
      {menuTeam !== undefined && (
        <TeamMenuSheet
          team={menuTeam}
          memberCount={
            members.filter(
              ({ active, teamId }) => active && teamId === menuTeam.id,
            ).length
          }
          onClose={() => setMenuTeamId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });
