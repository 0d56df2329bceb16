import { Group, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, isDateInRange } from '../../../../domain/time/calendar-date';
import { useToday } from '../../../../src/hooks/use-now';
import { StepButtons } from './StepButtons';

/** A date input passes through other valid dates while its digits are typed. */
const TYPING_DELAY_MS = 500;
const MIN_DATE = '2000-01-01';

interface DateStepperProps {
  date: string;
  onChange: (date: string) => void;
}

/** Chooses a date up to today. */
export function DateStepper({ date, onChange }: DateStepperProps): JSX.Element {
  const { t } = useTranslation(['web', 'history']);
  const today = useToday();
  const [typedDate, setTypedDate] = useState<string | null>(null);
  const applyDate = useDebouncedCallback((value: string) => {
    if (isDateInRange(value, { startDate: MIN_DATE, endDate: today })) {
      onChange(value);
    }
  }, TYPING_DELAY_MS);

  return (
    <Group gap="xs" wrap="nowrap">
      <TextInput
        type="date"
        flex={1}
        aria-label={t('history:chooseDate')}
        min={MIN_DATE}
        max={today}
        value={typedDate ?? date}
        onChange={({ currentTarget: { value } }) => {
          setTypedDate(value);
          applyDate(value);
        }}
        onBlur={() => {
          applyDate.flush();
          setTypedDate(null);
        }}
      />
      <StepButtons
        previousLabel={t('route.previousDay')}
        nextLabel={t('route.nextDay')}
        hasNext={date < today}
        onStep={offset => onChange(addDays(date, offset))}
      />
    </Group>
  );
}
