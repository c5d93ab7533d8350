import { ApiError } from '@fleetbook/domain/common/errors';
import { MAX_NOTE_LENGTH } from '@fleetbook/domain/common/limits';
import {
  type Column,
  findColumn,
  getColumnLetter,
  getHeader,
  listMissingColumns,
  type RowCells,
} from '@fleetbook/domain/imports/columns';
import { MAX_IMPORT_ROW_COUNT } from '@fleetbook/domain/imports/imports.schemas';
import type { Logger } from 'pino';

import { createFileError, createRowLimitError } from './file-errors';
import { type Cell, findHeaderIndex, type Sheet } from './header';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';
const TOTAL_LABEL = /^(grand total|subtotal|totals?|sum):?$/i;
const MAX_LISTED_NAME_COUNT = 30;

export interface TableColumn {
  column: Column;
  index: number;
  header: string;
}

export interface TableRow {
  rowNumber: number;
  /** `surplus` is the first value to the right of the header's last cell. */
  cells: RowCells & { surplus?: Cell };
}

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
  ignoredColumns: string[];
  ignoredSheets: string[];
  hasLegacyEncoding: boolean;
}

/** Reads the first sheet that has a header. The content decides the format, whatever the file's name. */
export async function readTable(bytes: Buffer, logger: Logger, encoding?: string): Promise<Table> {
  const sheets = await readSheets(bytes, logger, encoding);
  const [sheet, ...otherSheets] = sheets.filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (sheet === undefined) {
    throw createFileError(
      'No row names the columns, such as Pickup town, Drop-off town and Cargo. Use a CSV or XLSX file with the headers of the template.',
    );
  }

  const headerIndex = findHeaderIndex(sheet.rows);
  const headers = (sheet.rows[headerIndex] ?? []).map((cell) => String(cleanCell(cell)));
  const columns = listColumns(headers);
  const dataRows = sheet.rows.flatMap((row, index) =>
    index > headerIndex && isDataRow(row, columns) ? { row, rowNumber: index + 1 } : [],
  );
  if (dataRows.length === 0) throw createFileError('There are no deliveries below the headers.');
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  return {
    columns,
    rows: dataRows.map(({ row, rowNumber }) => ({
      rowNumber,
      cells: readCells(row, columns, headers.length),
    })),
    hasLegacyEncoding: sheet.hasLegacyEncoding ?? false,
    ignoredColumns: headers.filter((header) => header && !findColumn(header)).slice(0, MAX_LISTED_NAME_COUNT),
    ignoredSheets: otherSheets.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => String(cleanCell(name))),
  };
}

async function readSheets(bytes: Buffer, logger: Logger, encoding?: string): Promise<Sheet[]> {
  try {
    return await (bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE
      ? readXlsx(bytes)
      : readCsv(bytes, encoding));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.warn({ err: error }, 'Cannot read an uploaded spreadsheet');
    throw createFileError(
      'It is damaged, in another format, or has cells far outside the table. Copy the deliveries to a new file and save it as CSV or XLSX.',
    );
  }
}

function listColumns(headers: string[]): TableColumn[] {
  const columns: TableColumn[] = [];
  for (const [index, header] of headers.entries()) {
    const column = findColumn(header);
    if (column === undefined) continue;
    const earlier = columns.find((other) => other.column === column);
    if (earlier) {
      throw createFileError(
        `Columns ${getColumnLetter(earlier.index)} and ${getColumnLetter(index)} both mean ${getHeader(column)}. Rename or remove one.`,
      );
    }
    columns.push({ column, index, header });
  }

  const missingHeaders = listMissingColumns(columns.map(({ column }) => column)).map(getHeader);
  if (missingHeaders.length > 0) {
    throw createFileError(
      `${missingHeaders.length === 1 ? 'A column is' : 'Columns are'} missing: ${missingHeaders.join(', ')}. Check the headers against the template.`,
    );
  }
  return columns;
}

/** False for an empty row, a repeated header, a row of units and a total. */
function isDataRow(row: Cell[], columns: TableColumn[]): boolean {
  const filledColumns = columns.filter(
    ({ index, header }) => !['', '-', 'kg', '°C', header].includes(String(row[index] ?? '').trim()),
  );
  if (filledColumns.length === 0) return false;

  const isTotal = row.some((cell) => TOTAL_LABEL.test(String(cell).trim()));
  // A delivery can also hold the word, as a name, but it has both towns.
  return !isTotal || filledColumns.filter(({ column }) => column.endsWith('.town')).length === 2;
}

function readCells(row: Cell[], columns: TableColumn[], headerWidth: number): TableRow['cells'] {
  const surplus = row.slice(headerWidth).find((cell) => cleanCell(cell) !== '');
  const entries = [
    ...columns.map(({ column, index }) => [column, cleanCell(row[index])]),
    ['surplus', cleanCell(surplus)],
  ];
  return Object.fromEntries(entries.filter(([, cell]) => cell !== ''));
}

function cleanCell(cell: Cell = ''): Cell {
  if (typeof cell === 'number') return cell;
  return (
    cell
      .trim()
      // One character over the longest field's limit, which the schema then reports.
      .slice(0, MAX_NOTE_LENGTH + 1)
      .normalize()
      // Spreadsheets and the export protect text with a leading apostrophe or as ="text".
      .replace(/^'(?=[=+@\d-])|^="(.*)"$/, '$1')
      // PostgreSQL cannot store NUL or an unpaired surrogate.
      .replace(/[\0\ud800-\udfff]/gu, '\ufffd')
  );
}
