import { Group, Input, NumberInput, Slider, Text } from '@mantine/core';
import { useId, type JSX, type Ref } from 'react';
import type { Range } from '../../../../domain/limits';

interface SliderFieldProps {
  ref: Ref<HTMLInputElement>;
  label: string;
  /** Stands beside the label, such as the saved value. */
  note?: string;
  unit: string;
  range: Range;
  step: number;
  /** NaN while the number field is empty. */
  value: number;
  error?: string;
  onChange: (value: number) => void;
  onChangeEnd?: () => void;
}

/** A slider, and a number field for an exact value. */
export function SliderField({
  ref,
  label,
  note,
  unit,
  range,
  step,
  value,
  error,
  onChange,
  onChangeEnd,
}: SliderFieldProps): JSX.Element {
  const id = useId();
  const isEmpty = Number.isNaN(value);
  return (
    <div>
      <Group wrap="nowrap" gap="lg" align="end">
        <div style={{ flex: 1 }}>
          <Group gap="xs" align="baseline">
            <Input.Label htmlFor={id}>{label}</Input.Label>
            {note && (
              <Text size="xs" c="dimmed">
                {note}
              </Text>
            )}
          </Group>
          <Slider
            {...range}
            size="sm"
            thumbSize={18}
            step={step}
            label={null}
            thumbLabel={label}
            value={isEmpty ? range.min : value}
            onChange={onChange}
            onChangeEnd={onChangeEnd}
          />
        </div>
        <NumberInput
          ref={ref}
          id={id}
          w={104}
          allowDecimal={false}
          allowNegative={false}
          rightSection={
            <Text size="xs" c="dimmed">
              {unit}
            </Text>
          }
          rightSectionWidth={44}
          error={error !== undefined}
          value={isEmpty ? '' : value}
          onChange={typed => onChange(typed === '' ? NaN : Number(typed))}
          onBlur={onChangeEnd}
        />
      </Group>
      {error && (
        <Input.Error role="alert" mt={6}>
          {error}
        </Input.Error>
      )}
    </div>
  );
}
