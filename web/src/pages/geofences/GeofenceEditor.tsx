import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group } from '@mantine/core';
import { Trash } from 'lucide-react';
import { useReducer, useState, type JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import {
  geofenceFormSchema,
  toGeofenceFormValues,
} from '../../../../domain/admin/form-schemas';
import {
  formatCoordinate,
  parseCoordinate,
} from '../../../../domain/admin/typed-coordinate';
import type { Coordinate } from '../../../../domain/geo/coordinate';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useToast } from '../../../../src/hooks/use-toast';
import {
  useDeleteGeofenceMutation,
  useSaveGeofenceMutation,
} from '../../../../src/redux/endpoints/geofence-endpoints';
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
  geofence: { id, name },
  onDeleted,
}: {
  geofence: Geofence;
  onDeleted: () => void;
}): JSX.Element {
  const { t } = useTranslation(['geofences', 'common']);
  const { showToast } = useToast();
  const [deleteGeofence] = useDeleteGeofenceMutation();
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
          onConfirm={async () => {
            await deleteGeofence({ geofenceId: id }).unwrap();
            showToast(t('editor.deleted'));
            onDeleted();
          }}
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
  const { showToast } = useToast();
  const [saveGeofence, { isSuccess: isSaved }] = useSaveGeofenceMutation();
  const [isDeleted, setIsDeleted] = useState(false);
  const [cameraVersion, showCircle] = useReducer(
    (version: number) => version + 1,
    0,
  );
  const form = useForm({
    resolver: zodResolver(geofenceFormSchema),
    defaultValues: toGeofenceFormValues(geofence),
  });
  const { control, formState } = form;
  const [centerText, radiusM] = useWatch({
    control,
    name: ['center', 'radiusM'],
  });
  const submission = useFormSubmit(form, async values => {
    await saveGeofence({
      ...values,
      geofenceId: geofence?.id ?? null,
    }).unwrap();
    showToast(t('editor.saved'));
  });
  const center = parseCoordinate(centerText);

  function moveCenter(coordinate: Coordinate): void {
    form.setValue('center', formatCoordinate(coordinate), {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (center === null) {
      showCircle();
    }
  }

  if (isSaved || isDeleted) {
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
            <GeofenceFields control={control} onCircleChange={showCircle} />
            <ErrorNotice error={submission.formError} />
            <Group mt="auto" gap="xs">
              {geofence !== null && (
                <DeleteButton
                  geofence={geofence}
                  onDeleted={() => setIsDeleted(true)}
                />
              )}
              <Button type="submit" flex={1} loading={submission.isSubmitting}>
                {t('editor.save')}
              </Button>
            </Group>
          </Form>
          <UnsavedChangesGuard isDirty={formState.isDirty} />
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
