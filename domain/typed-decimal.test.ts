import fc from 'fast-check';
import { parseDecimal } from './typed-decimal';

test.each([
  ['0.45', 0.45],
  ['0,45', 0.45],
  [',45', 0.45],
  [' 12 ', 12],
  ['12.', 12],
  ['1 200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['−1,5', -1.5],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  '.',
  'abc',
  '1,2,3',
  '1.2.3',
  '12,34.5',
  '1e3',
  '0x10',
  'Infinity',
  '45p',
])('refuses "%s"', text => {
  expect(parseDecimal(text)).toBeNaN();
});

test('a comma gives the same number as a point', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), thousandths => {
      const text = (thousandths / 1000).toFixed(3);
      expect(parseDecimal(text.replace('.', ','))).toBe(Number(text));
    }),
    { seed: 1 },
  );
});
