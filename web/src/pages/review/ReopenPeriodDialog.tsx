import { zodResolver } from '@hookform/resolvers/zod';
import { Textarea } from '@mantine/core';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../../domain/api/requests';
import type { ApprovedPeriod } from '../../../../domain/schemas/organisation';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useReopenPeriod } from '../../../../src/hooks/use-period-actions';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { useInputProps } from '../../components/forms/use-input-props';

const formSchema = requestSchemas.reopenPeriod.pick({ reason: true });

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
  const reopenPeriod = useReopenPeriod(period.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const submission = useFormSubmit(form, async ({ reason }) => {
    await reopenPeriod(reason);
    onClose();
  });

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
