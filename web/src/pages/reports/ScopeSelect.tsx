import { Select, Text } from '@mantine/core';
import { Users } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../../domain/text-search';
import {
  getScopeValue,
  useReportScopes,
  type ReportScope,
} from '../../../../src/hooks/use-report-scopes';

/** Typing finds the others. */
const MAX_OPTION_COUNT = 100;

interface ScopeSelectProps {
  value: ReportScope;
  onChange: (scope: ReportScope) => void;
}

export function ScopeSelect({
  value,
  onChange,
}: ScopeSelectProps): JSX.Element {
  const { t } = useTranslation(['reports', 'common']);
  const scopes = useReportScopes();
  const findScope = (scopeValue: string | null) =>
    scopes.find(scope => scope.value === scopeValue);

  return (
    <Select
      searchable
      w={240}
      aria-label={t('scope.title')}
      leftSection={<Users size={16} />}
      nothingFoundMessage={t('common:noMatches.title')}
      maxDropdownHeight={340}
      data={scopes}
      filter={({ search }) =>
        scopes
          .filter(({ label }) => matchesSearch(label, search))
          .slice(0, MAX_OPTION_COUNT)
      }
      renderOption={({ option }) => (
        <div>
          <Text>{option.label}</Text>
          <Text size="xs" c="dimmed">
            {findScope(option.value)?.description}
          </Text>
        </div>
      )}
      value={getScopeValue(value)}
      onFocus={event => event.currentTarget.select()}
      onChange={scopeValue => onChange(findScope(scopeValue) ?? value)}
    />
  );
}
