import { Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { distanceUnitSchema } from '../../../../domain/schemas/settings';
import { useMileageNotes } from '../../../../src/hooks/use-mileage-notes';
import type { SettingsForm } from '../../../../src/hooks/use-settings-form';
import { Notice } from '../../components/feedback/Notice';
import { useInputProps } from '../../components/forms/use-input-props';
import { SettingsSection } from './SettingsSection';

export function MileageSection({ form }: { form: SettingsForm }): JSX.Element {
  const { t } = useTranslation(['settings', 'web']);
  const { value: unit, onChange: setUnit } = useController({
    control: form.control,
    name: 'distanceUnit',
  }).field;
  const { example, unitWarning } = useMileageNotes(form);
  return (
    <SettingsSection
      title={t('mileage.title')}
      description={t('web:settings.mileageHint')}
    >
      <SegmentedControl
        w={336}
        aria-label={t('mileage.unit')}
        data={distanceUnitSchema.options.map(value => ({
          value,
          label: t(`mileage.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
      />
      <Group align="start">
        <TextInput
          {...useInputProps(form.control, 'mileageRate')}
          w={160}
          inputMode="decimal"
          label={t('mileage.rate', { unit })}
        />
        <TextInput
          {...useInputProps(form.control, 'currency')}
          w={160}
          spellCheck={false}
          label={t('mileage.currency')}
        />
      </Group>
      {example && <Text c="dimmed">{example}</Text>}
      {unitWarning && <Notice tone="warning">{unitWarning}</Notice>}
    </SettingsSection>
  );
}
