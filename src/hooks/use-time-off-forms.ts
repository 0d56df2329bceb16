import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../domain/api/requests';
import {
  useAddHolidayMutation,
  useAddLeaveMutation,
} from '../redux/endpoints/settings-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useToday } from './use-now';
import { useToast } from './use-toast';

export function useHolidayForm(onSaved: () => void) {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const [addHoliday] = useAddHolidayMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.addHoliday),
    defaultValues: { name: '', date: useToday() },
  });
  const submission = useFormSubmit(form, async holiday => {
    await addHoliday(holiday).unwrap();
    onSaved();
    showToast(t('holidays.added'));
  });
  return { form, submission };
}

export function useLeaveForm(userId: string, onSaved: () => void) {
  const today = useToday();
  const [addLeave] = useAddLeaveMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.addLeave),
    defaultValues: { userId, startDate: today, endDate: today, note: '' },
  });
  const submission = useFormSubmit(form, async values => {
    await addLeave(values).unwrap();
    onSaved();
  });

  /** Moves the last day too, when it would be before the first. */
  function setStartDate(date: string): void {
    const options = {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    };
    form.setValue('startDate', date, options);
    if (form.getValues('endDate') < date) {
      form.setValue('endDate', date, options);
    }
  }

  return { form, submission, setStartDate };
}
