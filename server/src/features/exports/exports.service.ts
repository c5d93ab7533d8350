import type { Page } from '@fleetbook/domain/common/common.schemas';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { ExportQuery } from '@fleetbook/domain/exports/exports.schemas';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { RequestContext } from '../../context';
import { addDetails } from '../deliveries/delivery-details';
import { readDeliveryRowPage } from '../deliveries/delivery-list.queries';
import { readInvoicePage } from '../invoices/invoices.queries';
import type { CsvColumn, CsvRecord } from './csv';
import { DELIVERY_COLUMNS } from './delivery-columns';
import { INVOICE_COLUMNS } from './invoice-columns';

const PAGE_SIZE = 100;

/** Selects by the pickup's local date, latest first. */
export function exportDeliveries(
  { database, member }: RequestContext,
  range: ExportQuery,
): AsyncIterable<CsvRecord[]> {
  requirePermission(member, 'prices.read');

  return generateRecords(DELIVERY_COLUMNS, async (cursor) => {
    const query = { cursor, limit: PAGE_SIZE };
    const { items, nextCursor } = await readDeliveryRowPage(
      database,
      member,
      query,
      isNearRange('pickupStart', range),
    );
    const rows = items.filter(({ pickup }) => {
      const date = getLocalDate(pickup.windowStart, pickup.timeZone);
      return date >= range.from && date <= range.to;
    });
    return { items: await addDetails(database, member, rows), nextCursor };
  });
}

/** Selects by issue date, latest first. A draft has none. */
export function exportInvoices(
  { database, member }: RequestContext,
  range: ExportQuery,
): AsyncIterable<CsvRecord[]> {
  requirePermission(member, 'prices.read');

  const condition = sql<SqlBool>`${isNearRange('listedAt', range)} and issue_date between ${range.from} and ${range.to}`;
  return generateRecords(INVOICE_COLUMNS, (cursor) =>
    readInvoicePage(database, member, { cursor, limit: PAGE_SIZE }, condition),
  );
}

/** Bounds the index scan: the range, widened to cover its dates in every time zone. */
function isNearRange(timestampColumn: string, { from, to }: ExportQuery): Expression<SqlBool> {
  return sql`${sql.ref(timestampColumn)} between ${`${from}T00:00+14:00`} and ${`${to}T24:00-12:00`}`;
}

/** Holds no database connection between pages, so a slow download blocks nothing. */
async function* generateRecords<Item>(
  columns: CsvColumn<Item>[],
  readPage: (cursor?: string) => Promise<Page<Item>>,
): AsyncGenerator<CsvRecord[]> {
  yield [columns.map(([header]) => header)];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await readPage(cursor);
    yield items.map((item) => columns.map(([, getValue]) => getValue(item)));
    cursor = nextCursor ?? undefined;
  } while (cursor !== undefined);
}
