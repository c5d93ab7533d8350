import { Readable } from 'node:stream';

import type { CsvSeparator } from '@fleetbook/domain/exports/exports.schemas';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

/** A number or an amount. Unlike text, it takes the file's decimal separator and is never escaped. */
interface Decimal {
  decimal: string | number;
}

type CsvValue = string | Decimal | null | undefined;
export type CsvRecord = CsvValue[];
export type CsvColumn<Item> = [header: string, getValue: (item: Item) => CsvValue];

type Batches = Iterable<CsvRecord[]> | AsyncIterable<CsvRecord[]>;

/** Streams the batches as the client reads them. `fileName` must hold no user's text. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  separator: CsvSeparator,
  batches: Batches,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .headers({ 'content-disposition': `attachment; filename="${fileName}"`, 'cache-control': 'no-store' })
    .send(Readable.from(formatBatches(batches, separator), { objectMode: false }));
}

async function* formatBatches(batches: Batches, separator: CsvSeparator): AsyncGenerator<string> {
  // Without a byte-order mark, Excel reads the file in the system's legacy encoding.
  yield '\ufeff';
  for await (const records of batches) {
    yield stringify(records, {
      delimiter: separator === 'comma' ? ',' : ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      // A spreadsheet set to another separator must not split a value and start a cell with a formula.
      quoted_match: /[,;\t\r\n]/,
      cast: {
        object: (value) => ({
          value: String(value.decimal).replace('.', separator === 'comma' ? '.' : ','),
          escape_formulas: false,
          quoted_match: [],
        }),
      },
    });
  }
}
