import { Group, Input, Stack, Text, TextInput } from '@mantine/core';
import type { JSX } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WorkHours } from '../../../../domain/schemas/settings';
import { useErrorText } from '../../../../src/hooks/use-error-text';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { WEEKDAYS_FROM_MONDAY } from '../../../../src/i18n/formatters';
import { ToggleChip } from './ToggleChip';

interface WorkHoursFieldsProps {
  value: WorkHours;
  errors: FieldErrors<WorkHours> | undefined;
  onChange: (hours: WorkHours) => void;
}

const TIME_FIELDS = [
  { name: 'workStart', labelKey: 'workHours.start' },
  { name: 'workEnd', labelKey: 'workHours.end' },
] as const;

export function WorkHoursFields({
  value,
  errors,
  onChange,
}: WorkHoursFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const getErrorText = useErrorText();
  const { workDays, workStart, workEnd } = value;
  const getError = (name: keyof WorkHours) =>
    errors?.[name] && getErrorText(errors[name].message);

  function toggleDay(day: number): void {
    const days = workDays.includes(day)
      ? workDays.filter(other => other !== day)
      : [...workDays, day];
    onChange({ ...value, workDays: days.sort() });
  }

  return (
    <Stack>
      <Input.Wrapper
        label={t('workHours.days')}
        labelElement="div"
        error={getError('workDays')}
      >
        <Group role="group" aria-label={t('workHours.days')} gap={6} mb={4}>
          {WEEKDAYS_FROM_MONDAY.map(day => (
            <ToggleChip
              key={day}
              isPressed={workDays.includes(day)}
              onClick={() => toggleDay(day)}
            >
              {formatWeekday(day, 'shortWeekday')}
            </ToggleChip>
          ))}
        </Group>
      </Input.Wrapper>
      <Group align="start">
        {TIME_FIELDS.map(({ name, labelKey }) => (
          <TextInput
            key={name}
            type="time"
            w={160}
            label={t(labelKey)}
            error={getError(name)}
            value={value[name]}
            onChange={event =>
              onChange({ ...value, [name]: event.currentTarget.value })
            }
          />
        ))}
      </Group>
      {workEnd !== '' && workEnd <= workStart && (
        <Text c="dimmed">{t('workHours.overnight')}</Text>
      )}
    </Stack>
  );
}
