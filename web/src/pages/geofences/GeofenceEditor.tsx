import { Button, Group } from '@mantine/core';
import { Trash } from 'lucide-react';
import { useReducer, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import type { Coordinate } from '../../../../domain/geo/coordinate';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { useGeofenceForm } from '../../../../src/hooks/use-geofence-form';
import { PATHS } from '../../app/paths';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ErrorNotice } from '../../components/feedback/Notice';
import { Form } from '../../components/forms/Form';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { BackLink } from '../../components/layout/BackLink';
import { MapPage, PageHeader } from '../../components/layout/Page';
import { GeofenceEditorMap } from './GeofenceEditorMap';
import { GeofenceFields } from './GeofenceFields';

interface GeofenceEditorProps {
  /** Null adds one. */
  geofence: Geofence | null;
  otherGeofences: Geofence[];
}

function DeleteButton({
  name,
  onDelete,
}: {
  name: string;
  onDelete: () => Promise<void>;
}): JSX.Element {
  const { t } = useTranslation(['geofences', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="light"
        color="danger"
        leftSection={<Trash size={16} />}
        onClick={() => setIsConfirming(true)}
      >
        {t('common:delete')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('editor.deleteTitle', { name })}
          message={t('editor.deleteMessage')}
          actionLabel={t('editor.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function GeofenceEditor({
  geofence,
  otherGeofences,
}: GeofenceEditorProps): JSX.Element {
  const { t } = useTranslation('geofences');
  const {
    form,
    submission,
    center,
    radiusM,
    isFinished,
    setCenter,
    deleteGeofence,
  } = useGeofenceForm(geofence);
  const [cameraVersion, showCircle] = useReducer(
    (version: number) => version + 1,
    0,
  );

  function moveCenter(coordinate: Coordinate): void {
    setCenter(coordinate);
    if (center === null) {
      showCircle();
    }
  }

  if (isFinished) {
    return <Navigate to={PATHS.geofences} replace />;
  }
  return (
    <MapPage
      panel={
        <>
          <PageHeader
            leading={<BackLink path={PATHS.geofences} />}
            title={t(
              geofence === null ? 'editor.addTitle' : 'editor.editTitle',
            )}
          />
          <Form flex={1} pt="xs" pb="lg" gap="lg" onSubmit={submission.submit}>
            <GeofenceFields
              control={form.control}
              onCircleChange={showCircle}
            />
            <ErrorNotice error={submission.formError} />
            <Group mt="auto" gap="xs">
              {geofence !== null && (
                <DeleteButton
                  name={geofence.name}
                  onDelete={() => deleteGeofence(geofence.id)}
                />
              )}
              <Button type="submit" flex={1} loading={submission.isSubmitting}>
                {t('editor.save')}
              </Button>
            </Group>
          </Form>
          <UnsavedChangesGuard isDirty={form.formState.isDirty} />
        </>
      }
    >
      <GeofenceEditorMap
        center={center}
        radiusM={radiusM}
        otherGeofences={otherGeofences}
        cameraKey={String(cameraVersion)}
        onCenterChange={moveCenter}
      />
    </MapPage>
  );
}
