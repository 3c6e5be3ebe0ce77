import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';

import { fold } from '@domain/fold';

import { ImportError } from '../import-error';

export const DETAIL_COLUMNS = [
  'rating',
  'rating_count',
  'price',
  'hours',
  'photos',
  'photo_credit',
] as const;

const COLUMNS = ['id', ...DETAIL_COLUMNS] as const;
const SEPARATORS = [',', ';', '\t', '|'];
const NO_VALUE = /^(n\/a|[-–—])$/i;
/** What a byte that is not UTF-8 decodes to. */
const LOST_LETTER = '\uFFFD';

type Column = (typeof COLUMNS)[number];
type TextRow = { line: number; cells: string[]; hasBadQuotes: boolean };

export type SheetRow = {
  line: number;
  /** Empty cells are left out. */
  cells: Partial<Record<Column, string>>;
  /** Why the row cannot be cut into its columns, if it cannot. */
  fault: string | null;
};

function columnOf(heading: string): Column | undefined {
  const letters = fold(heading).replaceAll(' ', '');
  return COLUMNS.find((column) => column.replace('_', '') === letters);
}

function splitRows(text: string, delimiter: string): TextRow[] {
  const rows: TextRow[] = [];
  let line = 1;
  let start = 0;
  parse<string[]>(text, {
    delimiter,
    step: ({ data, errors, meta }) => {
      const cells = data.map((cell) => cell.trim().replace(NO_VALUE, ''));
      if (cells.some(Boolean)) rows.push({ line, cells, hasBadQuotes: errors.length > 0 });
      // A quoted cell can span lines.
      line += text.slice(start, meta.cursor).split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return rows;
}

function isHeader({ cells }: TextRow): boolean {
  const columns = cells.map(columnOf);
  return columns.includes('id') && DETAIL_COLUMNS.some((column) => columns.includes(column));
}

/** The right separator is the one under which some row is a header. Rows above it are titles. */
function findTable(text: string): { header: TextRow; body: TextRow[] } | null {
  for (const separator of SEPARATORS) {
    const rows = splitRows(text, separator);
    const header = rows.find(isHeader);
    if (header) return { header, body: rows.slice(rows.indexOf(header) + 1) };
  }
  return null;
}

function faultOf(row: TextRow, header: TextRow, cells: SheetRow['cells']): string | null {
  if (Object.values(cells).some((cell) => cell.includes(LOST_LETTER))) {
    return 'it is not UTF-8: save the sheet as "CSV UTF-8"';
  }
  if (row.hasBadQuotes) return 'a quotation mark is not closed';
  if (row.cells.slice(header.cells.length).some(Boolean)) {
    return 'it has more cells than the header: put quotes around a cell that holds the separator';
  }
  return null;
}

/** The rows under a sheet's header, as text. Columns that are not ours are ignored. */
export async function readSheetRows(path: string): Promise<SheetRow[]> {
  const text = new TextDecoder().decode(await readFile(path));
  const table = findTable(text.replace(/\r\n?/g, '\n'));
  if (!table) {
    throw new ImportError(
      `${path} has no header row with "id" and one of ${DETAIL_COLUMNS.join(', ')}.`,
    );
  }

  const columns = table.header.cells.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new ImportError(`${path} has two "${repeated}" columns.`);

  return table.body.map((row) => {
    const cells: SheetRow['cells'] = {};
    columns.forEach((column, index) => {
      if (column && row.cells[index]) cells[column] = row.cells[index];
    });
    return { line: row.line, cells, fault: faultOf(row, table.header, cells) };
  });
}
