import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '../../../domain/reports/range-presets';
import type { DateRange } from '../../../domain/time/calendar-date';
import { useToday } from '../../hooks/use-now';
import { Chip } from '../inputs/Chip';
import { ChipRow } from '../inputs/ChipRow';
import { DateRangeSheet } from './DateRangeSheet';

interface RangeChipsProps {
  value: DateRange;
  presets?: readonly RangePreset[];
  onChange: (range: DateRange) => void;
}

export function RangeChips({
  value,
  presets = RANGE_PRESETS,
  onChange,
}: RangeChipsProps): JSX.Element {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = findRangePreset(value, today);

  return (
    <>
      <ChipRow isInsideGutters label={t('range.title')}>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={t(`range.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(getPresetRange(preset, today))}
          />
        ))}
        <Chip
          label={t('range.custom')}
          isSelected={!presets.some(preset => preset === selectedPreset)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={value}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
