import LockOpen from 'lucide-react-native/icons/lock-open';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovedPeriod } from '../../../domain/schemas/organisation';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useReopenPeriodForm } from '../../hooks/use-period-actions';

interface ReopenPeriodSheetProps {
  period: ApprovedPeriod;
  onClose: () => void;
}

export function ReopenPeriodSheet({
  period,
  onClose,
}: ReopenPeriodSheetProps): JSX.Element {
  const { t } = useTranslation(['review', 'attendance']);
  const { formatDateRange } = useFormatters();
  const { form, submission } = useReopenPeriodForm(period.id, onClose);

  return (
    <FormSheet
      icon={LockOpen}
      title={t('periods.reopenTitle', { range: formatDateRange(period) })}
      submitLabel={t('periods.reopen')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {t('periods.reopenMessage')}
      </Typography>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('attendance:correction.reason')}
      />
    </FormSheet>
  );
}
