import { Group, Text } from '@mantine/core';
import { BatteryMedium, ShieldAlert, Trash } from 'lucide-react';
import type { JSX } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBatteryUse } from '../../../../domain/admin/settings-effects';
import {
  SETTING_SLIDER_STEPS,
  type SliderSetting,
} from '../../../../domain/admin/slider-steps';
import { SETTING_RANGES } from '../../../../domain/limits';
import type { WorkHours } from '../../../../domain/schemas/settings';
import { useProfile } from '../../../../src/hooks/use-profile';
import type { SettingsForm } from '../../../../src/hooks/use-settings-form';
import type { SettingsWarning } from '../../../../src/hooks/use-settings-warnings';
import { Notice } from '../../components/feedback/Notice';
import { SliderField } from '../../components/forms/SliderField';
import { useInputProps } from '../../components/forms/use-input-props';
import { WorkHoursFields } from '../../components/forms/WorkHoursFields';
import { SettingsSection } from './SettingsSection';

interface TermsSectionProps {
  form: SettingsForm;
  warnings: SettingsWarning[];
}

interface WarningNoticesProps {
  warnings: SettingsWarning[];
  /** Default: every term. */
  terms?: SettingsWarning['term'][];
}

export function WarningNotices({
  warnings,
  terms,
}: WarningNoticesProps): JSX.Element[] {
  return warnings
    .filter(({ term }) => terms?.includes(term) ?? true)
    .map(({ kind, tone, message }) => (
      <Notice
        key={message}
        tone={tone}
        icon={kind === 'deletion' ? Trash : ShieldAlert}
      >
        {message}
      </Notice>
    ));
}

function SettingSlider({
  form,
  name,
}: {
  form: SettingsForm;
  name: SliderSetting;
}): JSX.Element {
  const { t } = useTranslation('settings');
  const savedValue = useProfile().settings[name];
  const inputProps = useInputProps(form.control, name);
  return (
    <SliderField
      {...inputProps}
      label={t(`fields.${name}`)}
      note={
        inputProps.value === savedValue
          ? undefined
          : t('previous', { value: savedValue })
      }
      unit={t(`values.${name}`, { value: '' })}
      range={SETTING_RANGES[name]}
      step={SETTING_SLIDER_STEPS[name]}
    />
  );
}

export function TrackingSection({
  form,
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation(['settings', 'web']);
  const batteryUse = getBatteryUse(
    useWatch({ control: form.control, name: 'intervalSec' }),
  );
  return (
    <SettingsSection
      title={t('tracking')}
      description={t('web:settings.trackingHint')}
    >
      <SettingSlider form={form} name="intervalSec" />
      <SettingSlider form={form} name="distanceFilterM" />
      <SettingSlider form={form} name="stationaryMin" />
      <Group gap="xs" c="dimmed" wrap="nowrap">
        <BatteryMedium size={18} />
        <Text>{t(`batteryUse.${batteryUse}`)}</Text>
      </Group>
      <WarningNotices
        warnings={warnings}
        terms={['intervalSec', 'distanceFilterM']}
      />
    </SettingsSection>
  );
}

export function WorkHoursSection({
  form,
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation('settings');
  const { timeZone } = useProfile().organisation;
  const names = ['workDays', 'workStart', 'workEnd'] as const;
  const [workDays, workStart, workEnd] = useWatch({
    control: form.control,
    name: names,
  });
  const { errors, isSubmitted } = useFormState({ control: form.control });

  function setHours(hours: WorkHours): void {
    for (const name of names) {
      form.setValue(name, hours[name], {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    }
  }

  return (
    <SettingsSection
      title={t('hours')}
      description={t('timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
    >
      <WorkHoursFields
        value={{ workDays, workStart, workEnd }}
        errors={errors}
        onChange={setHours}
      />
      <WarningNotices warnings={warnings} terms={['workDays', 'workHours']} />
    </SettingsSection>
  );
}

export function RetentionSection({
  form,
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation(['settings', 'web']);
  return (
    <SettingsSection
      title={t('retention')}
      description={t('web:settings.retentionHint')}
    >
      <SettingSlider form={form} name="retentionDays" />
      <WarningNotices warnings={warnings} terms={['retentionDays']} />
    </SettingsSection>
  );
}
