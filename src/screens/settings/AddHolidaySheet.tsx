import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';
import { DateField } from '../../components/inputs/DateField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useHolidayForm } from '../../hooks/use-time-off-forms';

export function AddHolidaySheet({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const { t } = useTranslation(['settings', 'common']);
  const { form, submission } = useHolidayForm(onClose);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'date',
  });

  return (
    <FormSheet
      icon={CalendarHeart}
      title={t('holidays.addTitle')}
      submitLabel={t('common:save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('holidays.name')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <DateField
        label={t('holidays.date')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormSheet>
  );
}
