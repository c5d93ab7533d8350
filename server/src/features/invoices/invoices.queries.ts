import { type Page, timestampSchema } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import {
  type Invoice,
  type InvoiceListQuery,
  invoiceSchema,
} from '@fleetbook/domain/invoices/invoices.schemas';
import {
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB, Invoices } from '../../database/tables.generated';

const ORDERING = {
  column: 'invoices.listedAt',
  idColumn: 'invoices.id',
  direction: 'desc',
  valueSchema: timestampSchema,
} as const;

export function isInvoiceVisibleTo(member: Member): Expression<SqlBool> {
  return member.companyType === 'shipper'
    ? sql`invoices.shipper_id = ${member.companyId} and invoices.state <> 'draft'`
    : sql`invoices.carrier_id = ${member.companyId}`;
}

/** The rows hold whole records as JSON. `invoiceSchema` keeps only the fields of the API resource. */
function selectInvoices(database: Database): SelectQueryBuilder<DB, 'invoices' | 'bookings', object> {
  return database
    .selectFrom('invoices')
    .innerJoin('bookings', 'bookings.id', 'invoices.bookingId')
    .selectAll('invoices')
    .select(({ exists, selectFrom }) => [
      'bookings.price as bookedPrice',
      sql`coalesce(frozen_carrier, (select to_jsonb(companies) from companies where id = invoices.carrier_id))`.as(
        'carrier',
      ),
      sql`coalesce(frozen_shipper, (select to_jsonb(companies) from companies where id = invoices.shipper_id))`.as(
        'shipper',
      ),
      sql`(select to_jsonb(deliveries) from deliveries where id = bookings.delivery_id)`.as('delivery'),
      exists(
        selectFrom('payments')
          .select('payments.id')
          .whereRef('payments.invoiceId', '=', 'invoices.id')
          .where('payments.status', '=', 'pending'),
      ).as('hasPendingPayment'),
    ]);
}

export async function readInvoicePage(
  database: Database,
  member: Member,
  { state, bookingId, cursor, limit }: InvoiceListQuery,
  condition: Expression<SqlBool> = sql`true`,
): Promise<Page<Invoice>> {
  const rows = await selectInvoices(database)
    .where(isInvoiceVisibleTo(member))
    .where((builder) => builder.and({ 'invoices.state': state, 'invoices.bookingId': bookingId }))
    .where(condition)
    .where(isAfterCursor(cursor, ORDERING))
    .orderBy('invoices.listedAt', 'desc')
    .orderBy('invoices.id', 'desc')
    .limit(limit + 1)
    .execute();
  const invoices = rows.map((row) => invoiceSchema.parse(row));
  return createPage(invoices, limit, (invoice) => ({ value: invoice.listedAt, id: invoice.id }));
}

export async function readInvoice(database: Database, member: Member, invoiceId: string): Promise<Invoice> {
  const row = await selectInvoices(database)
    .where('invoices.id', '=', invoiceId)
    .where(isInvoiceVisibleTo(member))
    .executeTakeFirst();
  return invoiceSchema.parse(requireFound(row, 'invoice', invoiceId));
}

/** Reads without an access check, for a sweep, task or webhook. */
export async function readInvoiceById(database: Database, invoiceId: string): Promise<Invoice> {
  const row = await selectInvoices(database).where('invoices.id', '=', invoiceId).executeTakeFirst();
  return invoiceSchema.parse(requireFound(row, 'invoice', invoiceId));
}

// Both lock functions read in a second statement, whose snapshot has the previous lock holder's payment.

export async function lockInvoice(
  transaction: Transaction,
  member: Member,
  invoiceId: string,
): Promise<Invoice> {
  const row = await transaction
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', invoiceId)
    .where(isInvoiceVisibleTo(member))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return readInvoiceById(transaction, requireFound(row, 'invoice', invoiceId).id);
}

/** Locks without an access check, for a sweep, task or webhook. */
export async function lockInvoiceById(transaction: Transaction, invoiceId: string): Promise<Invoice> {
  await transaction
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .execute();
  return readInvoiceById(transaction, invoiceId);
}

export async function findNonVoidInvoiceId(
  database: Database,
  bookingId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('invoices')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('state', '!=', 'void')
    .executeTakeFirst();
  return row?.id;
}

export async function readIssuedInvoiceIdsDueBy(database: Database, date: string): Promise<string[]> {
  const rows = await database
    .selectFrom('invoices')
    .select('id')
    .where('state', '=', sql.lit('issued'))
    .where('dueDate', '<=', date)
    .execute();
  return rows.map((row) => row.id);
}

/** Skips reverse-charge invoices, whose rate is always 0. */
export async function findLastTaxRate(database: Database, carrierId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('invoices')
    .select('taxRate')
    .where('carrierId', '=', carrierId)
    .where(sql<SqlBool>`number is not null and not is_reverse_charge`)
    .orderBy('listedAt', 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.taxRate;
}

/** Returns undefined when the id is taken. */
export function insertInvoice(
  transaction: Transaction,
  invoice: Insertable<Invoices>,
): Promise<{ id: string } | undefined> {
  return transaction
    .insertInto('invoices')
    .values(invoice)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function saveInvoice(
  transaction: Transaction,
  invoiceId: string,
  update: Updateable<Invoices>,
): Promise<Invoice> {
  await transaction.updateTable('invoices').set(update).where('id', '=', invoiceId).execute();
  return readInvoiceById(transaction, invoiceId);
}

export async function deleteInvoiceRow(transaction: Transaction, invoiceId: string): Promise<void> {
  await transaction.deleteFrom('invoices').where('id', '=', invoiceId).execute();
}
