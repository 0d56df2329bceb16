import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EMPTY_LIVE_FILTER,
  filterLivePeople,
} from '../../../domain/live/live-filter';
import type { Geofence } from '../../../domain/schemas/geofence';
import { Screen } from '../../components/layout/Screen';
import { useLivePeople } from '../../hooks/use-live-people';
import { useNow } from '../../hooks/use-now';
import { useGetGeofencesQuery } from '../../redux/endpoints/geofence-endpoints';
import { SIZES, SPACING } from '../../themes/tokens';
import { NewInviteSheet } from '../people/NewInviteSheet';
import { LiveMap, type LiveMapHandle } from './LiveMap';
import { LIVE_MAP_HEADER_HEIGHT, LiveMapHeader } from './LiveMapHeader';
import { NoPeoplePanel } from './NoPeoplePanel';
import { PeopleSheet } from './PeopleSheet';

const NO_GEOFENCES: Geofence[] = [];

/** Room for half of a marker at each side, and for a marker's name below it. */
const MARKER_MARGIN = 44;

export function LiveMapScreen(): JSX.Element {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const now = useNow();
  const query = useLivePeople(now);
  const geofences = useGetGeofencesQuery().currentData ?? NO_GEOFENCES;
  const [filter, setFilter] = useState(EMPTY_LIVE_FILTER);
  const [isInviting, setIsInviting] = useState(false);
  const [screenHeight, setScreenHeight] = useState(0);
  const mapRef = useRef<LiveMapHandle>(null);

  const everyone = query.currentData ?? [];
  const { people, counts } = filterLivePeople(everyone, filter);
  const headerHeight = top + LIVE_MAP_HEADER_HEIGHT;
  const sheetHeight = Math.round(Math.max(0, screenHeight - headerHeight) / 2);
  const padding = useMemo(
    () => ({
      top: headerHeight + SPACING.xl,
      bottom: sheetHeight + MARKER_MARGIN,
      left: MARKER_MARGIN,
      // Clear of the "Show everyone" button.
      right: MARKER_MARGIN + SIZES.touchTarget,
    }),
    [headerHeight, sheetHeight],
  );
  const openPerson = useCallback(
    (userId: string) => navigation.navigate('EmployeeDetail', { userId }),
    [navigation],
  );

  return (
    <Screen isFullBleed>
      <View
        style={styles.content}
        onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      >
        {screenHeight > 0 && (
          <LiveMap
            ref={mapRef}
            people={people}
            geofences={geofences}
            padding={padding}
            fitKey={`${filter.state}:${filter.teamId}`}
            onPersonPress={openPerson}
          />
        )}
        <LiveMapHeader
          counts={everyone.length > 0 ? counts : null}
          state={filter.state}
          onStateChange={state => setFilter({ ...filter, state })}
        />
        {everyone.length > 0 && screenHeight > 0 ? (
          <PeopleSheet
            people={people}
            now={now}
            filter={filter}
            topInset={headerHeight}
            restingHeight={sheetHeight}
            onFilterChange={setFilter}
            onPersonPress={openPerson}
            onShowEveryone={() => mapRef.current?.showEveryone()}
          />
        ) : (
          <NoPeoplePanel query={query} onInvite={() => setIsInviting(true)} />
        )}
      </View>
      {isInviting && <NewInviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
