// Turns a pasted list or a CSV file's text into one entry per address.
import { CsvError, parse } from 'csv-parse/browser/esm/sync';
import emailAddresses from 'email-addresses';
import { LIMITS } from '../../../domain/limits';
import { emailSchema } from '../../../domain/schemas/primitives';

type ListProblem =
  | 'noRows'
  | 'notUtf8Text'
  | 'unclosedQuote'
  | 'severalEmailColumns'
  | 'tooLong';

export interface ListEntry {
  lineNumber: number;
  /** The normalised address, or the text as it was written when there is a `problem`. */
  email: string;
  problem: 'noAddress' | 'aboveHeader' | 'emailInvalid' | null;
  /** The Team column's cell. Null when the list has no such column. */
  teamName: string | null;
  cells: string[];
}

type ListResult = { entries: ListEntry[] } | { problem: ListProblem };

interface Row {
  lineNumber: number;
  cells: string[];
}

interface Header extends Row {
  delimiter: string;
}

/** Far more than the longest list that can be sent in a day. */
const MAX_LIST_LENGTH = 2_000 * LIMITS.invitesPerDay;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const EXACT_EMAIL_HEADING =
  /^(e[- ]?mail([ _-]?address)?|correo( electr[oó]nico)?)\W*$/iu;
const EMAIL_HEADING = /^[^@]{0,20}(e[- ]?mail|correo)[^@]{0,15}$/iu;
const TEAM_HEADING = /^(team([ _-]?name)?|(nombre del )?equipo)\W*$/iu;
/** Has an at sign, or is one word with a domain's ending, as an address without its at sign is. */
const ADDRESS_LIKE = /@|^\S+\.[a-z]{2,}$/;

function cleanCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseRows(text: string, delimiter: string | string[]): Row[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record(cells: string[], { lines }) {
      rows.push({ lineNumber: lines, cells: cells.map(cleanCell) });
      return null;
    },
  });
  // A row without a letter or digit is blank, or a rule such as `-----`.
  return rows.filter(({ cells }) => /[\p{L}\p{N}]/u.test(cells.join()));
}

/** The row that names an email column, and the delimiter that it uses. */
function findHeader(text: string): Header | undefined {
  const rows = parseRows(text, DELIMITERS).slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasAddress = (row?: Row) => row?.cells.some(cell => cell.includes('@'));
  const candidates = rows.filter(
    row => !hasAddress(row) && row.cells.some(cell => EMAIL_HEADING.test(cell)),
  );
  const row =
    candidates.find(({ cells }) =>
      cells.some(cell => EXACT_EMAIL_HEADING.test(cell)),
    ) ??
    candidates.find(candidate => hasAddress(rows[rows.indexOf(candidate) + 1]));
  if (row === undefined) {
    return undefined;
  }
  const line = text.split(/\r\n|\n|\r/)[row.lineNumber - 1] ?? '';
  const countCells = (delimiter: string) => line.split(delimiter).length;
  const delimiter = DELIMITERS.reduce((best, next) =>
    countCells(next) > countCells(best) ? next : best,
  );
  return { ...row, delimiter };
}

/** Reads `ana@example.com`, `Ana Ruiz <ana@example.com>` and `mailto:ana@example.com`. */
function toEntry(
  { lineNumber, cells }: Row,
  text: string,
  teamName: string | null,
): ListEntry {
  const mailbox = emailAddresses.parseOneAddress({
    input: text.replace(/mailto:|\.$/gi, ''),
    commaInDisplayName: true,
    atInDisplayName: true,
  });
  const email =
    mailbox?.type === 'mailbox'
      ? emailSchema.safeParse(mailbox.address).data
      : undefined;
  // The grammar drops spaces inside an address, which would invite someone else.
  return email !== undefined && text.toLowerCase().includes(email)
    ? { lineNumber, email, problem: null, teamName, cells }
    : { lineNumber, email: text, problem: 'emailInvalid', teamName, cells };
}

function toRejectedEntry(row: Row, problem: ListEntry['problem']): ListEntry {
  const email = row.cells.filter(cell => cell !== '').join(', ');
  return { ...row, email, problem, teamName: null };
}

/** Without a header, a row may hold any number of addresses, in any cell. */
function readFreeRow(row: Row): ListEntry[] {
  const texts = row.cells
    .filter(cell => ADDRESS_LIKE.test(cell))
    .flatMap(cell => {
      const words = cell.split(' ');
      return words.every(word => word.includes('@') && !word.includes('<'))
        ? words
        : [cell];
    });
  return texts.length === 0
    ? [toRejectedEntry(row, 'noAddress')]
    : texts.map(text => toEntry(row, text, null));
}

function findColumns(cells: string[], pattern: RegExp): number[] {
  return cells.flatMap((cell, index) => (pattern.test(cell) ? [index] : []));
}

function readTable(text: string, header: Header): ListResult {
  const isSingleColumn = header.cells.length === 1;
  const rows = parseRows(text, isSingleColumn ? DELIMITERS : header.delimiter);
  const headings =
    rows.find(row => row.lineNumber === header.lineNumber)?.cells ?? [];
  const exactColumns = findColumns(headings, EXACT_EMAIL_HEADING);
  const [emailColumn = 0, ...otherColumns] =
    exactColumns.length > 0
      ? exactColumns
      : findColumns(headings, EMAIL_HEADING);
  const [teamColumn] = findColumns(headings, TEAM_HEADING);
  if (otherColumns.length > 0) {
    return { problem: 'severalEmailColumns' };
  }

  const entries = rows.flatMap(row => {
    const { lineNumber, cells } = row;
    if (lineNumber < header.lineNumber) {
      return cells.join().includes('@')
        ? [toRejectedEntry(row, 'aboveHeader')]
        : [];
    }
    if (cells.join() === headings.join()) {
      return [];
    }
    if (isSingleColumn) {
      return readFreeRow(row);
    }
    const address = cells[emailColumn] ?? '';
    const teamName =
      teamColumn === undefined ? null : (cells[teamColumn] ?? '');
    return [
      address === ''
        ? toRejectedEntry(row, 'noAddress')
        : toEntry(row, address, teamName),
    ];
  });
  return entries.length === 0 ? { problem: 'noRows' } : { entries };
}

export function readInviteList(text: string): ListResult {
  if (text.includes('\0')) {
    return { problem: 'notUtf8Text' };
  }
  if (text.length > MAX_LIST_LENGTH) {
    return { problem: 'tooLong' };
  }
  try {
    const header = findHeader(text);
    return header === undefined
      ? { entries: parseRows(text, DELIMITERS).flatMap(readFreeRow) }
      : readTable(text, header);
  } catch (error) {
    // The relaxed options leave this as the parser's only error.
    if (error instanceof CsvError) {
      return { problem: 'unclosedQuote' };
    }
    throw error;
  }
}
