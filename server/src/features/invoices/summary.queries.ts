import { type Page, type PageQuery, timestampSchema } from '@fleetbook/domain/common/common.schemas';
import { roundMoney } from '@fleetbook/domain/common/money';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { InvoiceState, InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB } from '../../database/tables.generated';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import { isInvoiceVisibleTo } from './invoices.queries';

const JOB_ORDERING = {
  column: 'bookings.holdEnd',
  idColumn: 'bookings.id',
  direction: 'asc',
  valueSchema: timestampSchema,
} as const;

/** The literal matches the partial index. */
function selectUninvoicedBookings(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'bookings', object> {
  return database
    .selectFrom('bookings')
    .where('bookings.carrierId', '=', member.companyId)
    .where(sql<SqlBool>`is_delivered and not has_invoice`);
}

/** Oldest first. */
export async function readUninvoicedJobPage(
  database: Database,
  member: Member,
  { cursor, limit }: PageQuery,
): Promise<Page<DeliveryRow>> {
  const rows = await selectUninvoicedBookings(database, member)
    .innerJoin('deliveries', 'deliveries.id', 'bookings.deliveryId')
    .selectAll('deliveries')
    .select(['bookings.holdEnd', 'bookings.id as sortId'])
    .where(isAfterCursor(cursor, JOB_ORDERING))
    .orderBy('bookings.holdEnd')
    .orderBy('bookings.id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => ({ value: row.holdEnd, id: row.sortId }));
}

/** Reads open invoices and uninvoiced jobs only, so paid history does not slow it. */
export async function readInvoiceSummary(database: Database, member: Member): Promise<InvoiceSummary> {
  const selectInStates = (states: InvoiceState[]): SelectQueryBuilder<DB, 'invoices', object> =>
    database.selectFrom('invoices').where(isInvoiceVisibleTo(member)).where('state', 'in', states);
  const rowCount = sql<number>`count(*)::int`.as('rowCount');

  const [balances, stateCounts, jobs] = await Promise.all([
    selectInStates(['issued', 'overdue'])
      .select([
        'currency',
        sql<string>`sum(total)`.as('outstanding'),
        sql<string>`coalesce(sum(total) filter (where state = 'overdue'), 0)`.as('overdue'),
      ])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
    selectInStates(['draft', 'issued', 'overdue']).select(['state', rowCount]).groupBy('state').execute(),
    selectUninvoicedBookings(database, member).select(rowCount).executeTakeFirstOrThrow(),
  ]);
  const getCount = (state: InvoiceState): number =>
    stateCounts.find((row) => row.state === state)?.rowCount ?? 0;

  return {
    balances: balances.map((balance) => ({
      ...balance,
      overdue: roundMoney(balance.overdue, balance.currency),
    })),
    draftCount: getCount('draft'),
    issuedCount: getCount('issued'),
    overdueCount: getCount('overdue'),
    uninvoicedJobCount: jobs.rowCount,
  };
}
