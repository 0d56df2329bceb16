import { sortRows } from './sort-rows';

function sortValues(values, isDescending = false) {
  return sortRows(values, value => value, isDescending);
}

test('text sorts without regard to case or accents, and numbers in it by value', () => {
  expect(sortValues(['Van 10', 'zoe', 'Álvaro', 'Van 9'])).toEqual([
    'Álvaro',
    'Van 9',
    'Van 10',
    'zoe',
  ]);
});

test.each([
  [false, [-1, 2.5, 10, null]],
  [true, [10, 2.5, -1, null]],
])('null comes last when isDescending is %s', (isDescending, expected) => {
  expect(sortValues([10, null, -1, 2.5], isDescending)).toEqual(expected);
});
