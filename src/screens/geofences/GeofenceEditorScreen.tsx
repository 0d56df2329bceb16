import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Geofence } from '../../../domain/schemas/geofence';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { StackScreenProps } from '../../navigation/route-params';
import { useGetGeofencesQuery } from '../../redux/endpoints/geofence-endpoints';
import { GeofenceEditor } from './GeofenceEditor';

export function GeofenceEditorScreen({
  route,
}: StackScreenProps<'GeofenceEditor'>): JSX.Element {
  const { t } = useTranslation(['geofences', 'errors']);
  const { geofenceId } = route.params;
  const query = useGetGeofencesQuery();
  // The form keeps the geofence that it opened with, also while it deletes it.
  const [geofence, setGeofence] = useState<Geofence | null>(null);
  const storedGeofence = query.currentData?.find(({ id }) => id === geofenceId);
  if (geofence === null && storedGeofence !== undefined) {
    setGeofence(storedGeofence);
  }

  if (geofenceId === null || geofence !== null) {
    return <GeofenceEditor geofence={geofence} />;
  }
  return (
    <Screen>
      <StackHeader title={t('editor.editTitle')} />
      <QueryState query={query} hasGutters>
        {() => (
          <ScreenEmptyState
            icon={MapPinOff}
            tone="neutral"
            title={t('editor.notFound')}
            message={t('errors:geofenceNotFound')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
