import { Divider, Switch, TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  GEOFENCE_SWITCHES,
  type GeofenceFormValues,
} from '../../../../domain/admin/form-schemas';
import { GEOFENCE_RADIUS_STEP_M } from '../../../../domain/admin/slider-steps';
import { GEOFENCE_RADIUS_RANGE } from '../../../../domain/limits';
import type { EditableGeofence } from '../../../../domain/schemas/geofence';
import { SliderField } from '../../components/forms/SliderField';
import { useInputProps } from '../../components/forms/use-input-props';

interface GeofenceFieldsProps {
  control: Control<GeofenceFormValues, unknown, EditableGeofence>;
  /** Runs once the centre has been typed or the radius has been set. */
  onCircleChange: () => void;
}

export function GeofenceFields({
  control,
  onCircleChange,
}: GeofenceFieldsProps): JSX.Element {
  const { t } = useTranslation('geofences');
  return (
    <>
      <TextInput
        {...useInputProps(control, 'name')}
        autoComplete="off"
        label={t('editor.name')}
      />
      <TextInput
        {...useInputProps(control, 'center')}
        autoComplete="off"
        label={t('editor.center')}
        placeholder={t('editor.centerPlaceholder')}
        onBlur={onCircleChange}
        onPaste={() => requestAnimationFrame(onCircleChange)}
      />
      <SliderField
        {...useInputProps(control, 'radiusM')}
        label={t('editor.radius')}
        unit={t('metres', { value: '' })}
        range={GEOFENCE_RADIUS_RANGE}
        step={GEOFENCE_RADIUS_STEP_M}
        onChangeEnd={onCircleChange}
      />
      <Divider />
      {GEOFENCE_SWITCHES.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, ...field } }) => (
            <Switch
              {...field}
              checked={value}
              label={t(`editor.${name}.title`)}
              description={t(`editor.${name}.subtitle`)}
            />
          )}
        />
      ))}
    </>
  );
}
