import { Select, type SelectProps } from '@mantine/core';
import type { JSX } from 'react';
import { useGetTeamsQuery } from '../../../../src/redux/endpoints/people-endpoints';

interface TeamSelectProps extends Omit<
  SelectProps,
  'data' | 'value' | 'onChange'
> {
  /** The option for a null `value`, such as "All teams" or "No team". */
  nullLabel: string;
  value: string | null;
  onChange: (teamId: string | null) => void;
}

/** No team has this id, because an id starts with a letter or a digit. */
const NULL_OPTION = '-';

export function TeamSelect({
  nullLabel,
  value,
  onChange,
  ...selectProps
}: TeamSelectProps): JSX.Element {
  const teams = useGetTeamsQuery().currentData ?? [];
  return (
    <Select
      {...selectProps}
      data={[
        { value: NULL_OPTION, label: nullLabel },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value ?? NULL_OPTION}
      onChange={teamId => onChange(teamId === NULL_OPTION ? null : teamId)}
    />
  );
}
