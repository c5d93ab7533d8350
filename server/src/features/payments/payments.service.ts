import type { IncomingHttpHeaders } from 'node:http';

import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import { hasPermission, requirePermission } from '@fleetbook/domain/companies/permissions';
import { type Payment, paymentSchema } from '@fleetbook/domain/payments/payments.schemas';

import type { RequestContext, ServerContext } from '../../context';
import { getInvoice } from '../invoices/invoices.service';
import { requireGateway } from './gateway-access';
import { findPayment, type PaymentRow, readPaymentPage } from './payments.queries';
import { cancelPendingPayment, reconcilePayment } from './reconcile-payment';

export async function listPayments(
  context: RequestContext,
  invoiceId: string,
  query: PageQuery,
): Promise<Page<Payment>> {
  await getInvoice(context, invoiceId);
  const isPayer = hasPermission(context.member, 'invoices.pay');

  const { items, nextCursor } = await readPaymentPage(context.database, invoiceId, query);
  return {
    items: items.map((row) => paymentSchema.parse(isPayer ? row : { ...row, confirmationUrl: null })),
    nextCursor,
  };
}

export async function refreshPayment(
  context: RequestContext,
  invoiceId: string,
  paymentId: string,
): Promise<Payment> {
  return paymentSchema.parse(
    await reconcilePayment(context, await readOwnPayment(context, invoiceId, paymentId)),
  );
}

export async function cancelPayment(
  context: RequestContext,
  invoiceId: string,
  paymentId: string,
): Promise<Payment> {
  return paymentSchema.parse(
    await cancelPendingPayment(context, await readOwnPayment(context, invoiceId, paymentId)),
  );
}

/** Events repeat and arrive out of order, so an event only triggers a query to the gateway. */
export async function handleWebhook(
  context: ServerContext,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const processorId = requireGateway(context).verifyWebhook(rawBody, headers);
  if (processorId === undefined) return;

  const payment = await findPayment(context.database, { processorId });
  if (payment) await reconcilePayment(context, payment);
}

async function readOwnPayment(
  context: RequestContext,
  invoiceId: string,
  paymentId: string,
): Promise<PaymentRow> {
  requirePermission(context.member, 'invoices.pay');
  await getInvoice(context, invoiceId);
  return requireFound(
    await findPayment(context.database, { id: paymentId, invoiceId }),
    'payment',
    paymentId,
  );
}
