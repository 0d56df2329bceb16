import { zodResolver } from '@hookform/resolvers/zod';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../domain/api/requests';
import { useToast } from '../../hooks/use-toast';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { DateField } from '../../components/inputs/DateField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useToday } from '../../hooks/use-now';
import { useAddHolidayMutation } from '../../redux/endpoints/settings-endpoints';

export function AddHolidaySheet({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const { t } = useTranslation(['settings', 'common']);
  const { showToast } = useToast();
  const [addHoliday] = useAddHolidayMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.addHoliday),
    defaultValues: { name: '', date: useToday() },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'date',
  });
  const submission = useFormSubmit(form, async holiday => {
    await addHoliday(holiday).unwrap();
    onClose();
    showToast(t('holidays.added'));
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
