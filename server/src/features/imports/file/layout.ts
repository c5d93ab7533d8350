import { setImmediate } from 'node:timers/promises';

import { stopKindSchema } from '@fleetbook/domain/deliveries/stops.schemas';
import { readDate, splitDateTime } from '@fleetbook/domain/imports/cell-dates';
import { readWeight } from '@fleetbook/domain/imports/cell-numbers';
import type { Column } from '@fleetbook/domain/imports/columns';

import type { Table, TableRow } from './read-table';

const DATE_COLUMNS = stopKindSchema.options.flatMap(
  (kind) => [`${kind}.date`, `${kind}.from`, `${kind}.until`] as const,
);

/** The properties of a file that apply to all of its rows. */
export interface Layout extends Omit<Table, 'rows'> {
  /** Inferred from the file: 25/04/2027 in one row disambiguates 03/04/2027 in another. */
  conventions: { dateOrder?: string; decimalSeparator?: string };
}

export async function detectLayout({ rows, ...table }: Table): Promise<Layout> {
  return {
    ...table,
    conventions: {
      dateOrder: await detectConvention(listTexts(rows, DATE_COLUMNS), (text) =>
        readDate(splitDateTime(text).dateText),
      ),
      decimalSeparator: await detectConvention(listTexts(rows, ['weightKg']), readWeight),
    },
  };
}

function listTexts(rows: TableRow[], columns: Column[]): Set<string> {
  const cells = rows.flatMap((row) => columns.map((column) => row.cells[column]));
  return new Set(cells.filter((cell) => typeof cell === 'string'));
}

/** Returns the convention that some texts need, unless other texts need another one. */
async function detectConvention(
  texts: Set<string>,
  read: (text: string) => object,
): Promise<string | undefined> {
  const conventions = new Set<string | undefined>();
  for (const text of texts) {
    const validConventions = Object.keys(read(text));
    if (validConventions.length === 1) conventions.add(validConventions[0]);
    await setImmediate();
  }
  return conventions.size === 1 ? [...conventions][0] : undefined;
}
