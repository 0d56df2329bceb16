import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiveFilter } from '../../../domain/live/live-filter';
import { SearchField } from '../../components/inputs/SearchField';
import { Row } from '../../components/layout/Stack';
import { useGetTeamsQuery } from '../../redux/endpoints/people-endpoints';
import { TeamField } from '../people/TeamField';

interface PeopleFilterRowProps {
  filter: LiveFilter;
  onChange: (filter: LiveFilter) => void;
}

export function PeopleFilterRow({
  filter,
  onChange,
}: PeopleFilterRowProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { expand } = useBottomSheet();
  const teams = useGetTeamsQuery().currentData ?? [];
  return (
    <Row gap="sm">
      <SearchField
        label={t('search')}
        value={filter.searchText}
        onChangeText={searchText => onChange({ ...filter, searchText })}
        onFocus={() => expand()}
        style={styles.search}
      />
      {(teams.length > 0 || filter.teamId !== null) && (
        <TeamField
          isCompact
          teams={teams}
          noTeamLabel={t('allTeams')}
          value={filter.teamId}
          onChange={teamId => onChange({ ...filter, teamId })}
          style={styles.team}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  team: { maxWidth: '42%' },
});
