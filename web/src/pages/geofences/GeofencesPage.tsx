import {
  Box,
  Button,
  Group,
  Text,
  ThemeIcon,
  UnstyledButton,
} from '@mantine/core';
import { Building2, Plus, Radar } from 'lucide-react';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { GEOFENCE_SWITCHES } from '../../../../domain/admin/form-schemas';
import { getBounds } from '../../../../domain/geo/coordinate';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { matchesSearch } from '../../../../domain/text-search';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useGetGeofencesQuery } from '../../../../src/redux/endpoints/geofence-endpoints';
import { PATHS } from '../../app/paths';
import { EmptyState, NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { MapPage, PageHeader } from '../../components/layout/Page';
import { VirtualList } from '../../components/layout/VirtualList';
import { GeofenceAreas } from '../../components/map/GeofenceAreas';
import { MapView } from '../../components/map/MapView';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';

const ROW_HEIGHT = 68;

function getEditorPath({ id }: Geofence): string {
  return `${PATHS.geofences}/${id}`;
}

function GeofenceRow({ geofence }: { geofence: Geofence }): JSX.Element {
  const { t } = useTranslation('geofences');
  const { formatNumber } = useFormatters();
  const features = GEOFENCE_SWITCHES.filter(name => geofence[name]).map(name =>
    t(`badges.${name}`),
  );
  return (
    <UnstyledButton component={Link} to={getEditorPath(geofence)}>
      <ThemeIcon variant="light" size={40} radius="xl">
        <Building2 size={18} />
      </ThemeIcon>
      <Box flex={1} miw={0}>
        <Group gap="xs" wrap="nowrap">
          <Text fw={500} flex={1} truncate title={geofence.name}>
            {geofence.name}
          </Text>
          <Text fz={13} c="dimmed">
            {t('metres', { value: formatNumber(geofence.radiusM) })}
          </Text>
        </Group>
        <Text fz={13} c="dimmed" truncate>
          {features.join(' · ') || t('badges.none')}
        </Text>
      </Box>
    </UnstyledButton>
  );
}

export function GeofencesPage(): JSX.Element {
  const { t } = useTranslation(['geofences', 'web']);
  const [{ search }, , clearSearch] = useUrlFilters(searchFilterSchema);
  const query = useGetGeofencesQuery();
  const matches = useMemo(
    () =>
      query.currentData?.filter(({ name }) => matchesSearch(name, search)) ??
      [],
    [query.currentData, search],
  );

  function renderList(geofences: Geofence[]): JSX.Element {
    if (geofences.length === 0) {
      return (
        <EmptyState
          icon={Radar}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button component={Link} to={PATHS.newGeofence}>
            {t('empty.action')}
          </Button>
        </EmptyState>
      );
    }
    return (
      <>
        <Box my={4}>
          <SearchInput w="100%" label={t('search')} />
        </Box>
        {matches.length === 0 ? (
          <NoMatches onClear={clearSearch} />
        ) : (
          <VirtualList
            label={t('title')}
            rows={matches}
            rowHeight={ROW_HEIGHT}
            getRowKey={({ id }) => id}
            renderRow={geofence => <GeofenceRow geofence={geofence} />}
          />
        )}
      </>
    );
  }

  return (
    <MapPage
      panel={
        <>
          <PageHeader
            title={t('title')}
            actions={
              <Button
                component={Link}
                to={PATHS.newGeofence}
                leftSection={<Plus size={16} />}
              >
                {t('add')}
              </Button>
            }
          />
          <QueryState query={query}>{renderList}</QueryState>
        </>
      }
    >
      {query.currentData && (
        <MapView
          label={t('editor.mapLabel')}
          bounds={getBounds(matches) ?? getBounds(query.currentData)}
          cameraKey={search}
          recenterLabel={t('web:geofences.showAll')}
        >
          <GeofenceAreas geofences={matches} getPath={getEditorPath} />
        </MapView>
      )}
    </MapPage>
  );
}
