import { Textarea } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovedPeriod } from '../../../../domain/schemas/organisation';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useReopenPeriodForm } from '../../../../src/hooks/use-period-actions';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { useInputProps } from '../../components/forms/use-input-props';

interface ReopenPeriodDialogProps {
  period: ApprovedPeriod;
  onClose: () => void;
}

export function ReopenPeriodDialog({
  period,
  onClose,
}: ReopenPeriodDialogProps): JSX.Element {
  const { t } = useTranslation(['review', 'attendance']);
  const { formatDateRange } = useFormatters();
  const { form, submission } = useReopenPeriodForm(period.id, onClose);

  return (
    <FormDialog
      title={t('periods.reopenTitle', { range: formatDateRange(period) })}
      message={t('periods.reopenMessage')}
      submitLabel={t('periods.reopen')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        rows={3}
        label={t('attendance:correction.reason')}
        {...useInputProps(form.control, 'reason')}
      />
    </FormDialog>
  );
}
