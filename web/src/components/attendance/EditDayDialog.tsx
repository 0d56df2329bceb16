import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import { useCorrectionForm } from '../../../../src/hooks/use-correction-form';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { FormDialog } from '../dialogs/FormDialog';
import { useInputProps } from '../forms/use-input-props';

interface EditDayDialogProps {
  day: DailyAttendance;
  onClose: () => void;
}

export function EditDayDialog({
  day,
  onClose,
}: EditDayDialogProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDate, distanceUnit } = useFormatters();
  const { form, submission } = useCorrectionForm(day, onClose);

  return (
    <FormDialog
      size={520}
      title={`${t('day.edit')} · ${formatDate(day.date, 'short')}`}
      message={t('correction.intro')}
      submitLabel={t('correction.save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <SimpleGrid cols={3} spacing="sm">
        <TextInput
          type="time"
          data-autofocus
          label={t('clockIn')}
          {...useInputProps(form.control, 'clockIn')}
        />
        <TextInput
          type="time"
          label={t('clockOut')}
          {...useInputProps(form.control, 'clockOut')}
        />
        <TextInput
          inputMode="decimal"
          label={t('correction.distanceField', { unit: distanceUnit })}
          {...useInputProps(form.control, 'distanceKm')}
        />
      </SimpleGrid>
      <Textarea
        rows={3}
        label={t('correction.reason')}
        {...useInputProps(form.control, 'reason')}
      />
    </FormDialog>
  );
}
