import { splitHolidays } from './holidays';

test('today is upcoming, and both lists start nearest to it', () => {
  const holidays = ['2025-12-25', '2025-01-01', '2025-05-05', '2025-04-18'].map(
    date => ({ date, name: 'Holiday' }),
  );

  expect(splitHolidays(holidays, '2025-05-05')).toMatchObject({
    upcoming: [{ date: '2025-05-05' }, { date: '2025-12-25' }],
    past: [{ date: '2025-04-18' }, { date: '2025-01-01' }],
  });
});
