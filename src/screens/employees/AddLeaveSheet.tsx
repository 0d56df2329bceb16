import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/schemas/user';
import { FormTextField } from '../../components/forms/FormTextField';
import { DateField } from '../../components/inputs/DateField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useLeaveForm } from '../../hooks/use-time-off-forms';

interface AddLeaveSheetProps {
  member: User;
  onClose: () => void;
}

export function AddLeaveSheet({
  member,
  onClose,
}: AddLeaveSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { form, submission, setStartDate } = useLeaveForm(member.id, onClose);
  const { control } = form;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });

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
