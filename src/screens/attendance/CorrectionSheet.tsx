import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { FormSheet } from '../../components/sheets/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import { TimeField } from '../../components/inputs/TimeField';
import { Typography } from '../../components/text/Typography';
import { useCorrectionForm } from '../../hooks/use-correction-form';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';

const TIME_FIELDS = [
  { name: 'clockIn', defaultName: 'workStart' },
  { name: 'clockOut', defaultName: 'workEnd' },
] as const;

interface CorrectionSheetProps {
  day: DailyAttendance;
  onClose: () => void;
}

export function CorrectionSheet({
  day,
  onClose,
}: CorrectionSheetProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDate, distanceUnit } = useFormatters();
  const hours = getTeamHours(useProfile().settings, day.teamId);
  const { form, submission, isAdmin } = useCorrectionForm(day, onClose);

  return (
    <FormSheet
      icon={Pencil}
      title={t(isAdmin ? 'day.edit' : 'day.requestCorrection')}
      subtitle={formatDate(day.date, 'long')}
      submitLabel={t(isAdmin ? 'correction.save' : 'correction.send')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t('correction.intro')}</Typography>
      <ButtonRow>
        {TIME_FIELDS.map(({ name, defaultName }) => (
          <Controller
            key={name}
            name={name}
            control={form.control}
            render={({ field, fieldState }) => (
              <TimeField
                label={t(name)}
                value={field.value || hours[defaultName]}
                placeholder={field.value ? undefined : t('correction.notSet')}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ButtonRow>
      <FormTextField
        control={form.control}
        name="distanceKm"
        label={t('correction.distanceField', { unit: distanceUnit })}
        inputMode="decimal"
      />
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('correction.reason')}
        hint={t('correction.reasonPlaceholder')}
      />
    </FormSheet>
  );
}
