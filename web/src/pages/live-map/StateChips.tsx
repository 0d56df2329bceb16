import { Group } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilteredPeople } from '../../../../domain/live/live-filter';
import {
  LIVE_STATES,
  type LiveState,
} from '../../../../domain/live/live-person';
import { ToggleChip } from '../../components/forms/ToggleChip';

interface StateChipsProps {
  counts: FilteredPeople['counts'];
  value: LiveState | null;
  onChange: (state: LiveState | null) => void;
}

export function StateChips({
  counts,
  value,
  onChange,
}: StateChipsProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  return (
    <Group role="group" aria-label={t('stateFilter')} gap={4} mb={4}>
      {[null, ...LIVE_STATES].map(state => (
        <ToggleChip
          key={state}
          isPressed={state === value}
          onClick={() => onChange(state)}
        >
          {state === null ? t('all') : t(`activity.${state}`)}{' '}
          <b>{counts[state ?? 'all']}</b>
        </ToggleChip>
      ))}
    </Group>
  );
}
