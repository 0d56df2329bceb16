import { parse } from 'csv-parse/sync';
import { writeCsv } from './write-csv';

test('a file has a byte order mark and CRLF line ends', () => {
  expect(writeCsv(['a', 'b'], [[1, null]])).toBe('\uFEFFa,b\r\n1,\r\n');
});

test.each(['Şen, "Al"', 'two\nlines'])('%j stays one cell', text => {
  expect(parse(writeCsv(['name'], [[text]]), { bom: true })).toEqual([
    ['name'],
    [text],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the formula %s is escaped',
  text => {
    expect(writeCsv(['name'], [[text]])).toContain(`\r\n'${text}\r\n`);
  },
);

test('a negative number and false are written as they are', () => {
  expect(writeCsv(['a', 'b'], [[-1.5, false]])).toContain('\r\n-1.5,false\r\n');
});
