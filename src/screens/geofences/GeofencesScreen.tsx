import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Geofence } from '../../../domain/schemas/geofence';
import { matchesSearch } from '../../../domain/text-search';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { NoMatches } from '../../components/feedback/NoMatches';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { SectionedList } from '../../components/lists/SectionedList';
import { useGetGeofencesQuery } from '../../redux/endpoints/geofence-endpoints';
import { SPACING } from '../../themes/tokens';
import { GeofenceItem } from './GeofenceItem';

const MAX_GEOFENCES_WITHOUT_SEARCH = 8;
const SKELETON_HEIGHTS = [112, 112, 112];

export function GeofencesScreen(): JSX.Element {
  const { t } = useTranslation('geofences');
  const navigation = useNavigation();
  const query = useGetGeofencesQuery();
  const [searchText, setSearchText] = useState('');
  const openEditor = (geofenceId: string | null) =>
    navigation.navigate('GeofenceEditor', { geofenceId });

  function renderList(geofences: Geofence[]): JSX.Element {
    if (geofences.length === 0) {
      return (
        <ScreenEmptyState
          icon={Radar}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <PillButton
            icon={Plus}
            label={t('empty.action')}
            onPress={() => openEditor(null)}
          />
        </ScreenEmptyState>
      );
    }
    const matches = geofences.filter(({ name }) =>
      matchesSearch(name, searchText),
    );
    return (
      <>
        {(geofences.length > MAX_GEOFENCES_WITHOUT_SEARCH ||
          searchText !== '') && (
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.search}
          />
        )}
        <SectionedList
          sections={matches.map(geofence => ({
            key: geofence.id,
            items: [geofence],
          }))}
          getItemKey={geofence => geofence.id}
          renderItem={geofence => (
            <GeofenceItem
              geofence={geofence}
              onPress={() => openEditor(geofence.id)}
            />
          )}
          footer={matches.length === 0 ? <NoMatches /> : undefined}
        />
      </>
    );
  }

  return (
    <Screen>
      <TitleHeader
        title={t('title')}
        action={
          <PillButton
            isCompact
            icon={Plus}
            label={t('add')}
            onPress={() => openEditor(null)}
          />
        }
      />
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS} hasGutters>
        {renderList}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
