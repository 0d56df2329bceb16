import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { ApprovedPeriod } from '../../../domain/schemas/organisation';
import { TextField } from '../../components/inputs/TextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useReopenPeriod } from '../../hooks/use-period-actions';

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
  const reopenPeriod = useReopenPeriod(period.id);
  const [reason, setReason] = useState('');

  return (
    <ConfirmSheet
      isVisible
      icon={LockOpen}
      title={t('periods.reopenTitle', { range: formatDateRange(period) })}
      message={t('periods.reopenMessage')}
      confirmLabel={t('periods.reopen')}
      onConfirm={() => reopenPeriod(reason)}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('attendance:correction.reason')}
        maxLength={LIMITS.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
