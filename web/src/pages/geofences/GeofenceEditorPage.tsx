import { Button } from '@mantine/core';
import { MapPinOff } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { useGetGeofencesQuery } from '../../../../src/redux/endpoints/geofence-endpoints';
import { PATHS } from '../../app/paths';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Page } from '../../components/layout/Page';
import { GeofenceEditor } from './GeofenceEditor';

interface LoadedEditorProps {
  /** Undefined adds a geofence. */
  geofenceId: string | undefined;
  geofences: Geofence[];
}

function LoadedEditor({
  geofenceId,
  geofences,
}: LoadedEditorProps): JSX.Element {
  const { t } = useTranslation(['geofences', 'errors']);
  // Read once, so that the editor outlives the deletion that it is waiting for.
  const [geofence] = useState(
    geofences.find(({ id }) => id === geofenceId) ?? null,
  );
  const [otherGeofences] = useState(
    geofences.filter(({ id }) => id !== geofenceId),
  );
  if (geofenceId !== undefined && geofence === null) {
    return (
      <Page title={t('editor.editTitle')}>
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title={t('editor.notFound')}
          message={t('errors:geofenceNotFound')}
        >
          <Button component={Link} to={PATHS.geofences} variant="default">
            {t('title')}
          </Button>
        </EmptyState>
      </Page>
    );
  }
  return <GeofenceEditor geofence={geofence} otherGeofences={otherGeofences} />;
}

export function GeofenceEditorPage(): JSX.Element {
  const { t } = useTranslation('geofences');
  const { geofenceId } = useParams();
  const query = useGetGeofencesQuery();
  return query.currentData === undefined ? (
    <Page title={t('title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  ) : (
    <LoadedEditor
      key={geofenceId}
      geofenceId={geofenceId}
      geofences={query.currentData}
    />
  );
}
