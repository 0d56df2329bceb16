import type { DayRow } from './report';
import { listDailyTotals, sumDayRows } from './report-totals';

function buildRow(overrides: Partial<DayRow>): DayRow {
  return {
    userId: 'user1',
    employee: 'Maya Okafor',
    team: '',
    date: '2026-03-02',
    clockIn: null,
    clockOut: null,
    status: 'absent',
    isInProgress: false,
    timeOff: null,
    distanceKm: 0,
    flags: [],
    ...overrides,
  };
}

test('leave and shifts in progress are not counted as absences', () => {
  const rows = [{}, { timeOff: 'leave' as const }, { isInProgress: true }];

  expect(sumDayRows(rows.map(buildRow))).toMatchObject({
    absentCount: 1,
    leaveCount: 1,
  });
});

test('daily totals include dates without rows', () => {
  const rows = [buildRow({ distanceKm: 2 }), buildRow({ distanceKm: 3 })];
  const report = { startDate: '2026-03-01', endDate: '2026-03-02', rows };

  expect(listDailyTotals(report, sumDayRows)).toMatchObject([
    { date: '2026-03-01', distanceKm: 0 },
    { date: '2026-03-02', distanceKm: 5 },
  ]);
});
