// Reads a recorded GPS trace: CSV with the columns ts, lat, lng and accuracyM,
// and optionally speedMps and sessionId.
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { RoutePoint } from '../../domain/route/recorded-route';

export interface TraceFix extends RoutePoint {
  speedMps: number | null;
  /** Null when the trace has no sessionId. */
  sessionId: string | null;
}

interface Row {
  record: string[];
  info: { lines: number };
}

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS = ['ts', 'lat', 'lng', 'accuracyM'] as const;

type DecimalSeparator = '.' | ',';

/** The other separator is refused, since `1,200` and `1.200` could each be a thousand times off. */
function createNumberSchema(separator: DecimalSeparator) {
  return z
    .string()
    .overwrite(text => text.replace('−', '-'))
    .regex(
      new RegExp(`^[+-]?\\d*[${separator}]?\\d+(e[+-]?\\d+)?$`, 'i'),
      `expected a number such as 1200${separator}5`,
    )
    .transform(text => Number(text.replace(separator, '.')));
}

const timestampSchema = z
  .string()
  .overwrite(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error:
        'expected an ISO 8601 time with its offset, such as 2025-03-03T09:00:00Z',
    }),
  )
  .transform(Date.parse);

function createFixSchema(separator: DecimalSeparator) {
  const numberSchema = createNumberSchema(separator);
  return z.object({
    ts: timestampSchema,
    lat: numberSchema.refine(lat => Math.abs(lat) <= 90, 'expected -90 to 90'),
    lng: numberSchema.refine(
      lng => Math.abs(lng) <= 180,
      'expected -180 to 180',
    ),
    accuracyM: numberSchema.refine(metres => metres >= 0, 'expected 0 or more'),
    // Phones report an unknown speed as -1.
    speedMps: z.preprocess(
      text => (/^(|n\/?a|null|nan|none|-)$/i.test(String(text)) ? '-1' : text),
      numberSchema.transform(speed => (speed < 0 ? null : speed)),
    ),
    sessionId: z.string().transform(text => text || null),
  });
}

/** `Accuracy M` and `accuracy_m` both name the column `accuracyM`. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function isHeader({ record }: Row): boolean {
  const names = record.map(normalizeColumnName);
  return REQUIRED_COLUMNS.every(column =>
    names.includes(normalizeColumnName(column)),
  );
}

function parseRows(csvText: string, delimiter: string): Row[] {
  // The library's types do not follow the `info` option.
  return parse(csvText, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as Row[];
}

/** The header and the rows below it, with the first delimiter that yields a header. */
function findTable(csvText: string): { header: Row; rows: Row[] } {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(csvText, delimiter);
    const header = rows.find(isHeader);
    if (header !== undefined) {
      const rowsBelow = rows.slice(rows.indexOf(header) + 1);
      return { header, rows: rowsBelow.filter(row => !isHeader(row)) };
    }
  }
  throw new Error(
    `No header row has the columns ${REQUIRED_COLUMNS.join(', ')}`,
  );
}

function parseFix(
  { record, info }: Row,
  columnNames: string[],
  fixSchema: ReturnType<typeof createFixSchema>,
): TraceFix {
  if (record.slice(columnNames.length).some(cell => cell.trim() !== '')) {
    throw new Error(
      `Line ${info.lines} has ${record.length} cells, but the header has ${columnNames.length}`,
    );
  }
  const cells = Object.fromEntries(
    fixSchema
      .keyof()
      .options.map(column => [
        column,
        record[columnNames.indexOf(normalizeColumnName(column))]?.trim() ?? '',
      ]),
  );
  const result = fixSchema.safeParse(cells);
  if (!result.success) {
    const [issue] = result.error.issues;
    const column = String(issue?.path[0]);
    throw new Error(
      `Line ${info.lines}: ${column} is "${cells[column]}"; ${issue?.message}`,
    );
  }
  return result.data;
}

/** The fixes in file order. Throws an error that names the line and value of a malformed row. */
export function readTrace(csvText: string): TraceFix[] {
  const { header, rows } = findTable(csvText);
  const columnNames = header.record.map(normalizeColumnName);
  const latIndex = columnNames.indexOf('lat');
  const hasDecimalComma = rows[0]?.record[latIndex]?.includes(',');
  const fixSchema = createFixSchema(hasDecimalComma ? ',' : '.');
  return rows.map(row => parseFix(row, columnNames, fixSchema));
}
