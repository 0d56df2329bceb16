import { buildShift } from '../../domain/time/shift';
import { buildPoints } from '../fixtures/point-builders';
import { waitUntil } from '../fixtures/wait-until';
import {
  closeTrackingFixtures,
  createTrackingFixture,
} from '../simulation/tracking-fixture';
import { compareAttendance, playTrace } from './replay-trace';

afterAll(closeTrackingFixtures);

test('a trace that starts with a fix from 1970 gives the attendance of its other fixes', async () => {
  const { employee, workDate, settings, getTime } =
    await createTrackingFixture();
  const points = [
    ...buildPoints(0, [0]),
    ...buildPoints('14:00', [0, 500, 1000]),
  ];
  const fixes = points.map(point => ({ ...point, speedMps: null }));
  const shift = buildShift(workDate, settings, 'UTC');

  await playTrace({ employee, shift, fixes, fixDelayMs: 0 });

  await waitUntil(async () => {
    const day = await compareAttendance(employee, workDate, settings);
    expect(day.actual).toEqual(day.expected);
    expect(day.actual).toMatchObject({
      clockIn: getTime('09:00'),
      clockOut: getTime('09:02'),
      distanceKm: expect.closeTo(1),
    });
  });
});
