import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Team } from '../../../domain/schemas/organisation';
import { SelectField } from '../../components/inputs/SelectField';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';

interface TeamFieldProps {
  teams: readonly Team[];
  value: string | null;
  onChange: (teamId: string | null) => void;
  /** The label of the null option. */
  noTeamLabel: string;
  isCompact?: boolean;
  /** An `ErrorReason`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TeamField({
  teams,
  value,
  onChange,
  noTeamLabel,
  ...fieldProps
}: TeamFieldProps): JSX.Element {
  const { t } = useTranslation('people');
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: noTeamLabel },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <SelectField
        {...fieldProps}
        label={t('team.label')}
        value={teams.find(({ id }) => id === value)?.name ?? noTeamLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isVisible={isOpen}
        title={t('team.label')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
