import type { JSX } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseMileageRate } from '../../../domain/admin/form-schemas';
import {
  distanceUnitSchema,
  mileageSettingsSchema,
} from '../../../domain/schemas/settings';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormTextField';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import type { SettingsForm } from '../../hooks/use-settings-form';

const EXAMPLE_DISTANCE = 100;

export function MileageSection({
  form: { control },
}: {
  form: SettingsForm;
}): JSX.Element {
  const { t } = useTranslation('settings');
  const { settings } = useProfile();
  const { formatMoney } = useFormatters();
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: 'distanceUnit' });
  const [rateText, currency] = useWatch({
    control,
    name: ['mileageRate', 'currency'],
  });
  const mileage = mileageSettingsSchema.safeParse({
    distanceUnit: unit,
    mileageRate: parseMileageRate(rateText),
    currency,
  }).data;
  const isPaid = mileage !== undefined && mileage.mileageRate > 0;

  return (
    <Section title={t('mileage.title')}>
      <Card>
        <SegmentedControl
          label={t('mileage.unit')}
          options={distanceUnitSchema.options.map(value => ({
            value,
            label: t(`mileage.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
        />
        <Row gap="sm" style={styles.fields}>
          <FormTextField
            control={control}
            name="mileageRate"
            label={t('mileage.rate', { unit })}
            inputMode="decimal"
            selectTextOnFocus
            enterKeyHint="done"
            style={styles.field}
          />
          <FormTextField
            control={control}
            name="currency"
            label={t('mileage.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
            style={styles.field}
          />
        </Row>
        {isPaid && (
          <Typography variant="secondary" color="textSecondary">
            {t('mileage.example', {
              distance: EXAMPLE_DISTANCE,
              unit,
              amount: formatMoney(
                EXAMPLE_DISTANCE * mileage.mileageRate,
                mileage.currency,
              ),
            })}
          </Typography>
        )}
        {isPaid &&
          unit !== settings.distanceUnit &&
          mileage.mileageRate === settings.mileageRate && (
            <Notice
              tone="warning"
              message={t('mileage.unitChanged', { unit })}
            />
          )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
