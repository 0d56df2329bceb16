import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  geofenceFormSchema,
  toGeofenceFormValues,
} from '../../domain/admin/form-schemas';
import {
  formatCoordinate,
  parseCoordinate,
} from '../../domain/admin/typed-coordinate';
import type { Coordinate } from '../../domain/geo/coordinate';
import type { Geofence } from '../../domain/schemas/geofence';
import {
  useDeleteGeofenceMutation,
  useSaveGeofenceMutation,
} from '../redux/endpoints/geofence-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useToast } from './use-toast';

/** Edits `geofence`, or adds one when it is null. */
export function useGeofenceForm(geofence: Geofence | null) {
  const { t } = useTranslation('geofences');
  const { showToast } = useToast();
  const [sendSave, { isSuccess: isSaved }] = useSaveGeofenceMutation();
  const [sendDeletion, { isSuccess: isDeleted }] = useDeleteGeofenceMutation();
  const form = useForm({
    resolver: zodResolver(geofenceFormSchema),
    defaultValues: toGeofenceFormValues(geofence),
  });
  const [centerText, radiusM] = useWatch({
    control: form.control,
    name: ['center', 'radiusM'],
  });
  const submission = useFormSubmit(form, async values => {
    await sendSave({ ...values, geofenceId: geofence?.id ?? null }).unwrap();
    showToast(t('editor.saved'));
  });

  return {
    form,
    submission,
    /** Null while the text is not a coordinate. */
    center: parseCoordinate(centerText),
    radiusM,
    /** True once the geofence is saved or deleted. */
    isFinished: isSaved || isDeleted,
    setCenter: (center: Coordinate) =>
      form.setValue('center', formatCoordinate(center), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    deleteGeofence: async (geofenceId: string) => {
      await sendDeletion({ geofenceId }).unwrap();
      showToast(t('editor.deleted'));
    },
  };
}
