import type { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { callInChildProcess } from './call-in-child-process';
import { createFileError, createRowLimitError } from './file-errors';
import { findHeaderIndex, MAX_HEADER_ROW_NUMBER, type Sheet } from './header';

const DELIMITERS = [',', ';', '\t', '|'];

/** Leaves room for the empty rows that a spreadsheet saves below its data. */
const MAX_LINE_COUNT = 100_000;

export async function readCsv(bytes: Buffer, chosenEncoding?: string): Promise<Sheet[]> {
  const encoding =
    chosenEncoding ??
    (await callInChildProcess<ReturnType<typeof detect>>('chardet', 'detect', bytes)) ??
    'UTF-8';
  const text = iconv.decode(bytes, encoding).replace(/\r+\n?/g, '\n');

  // Papa's own guess compares the first rows, so it fails on a title row. Only the right delimiter yields a header.
  const delimiter = DELIMITERS.find(
    (candidate) => findHeaderIndex(parseRows(text, candidate, MAX_HEADER_ROW_NUMBER).data) >= 0,
  );
  if (delimiter === undefined) return [];

  const { data, errors, meta } = parseRows(text, delimiter, MAX_LINE_COUNT);
  if (meta.truncated) throw createRowLimitError();
  if (errors[0]?.row !== undefined) {
    throw createFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") that is not closed. Remove it, or save the file again from your spreadsheet.`,
    );
  }
  return [{ name: '', rows: data, hasLegacyEncoding: !/^(UTF|ASCII)/.test(encoding) }];
}

function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount });
}
