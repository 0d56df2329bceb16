import { Select } from '@mantine/core';
import type { JSX } from 'react';

interface FilterSelectProps<Option extends string> {
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

/** One of a fixed list of options, in the row of filters above a table. */
export function FilterSelect<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: FilterSelectProps<Option>): JSX.Element {
  return (
    <Select
      w={180}
      aria-label={label}
      data={options.map(option => ({
        value: option,
        label: getOptionLabel(option),
      }))}
      value={value}
      onChange={option => onChange(option ?? value)}
    />
  );
}
