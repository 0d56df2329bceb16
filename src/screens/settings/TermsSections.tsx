import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { JSX } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBatteryUse } from '../../../domain/admin/settings-effects';
import {
  SETTING_SLIDER_STEPS,
  type SliderSetting,
} from '../../../domain/admin/slider-steps';
import { SETTING_RANGES } from '../../../domain/limits';
import type { WorkHours } from '../../../domain/schemas/settings';
import { Card } from '../../components/cards/Card';
import { SliderRow } from '../../components/inputs/SliderRow';
import { WorkHoursEditor } from '../../components/inputs/WorkHoursEditor';
import { Section } from '../../components/layout/Section';
import { Column, Row } from '../../components/layout/Stack';
import { Divider } from '../../components/lists/Divider';
import { Typography } from '../../components/text/Typography';
import { useProfile } from '../../hooks/use-profile';
import type { SettingsWarning } from '../../hooks/use-settings-warnings';
import { useTheme } from '../../themes/use-theme';
import type { SettingsForm } from '../../hooks/use-settings-form';
import { WarningNotices } from './WarningNotices';

interface SettingSliderProps {
  form: SettingsForm;
  name: SliderSetting;
  /** Adjusts a value from the slider before the form gets it. */
  snapValue?: (value: number) => number;
}

function SettingSlider({
  form,
  name,
  snapValue = value => value,
}: SettingSliderProps): JSX.Element {
  const { t } = useTranslation('settings');
  const savedValue = useProfile().settings[name];
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <SliderRow
      label={t(`fields.${name}`)}
      range={SETTING_RANGES[name]}
      step={SETTING_SLIDER_STEPS[name]}
      formatValue={value => t(`values.${name}`, { value })}
      note={
        fieldState.isDirty ? t('previous', { value: savedValue }) : undefined
      }
      value={field.value}
      onChange={value => field.onChange(snapValue(value))}
    />
  );
}

interface TermsSectionProps {
  form: SettingsForm;
  warnings: readonly SettingsWarning[];
}

export function TrackingSection({
  form,
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const intervalSec = useWatch({ control: form.control, name: 'intervalSec' });
  return (
    <Section title={t('tracking')}>
      <Card>
        <Column gap="xs">
          <SettingSlider form={form} name="intervalSec" />
          <SettingSlider form={form} name="distanceFilterM" />
          <SettingSlider form={form} name="stationaryMin" />
          <Divider />
        </Column>
        <Row gap="sm">
          <BatteryMedium size={18} color={colors.accentText} />
          <Typography variant="secondary" color="textSecondary">
            {t(`batteryUse.${getBatteryUse(intervalSec)}`)}
          </Typography>
        </Row>
        <WarningNotices
          warnings={warnings}
          terms={['intervalSec', 'distanceFilterM']}
        />
      </Card>
    </Section>
  );
}

export function WorkHoursSection({
  form: { control },
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation('settings');
  const { timeZone } = useProfile().organisation;
  const days = useController({ control, name: 'workDays' });
  const start = useController({ control, name: 'workStart' }).field;
  const end = useController({ control, name: 'workEnd' }).field;

  function setHours({ workDays, workStart, workEnd }: WorkHours): void {
    days.field.onChange(workDays);
    start.onChange(workStart);
    end.onChange(workEnd);
  }

  return (
    <Section title={t('hours')}>
      <Card>
        <WorkHoursEditor
          value={{
            workDays: days.field.value,
            workStart: start.value,
            workEnd: end.value,
          }}
          onChange={setHours}
          error={days.fieldState.error?.message}
        />
        <Typography variant="secondary" color="textSecondary">
          {t('timeZone', { timeZone: timeZone.replace(/_/g, ' ') })}
        </Typography>
        <WarningNotices warnings={warnings} terms={['workDays', 'workHours']} />
      </Card>
    </Section>
  );
}

/** A finger cannot pick one day in 365, so values from four weeks on go in fives. */
function snapRetentionDays(days: number): number {
  return days <= 27 ? days : Math.round(days / 5) * 5;
}

export function RetentionSection({
  form,
  warnings,
}: TermsSectionProps): JSX.Element {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('retention')}>
      <Card>
        <SettingSlider
          form={form}
          name="retentionDays"
          snapValue={snapRetentionDays}
        />
        <WarningNotices warnings={warnings} terms={['retentionDays']} />
      </Card>
    </Section>
  );
}
