import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import { createPayrollFixture } from '../../../dev/fixtures/payroll-fixture';
import { buildPoint, MONDAY } from '../../../dev/fixtures/point-builders';
import { callFunction } from '../../../src/services/firebase/call-function';

afterAll(closeConnections);

test('acceptance check 11: a week of attendance has the header and one row per employee per work day', async () => {
  const fixture = await createPayrollFixture({
    organisation: { timeZone: 'Europe/Madrid' },
    employee: { teamId: 'north', teamName: 'North' },
  });
  await fixture.addMember({ name: 'Álvaro Ruiz' });
  await fixture.upload([buildPoint('08:05', 0), buildPoint('15:30', 2500)]);

  const file = await callFunction(
    await signInClient(fixture.admin),
    'exportReport',
    {
      type: 'attendance',
      startDate: MONDAY,
      endDate: '2025-03-09',
      teamId: null,
      userId: null,
    },
  );

  expect(file.name).toBe('attendance_2025-03-03_2025-03-09.csv');
  expect(file.content.split('\r\n')).toEqual([
    '\uFEFFdate,employee,team,clockIn,clockOut,status,distanceKm',
    '2025-03-03,Álvaro Ruiz,,,,absent,0.00',
    '2025-03-03,Maya Okafor,North,09:05,16:30,present,2.50',
    ...['04', '05', '06', '07'].flatMap(day => [
      `2025-03-${day},Álvaro Ruiz,,,,absent,0.00`,
      `2025-03-${day},Maya Okafor,North,,,absent,0.00`,
    ]),
    '',
  ]);
});
