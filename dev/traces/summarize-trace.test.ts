import { buildPoint, parseTime } from '../fixtures/point-builders';
import { summarizeTrace, traceSettingsSchema } from './summarize-trace';

const NIGHT_SETTINGS = traceSettingsSchema.parse({
  timeZone: 'UTC',
  workDays: [1, 2],
  workStart: '22:00',
  workEnd: '06:00',
  stationaryMin: 5,
});

function summarizeInstants(instants: number[]) {
  const fixes = instants.map(ts => ({
    ...buildPoint(ts, 0),
    speedMps: null,
    sessionId: null,
  }));
  return summarizeTrace(fixes, NIGHT_SETTINGS);
}

test('groups fixes by work date, oldest first', () => {
  const days = summarizeInstants([
    parseTime('23:00', '2025-03-04'),
    parseTime('22:00'),
    parseTime('05:00', '2025-03-04'),
  ]);
  expect(days).toMatchObject([
    { date: '2025-03-03', status: 'present' },
    { date: '2025-03-04', status: 'partial' },
  ]);
});

test('leaves out fixes outside every shift', () => {
  expect(summarizeInstants([parseTime('12:00')])).toEqual([]);
});
