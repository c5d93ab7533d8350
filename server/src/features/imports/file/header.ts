import { findColumn } from '@fleetbook/domain/imports/columns';

export const MAX_HEADER_ROW_NUMBER = 50;
const MIN_KNOWN_COLUMN_COUNT = 3;

export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Includes empty rows, so that an index gives the row's number. */
  rows: Cell[][];
  hasLegacyEncoding?: boolean;
}

/** Returns the index of the first row that names several known columns, or -1. Titles above it are skipped. */
export function findHeaderIndex(rows: Cell[][]): number {
  return rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .findIndex((row) => row.filter((cell) => findColumn(String(cell))).length >= MIN_KNOWN_COLUMN_COUNT);
}
