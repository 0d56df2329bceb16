import type { JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { distanceUnitSchema } from '../../../domain/schemas/settings';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormTextField';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useMileageNotes } from '../../hooks/use-mileage-notes';
import type { SettingsForm } from '../../hooks/use-settings-form';

export function MileageSection({ form }: { form: SettingsForm }): JSX.Element {
  const { t } = useTranslation('settings');
  const { control } = form;
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: 'distanceUnit' });
  const { example, unitWarning } = useMileageNotes(form);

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
        {example !== null && (
          <Typography variant="secondary" color="textSecondary">
            {example}
          </Typography>
        )}
        {unitWarning !== null && (
          <Notice tone="warning" message={unitWarning} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
