import { stringify } from 'csv-stringify/sync';

/** A negative number is written as a number; text that starts like a formula is escaped. */
export type CsvCell = string | number | boolean | null;

/** RFC 4180 with a byte order mark, which Excel needs to read the file as UTF-8. */
export function writeCsv(header: string[], rows: CsvCell[][]): string {
  return stringify([header, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { boolean: String },
  });
}
