import {
  addDays,
  getMonthRange,
  getWeekRange,
  listDates,
  splitRange,
} from './calendar-date';

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a Sunday belongs to the week that began on the Monday before', () => {
  expect(getWeekRange('2027-01-10')).toEqual({
    startDate: '2027-01-04',
    endDate: '2027-01-10',
  });
});

test('the month before the 31st of March is all of February', () => {
  expect(getMonthRange('2027-03-31', -1)).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test('a reversed range has no dates', () => {
  expect(listDates({ startDate: '2027-01-10', endDate: '2027-01-01' })).toEqual(
    [],
  );
});

test('a split range ends with the remaining days', () => {
  expect(
    splitRange({ startDate: '2027-01-01', endDate: '2027-01-09' }, 7),
  ).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-07' },
    { startDate: '2027-01-08', endDate: '2027-01-09' },
  ]);
});
