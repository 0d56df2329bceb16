import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/inputs/SelectField';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import {
  getScopeValue,
  useReportScopes,
  type ReportScope,
} from '../../hooks/use-report-scopes';

interface ReportScopeFieldProps {
  scope: ReportScope;
  onChange: (scope: ReportScope) => void;
}

export function ReportScopeField({
  scope,
  onChange,
}: ReportScopeFieldProps): JSX.Element {
  const { t } = useTranslation('reports');
  const options = useReportScopes();
  const [isOpen, setIsOpen] = useState(false);
  const findOption = (value: string) =>
    options.find(option => option.value === value);

  function selectScope(value: string): void {
    const { teamId = null, userId = null } = findOption(value) ?? {};
    onChange({ teamId, userId });
  }

  return (
    <>
      <SelectField
        isCompact
        icon={Users}
        label={t('scope.title')}
        value={findOption(getScopeValue(scope))?.label ?? t('scope.title')}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isVisible={isOpen}
        title={t('scope.title')}
        options={options}
        value={getScopeValue(scope)}
        onSelect={selectScope}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
