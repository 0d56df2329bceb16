import { buildUser } from '../../dev/fixtures/document-builders';
import { buildAlert } from '../../dev/fixtures/live-builders';
import { parseTime } from '../../dev/fixtures/point-builders';
import { groupAlertsByDate, isAlertUnread } from './alert-groups';

const user = buildUser();

test('alerts are grouped by their date in the organisation’s zone', () => {
  const alerts = ['20:00', '05:00', '04:59'].map(time =>
    buildAlert(user, parseTime(time, '2025-03-03')),
  );

  expect(groupAlertsByDate(alerts, 'America/New_York')).toEqual([
    { date: '2025-03-03', alerts: alerts.slice(0, 2) },
    { date: '2025-03-02', alerts: alerts.slice(2) },
  ]);
});

test('an old event that arrived after the inbox was read is unread', () => {
  const alert = buildAlert(user, parseTime('09:00'), {
    createdAt: parseTime('15:00'),
  });

  expect(isAlertUnread(alert, parseTime('12:00'))).toBe(true);
});
