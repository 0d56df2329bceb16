import { Group, Title } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMonthRange,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useToday } from '../../../../src/hooks/use-now';
import { StepButtons } from './StepButtons';

interface MonthStepperProps {
  month: DateRange;
  /** Gets the first date of the chosen month. */
  onChange: (startDate: string) => void;
}

export function MonthStepper({
  month,
  onChange,
}: MonthStepperProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <Group gap="sm" wrap="nowrap">
      <StepButtons
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        hasNext={month.endDate < today}
        onStep={offset =>
          onChange(getMonthRange(month.startDate, offset).startDate)
        }
      />
      <Title order={2} aria-live="polite" textWrap="nowrap">
        {formatDate(month.startDate, 'month')}
      </Title>
    </Group>
  );
}
