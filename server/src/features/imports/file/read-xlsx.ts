import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { unzipSync } from 'fflate';
import type { Row, Sheet as WorkbookSheet } from 'read-excel-file/universal';

import { callInChildProcess } from './call-in-child-process';
import { createFileError } from './file-errors';
import type { Cell, Sheet } from './header';

const MAX_UNPACKED_MB = 30;

/** A cell that holds only a time is dated at the workbook's epoch, 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  if (measureUnpackedBytes(bytes) > MAX_UNPACKED_MB * 1_000_000) {
    throw createFileError(
      `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Copy the deliveries to a new workbook, or save them as CSV.`,
    );
  }
  // The universal build inflates no entry beyond its declared size; the Node build has no such bound.
  const sheets = await callInChildProcess<WorkbookSheet[]>('read-excel-file/universal', 'default', bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }));
}

/** Reads the archive's directory and inflates nothing. */
function measureUnpackedBytes(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function convertRows(rows: Row[]): Cell[][] {
  // A date is stored as its midnight, so midnight counts as a time only in a column that has other times.
  const hasTimesByIndex = (rows[0] ?? []).map((_cell, index) =>
    rows.some(({ [index]: cell }) => cell instanceof Date && cell.getUTCHours() + cell.getUTCMinutes() > 0),
  );
  return rows.map((row) =>
    row.map((cell, index) => {
      if (cell instanceof Date) return formatDateCell(cell, hasTimesByIndex[index] ?? false);
      return typeof cell === 'number' ? cell : String(cell ?? '');
    }),
  );
}

/** The library returns a cell's wall-clock time as UTC, up to a millisecond early. */
function formatDateCell(cell: Date, hasTime: boolean): string {
  const text = roundToNearestMinutes(cell).toISOString();
  const [date, time] = [text.slice(0, 10), text.slice(11, 16)];
  if (cell.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return hasTime ? `${date} ${time}` : date;
}
