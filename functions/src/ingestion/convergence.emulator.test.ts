import fc from 'fast-check';
import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { createIngestionFixture } from '../../../dev/fixtures/ingestion-fixture';
import { pointsArbitrary } from '../../../dev/fixtures/point-arbitraries';
import { buildGeofenceVersion } from '../../../dev/fixtures/point-builders';
import {
  summarizeDay,
  toRecordedRoute,
  type DaySummary,
} from '../../../domain/summary/summarize-day';

const BATCH_COUNT = 5;

afterAll(closeConnections);

/** What becomes of each batch's trigger event. */
const deliveriesArbitrary = fc.array(
  fc.constantFrom('once', 'repeated', 'concurrent', 'lost'),
  { minLength: BATCH_COUNT, maxLength: BATCH_COUNT },
);

test('repeated, reordered, concurrent and lost events give the result of one pass', async () => {
  const property = fc.asyncProperty(
    pointsArbitrary,
    fc.boolean(),
    deliveriesArbitrary,
    async (randomPoints, isInTimeOrder, deliveries) => {
      // The server breaks a tie between sessions by a hash of their ids, so this avoids ties.
      const points = randomPoints.map(point =>
        point.sessionId === 'session1' ? point : { ...point, ts: point.ts + 1 },
      );
      if (isInTimeOrder) {
        points.sort((first, second) => first.ts - second.ts);
      }
      const day = await createIngestionFixture();
      const geofenceId = await day.saveGeofence();
      const batchSize = Math.ceil(points.length / BATCH_COUNT);
      const runningTriggers: Promise<void>[] = [];
      for (const [index, delivery] of deliveries.entries()) {
        await day.storePoints(
          points.slice(index * batchSize, (index + 1) * batchSize),
        );
        const isLast = index === BATCH_COUNT - 1;
        if (delivery === 'concurrent') {
          runningTriggers.push(day.runTrigger());
        } else if (delivery !== 'lost' || isLast) {
          await day.runTrigger();
        }
        if (delivery === 'repeated') {
          await day.runTrigger();
        }
      }
      await Promise.all(runningTriggers);

      const expected = summarizeDay({
        points,
        stationaryMin: day.settings.stationaryMin,
        geofences: [buildGeofenceVersion({ geofenceId })],
      }) as DaySummary;
      const { workDate } = day.buildUpload();
      expect(await day.readRoute()).toEqual(
        toRecordedRoute(workDate, expected),
      );
      expect((await day.readAttendance())?.inputs.tracked).toEqual(
        expected.tracked,
      );
      expect(await day.readStops()).toMatchObject(expected.stops);
      expect(await day.readEvents()).toMatchObject(
        expected.transitions.map(({ type, ts }) => ({ type, ts })),
      );
    },
  );
  await fc.assert(property, { seed: 20250303, numRuns: 6, endOnFailure: true });
});
