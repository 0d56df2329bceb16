import {
  addDays,
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '../time/calendar-date';

export const RANGE_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Whole weeks from Monday and whole months. `today` is the organisation's date. */
export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'thisWeek':
      return getWeekRange(today);
    case 'lastWeek':
      return getWeekRange(addDays(today, -7));
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(today, -1);
  }
}

/** The preset that equals `range`, or undefined for a custom range. */
export function findRangePreset(
  range: DateRange,
  today: string,
): RangePreset | undefined {
  return RANGE_PRESETS.find(preset => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}
