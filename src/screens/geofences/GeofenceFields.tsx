import type { JSX } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GEOFENCE_SWITCHES,
  type GeofenceFormValues,
} from '../../../domain/admin/form-schemas';
import { GEOFENCE_RADIUS_STEP_M } from '../../../domain/admin/slider-steps';
import { GEOFENCE_RADIUS_RANGE } from '../../../domain/limits';
import type { EditableGeofence } from '../../../domain/schemas/geofence';
import { FormTextField } from '../../components/forms/FormTextField';
import { SliderRow } from '../../components/inputs/SliderRow';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { Column, Row } from '../../components/layout/Stack';
import { Divider } from '../../components/lists/Divider';
import { useFormatters } from '../../hooks/use-formatters';
import { SWITCH_ICONS } from './switch-icons';

interface GeofenceFieldsProps {
  control: Control<GeofenceFormValues, unknown, EditableGeofence>;
}

export function GeofenceFields({ control }: GeofenceFieldsProps): JSX.Element {
  const { t } = useTranslation('geofences');
  const { formatNumber } = useFormatters();

  return (
    <Column>
      <Row isWrapping gap="sm" style={styles.textFields}>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          enterKeyHint="done"
          style={styles.name}
        />
        <FormTextField
          control={control}
          name="center"
          label={t('editor.center')}
          placeholder={t('editor.centerPlaceholder')}
          // A decimal pad has no minus sign. Android falls back to its full keyboard.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
          style={styles.center}
        />
      </Row>
      <Controller
        control={control}
        name="radiusM"
        render={({ field }) => (
          <SliderRow
            hasRangeLabels
            label={t('editor.radius')}
            range={GEOFENCE_RADIUS_RANGE}
            step={GEOFENCE_RADIUS_STEP_M}
            formatValue={value => t('metres', { value: formatNumber(value) })}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View>
        {GEOFENCE_SWITCHES.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <>
                <Divider />
                <SwitchRow
                  icon={SWITCH_ICONS[name]}
                  title={t(`editor.${name}.title`)}
                  subtitle={t(`editor.${name}.subtitle`)}
                  value={field.value}
                  onChange={field.onChange}
                />
              </>
            )}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  textFields: { alignItems: 'flex-start' },
  name: { flexGrow: 3, flexBasis: 140 },
  center: { flexGrow: 1, flexBasis: 180 },
});
