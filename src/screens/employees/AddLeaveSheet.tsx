import { zodResolver } from '@hookform/resolvers/zod';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { DateField } from '../../components/inputs/DateField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useToday } from '../../hooks/use-now';
import { useAddLeaveMutation } from '../../redux/endpoints/settings-endpoints';

interface AddLeaveSheetProps {
  member: User;
  onClose: () => void;
}

export function AddLeaveSheet({
  member,
  onClose,
}: AddLeaveSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const today = useToday();
  const [addLeave] = useAddLeaveMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.addLeave),
    defaultValues: {
      userId: member.id,
      startDate: today,
      endDate: today,
      note: '',
    },
  });
  const { control } = form;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const submission = useFormSubmit(form, async values => {
    await addLeave(values).unwrap();
    onClose();
  });

  function setStartDate(date: string): void {
    start.field.onChange(date);
    if (end.field.value < date) {
      end.field.onChange(date);
    }
  }

  return (
    <FormSheet
      icon={TreePalm}
      title={t('leave.add')}
      subtitle={member.name}
      submitLabel={t('common:save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <DateField
        label={t('leave.startDate')}
        value={start.field.value}
        onChange={setStartDate}
        error={start.fieldState.error?.message}
      />
      <DateField
        label={t('leave.endDate')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('leave.note')}
        hint={t('leave.noteHint')}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
