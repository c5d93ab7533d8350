import {
  calculatePaymentRecord,
  PAYMENT_SAMPLE_SIZE,
  type PaymentRecord,
  type RequestInsights,
} from '@fleetbook/domain/bookings/request-insights';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { hasPermission } from '@fleetbook/domain/companies/permissions';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

const SAMPLED_STATES = ['paid', 'overdue'] as const;

interface SampledInvoice {
  shipperId: string;
  issueDate: string;
  dueDate: string;
  paidAt: string | null;
  timeZone: string;
}

/** Returns insights by delivery id, for the open requests among `deliveries`. Only a carrier's office gets any. */
export async function readRequestInsights(
  database: Database,
  member: Member,
  deliveries: DeliveryRow[],
): Promise<Map<string, RequestInsights>> {
  const bookingIds = deliveries.flatMap(({ status, bookingId }) =>
    status === 'requested' && bookingId !== null ? bookingId : [],
  );
  if (bookingIds.length === 0 || !hasPermission(member, 'bookings.respond')) return new Map();

  const requests = await database
    .selectFrom('bookings')
    .select(['deliveryId', 'shipperId', 'emptyKmSaved'])
    .where('id', 'in', bookingIds)
    .execute();
  const records = await readPaymentRecords(database, [
    ...new Set(requests.map(({ shipperId }) => shipperId)),
  ]);
  return new Map(
    requests.map(({ deliveryId, shipperId, emptyKmSaved }) => [
      deliveryId,
      { emptyKmSaved, paymentRecord: records.get(shipperId) ?? calculatePaymentRecord([], 0) },
    ]),
  );
}

/** Reads a fixed number of each shipper's latest invoices, so the cost does not grow with its history. */
async function readPaymentRecords(
  database: Database,
  shipperIds: string[],
): Promise<Map<string, PaymentRecord>> {
  // One subquery per shipper and state. In a join, the planner assumes an average shipper and sorts all its invoices.
  const subqueries = shipperIds.flatMap((shipperId) =>
    SAMPLED_STATES.map((state) =>
      database
        .selectFrom('invoices')
        .select(['shipperId', 'issueDate', 'dueDate', 'paidAt'])
        .select(sql<string>`frozen_carrier ->> 'timeZone'`.as('timeZone'))
        .where((builder) => builder.and({ shipperId, state }))
        .orderBy('listedAt', 'desc')
        .limit(PAYMENT_SAMPLE_SIZE),
    ),
  );
  const { rows: invoices } = await sql<SampledInvoice>`${sql.join(subqueries, sql` union all `)}`.execute(
    database,
  );

  return new Map(
    shipperIds.map((shipperId) => {
      const sample = invoices.filter((invoice) => invoice.shipperId === shipperId);
      const paidInvoices = sample.flatMap(({ issueDate, dueDate, paidAt, timeZone }) =>
        paidAt === null ? [] : { issueDate, dueDate, paidDate: getLocalDate(paidAt, timeZone) },
      );
      return [shipperId, calculatePaymentRecord(paidInvoices, sample.length - paidInvoices.length)];
    }),
  );
}
