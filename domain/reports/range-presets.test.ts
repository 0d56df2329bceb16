import { findRangePreset, getPresetRange } from './range-presets';

const SUNDAY = '2027-01-03';

test.each([
  ['thisWeek', '2026-12-28', '2027-01-03'],
  ['lastWeek', '2026-12-21', '2026-12-27'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
] as const)('%s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, SUNDAY)).toEqual({ startDate, endDate });
  expect(findRangePreset({ startDate, endDate }, SUNDAY)).toBe(preset);
});

test('a custom range has no preset', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-02' };

  expect(findRangePreset(range, SUNDAY)).toBeUndefined();
});
