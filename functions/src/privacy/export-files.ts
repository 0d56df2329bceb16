// Stored documents as files. They are not parsed first, so that a malformed one is exported too.
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { TextFile } from '../../../domain/text-file';
import { toLocalDate, toLocalTime } from '../../../domain/time/time-zone';
import { writeCsv, type CsvCell } from '../reports/write-csv';
import type { ExportTable } from './export-tables';

/** `YYYY-MM-DD HH:mm:ss` in `timeZone`. */
export function formatInstant(instant: number, timeZone: string): string {
  const seconds = String(new Date(instant).getUTCSeconds()).padStart(2, '0');
  return `${toLocalDate(instant, timeZone)} ${toLocalTime(instant, timeZone)}:${seconds}`;
}

function toJson(value: unknown, timeZone: string, indent?: number): string {
  const replaceTimestamp = (_key: string, field: unknown) =>
    field instanceof Timestamp
      ? formatInstant(field.toMillis(), timeZone)
      : field;
  return JSON.stringify(value, replaceTimestamp, indent);
}

function toCell(value: unknown, timeZone: string): CsvCell {
  if (value instanceof Timestamp) {
    return formatInstant(value.toMillis(), timeZone);
  }
  if (
    typeof value === 'string' ||
    typeof value === 'number' ||
    typeof value === 'boolean'
  ) {
    return value;
  }
  return value === undefined || value === null ? null : toJson(value, timeZone);
}

export function buildCsvFile(
  { fileName, columns }: ExportTable,
  documents: readonly DocumentSnapshot[],
  timeZone: string,
): TextFile {
  const rows = documents
    .map(document =>
      columns.map(column => toCell(document.get(column), timeZone)),
    )
    .sort(([first], [second]) => String(first).localeCompare(String(second)));
  return {
    name: `${fileName}.csv`,
    mimeType: 'text/csv',
    content: writeCsv(columns, rows),
  };
}

export function buildJsonFile(
  fileName: string,
  value: unknown,
  timeZone: string,
): TextFile {
  return {
    name: `${fileName}.json`,
    mimeType: 'application/json',
    content: toJson(value, timeZone, 2),
  };
}
