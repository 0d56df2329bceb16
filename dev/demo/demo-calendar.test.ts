import fc from 'fast-check';
import { HOUR_MS } from '../../domain/time/durations';
import { createWeeklyShiftLookup, findShiftAt } from '../../domain/time/shift';
import { chooseFounding, getDemoCalendar } from './demo-calendar';

const instants = fc.integer({
  min: Date.parse('2026-01-01'),
  max: Date.parse('2031-01-01'),
});

test('the demo has four hours of its shift left at any instant', () => {
  fc.assert(
    fc.property(instants, now => {
      const founding = chooseFounding(now);
      const { hours, today } = getDemoCalendar(founding);
      const getShift = createWeeklyShiftLookup(hours, founding.timeZone);

      const shift = findShiftAt(now, founding.timeZone, getShift);

      expect(shift?.workDate).toBe(today);
      expect(shift?.end).toBeGreaterThan(now + 4 * HOUR_MS);
    }),
    { seed: 1, numRuns: 300 },
  );
});
