import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Menu, Text, TextInput } from '@mantine/core';
import { CalendarDays, ChevronDown } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '../../../../domain/reports/range-presets';
import type { DateRange } from '../../../../domain/time/calendar-date';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useToday } from '../../../../src/hooks/use-now';
import { FormDialog } from '../dialogs/FormDialog';
import { useInputProps } from '../forms/use-input-props';
import { dateRangeSchema } from './use-url-range';

interface RangeMenuProps {
  value: DateRange;
  presets?: readonly RangePreset[];
  onChange: (range: DateRange) => void;
}

export function RangeMenu({
  value,
  presets = RANGE_PRESETS,
  onChange,
}: RangeMenuProps): JSX.Element {
  const { t } = useTranslation(['reports', 'webPayroll']);
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [isCustomizing, setIsCustomizing] = useState(false);
  const currentPreset = findRangePreset(value, today);
  const label = currentPreset
    ? t(`range.${currentPreset}`)
    : formatDateRange(value);

  return (
    <>
      <Menu position="bottom-start">
        <Menu.Target>
          <Button
            variant="default"
            aria-label={t('webPayroll:range.label', { range: label })}
            leftSection={<CalendarDays size={16} />}
            rightSection={<ChevronDown size={16} />}
          >
            {label}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {presets.map(preset => (
            <Menu.Item
              key={preset}
              fw={preset === currentPreset ? 700 : undefined}
              rightSection={
                <Text span size="xs" c="dimmed" ml="lg">
                  {formatDateRange(getPresetRange(preset, today))}
                </Text>
              }
              onClick={() => onChange(getPresetRange(preset, today))}
            >
              {t(`range.${preset}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item onClick={() => setIsCustomizing(true)}>
            {t('range.title')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isCustomizing && (
        <CustomRangeDialog
          value={value}
          onChange={onChange}
          onClose={() => setIsCustomizing(false)}
        />
      )}
    </>
  );
}

function CustomRangeDialog({
  value,
  onChange,
  onClose,
}: RangeMenuProps & { onClose: () => void }): JSX.Element {
  const { t } = useTranslation(['reports', 'webPayroll']);
  const form = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: value,
  });
  const submission = useFormSubmit(form, range => {
    onChange(range);
    onClose();
    return Promise.resolve();
  });

  return (
    <FormDialog
      title={t('range.title')}
      submitLabel={t('range.apply')}
      submission={submission}
      isDirty={false}
      onClose={onClose}
    >
      <Group grow align="start">
        <TextInput
          type="date"
          data-autofocus
          label={t('webPayroll:range.start')}
          {...useInputProps(form.control, 'startDate')}
        />
        <TextInput
          type="date"
          label={t('webPayroll:range.end')}
          {...useInputProps(form.control, 'endDate')}
        />
      </Group>
    </FormDialog>
  );
}
