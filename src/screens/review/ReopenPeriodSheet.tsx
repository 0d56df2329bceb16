import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { ApprovedPeriod } from '../../../domain/schemas/organisation';
import { useToast } from '../../hooks/use-toast';
import { TextField } from '../../components/inputs/TextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useReopenPeriodMutation } from '../../redux/endpoints/attendance-endpoints';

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
  const { showToast } = useToast();
  const [reopenPeriod] = useReopenPeriodMutation();
  const [reason, setReason] = useState('');

  return (
    <ConfirmSheet
      isVisible
      icon={LockOpen}
      title={t('periods.reopenTitle', { range: formatDateRange(period) })}
      message={t('periods.reopenMessage')}
      confirmLabel={t('periods.reopen')}
      onConfirm={async () => {
        await reopenPeriod({ periodId: period.id, reason }).unwrap();
        showToast(t('periods.reopenedToast'));
      }}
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
