import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../domain/time/calendar-date';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { PillButton } from '../buttons/PillButton';
import { ModalSheet } from '../sheets/ModalSheet';
import { Typography } from '../text/Typography';
import { DateRangeCalendar } from './DateRangeCalendar';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Chooses dates up to today. It is open for as long as it is mounted. */
export function DateRangeSheet({
  initialRange,
  onApply,
  onClose,
}: DateRangeSheetProps): JSX.Element {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [range, setRange] = useState(initialRange);

  return (
    <ModalSheet
      isVisible
      title={t('range.title')}
      subtitle={formatDateRange(range)}
      onClose={onClose}
      footer={
        <PillButton
          label={t('range.apply')}
          onPress={() => {
            onClose();
            onApply(range);
          }}
        />
      }
    >
      <Typography color="textSecondary">{t('range.hint')}</Typography>
      <DateRangeCalendar value={range} maxDate={today} onChange={setRange} />
    </ModalSheet>
  );
}
