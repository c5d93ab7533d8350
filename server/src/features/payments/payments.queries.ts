import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { z } from 'zod';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { Payments } from '../../database/tables.generated';

// No query here checks access: the caller reads or locks the payment's invoice as the member.
// A payment is written only under its invoice's lock.

export type PaymentRow = Selectable<Payments>;

const ORDERING = {
  column: 'payments.sequenceNumber',
  idColumn: 'payments.id',
  direction: 'desc',
  valueSchema: z.string().regex(/^\d{1,18}$/),
} as const;

export async function readPaymentPage(
  database: Database,
  invoiceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PaymentRow>> {
  const rows = await database
    .selectFrom('payments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where(isAfterCursor(cursor, ORDERING))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => ({ value: row.sequenceNumber, id: row.id }));
}

export function findPayment(
  database: Database,
  filter: Partial<
    Pick<PaymentRow, 'id' | 'invoiceId' | 'method' | 'status' | 'processorId' | 'reversedPaymentId'>
  >,
): Promise<PaymentRow | undefined> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
}

export async function readPayment(database: Database, paymentId: string): Promise<PaymentRow> {
  return requireFound(await findPayment(database, { id: paymentId }), 'payment', paymentId);
}

export function readPendingPayments(database: Database): Promise<PaymentRow[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('status', '=', sql.lit('pending'))
    .orderBy('at')
    .execute();
}

/** Throws `not-found` when another payment has the id. */
export async function insertPayment(
  transaction: Transaction,
  payment: Insertable<Payments>,
): Promise<PaymentRow> {
  const row = await transaction
    .insertInto('payments')
    .values(payment)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return requireFound(row, 'payment', payment.id);
}

export function savePayment(
  transaction: Transaction,
  paymentId: string,
  update: Updateable<Payments>,
): Promise<PaymentRow> {
  return transaction
    .updateTable('payments')
    .set(update)
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function findGatewayAccountId(
  database: Database,
  companyId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('gatewayAccounts')
    .select('accountId')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return row?.accountId;
}

/** Returns the company's account id, which is a concurrent request's if that one was stored first. */
export async function insertGatewayAccount(
  database: Database,
  companyId: string,
  accountId: string,
): Promise<string> {
  const row = await database
    .insertInto('gatewayAccounts')
    .values({ companyId, accountId })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ companyId }))
    .returning('accountId')
    .executeTakeFirstOrThrow();
  return row.accountId;
}
