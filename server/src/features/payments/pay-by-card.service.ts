import { randomUUID } from 'node:crypto';

import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertSettleable } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { type Card, detectCardBrand } from '@fleetbook/domain/payments/card';
import {
  type CardPaymentInput,
  type Payment,
  paymentSchema,
} from '@fleetbook/domain/payments/payments.schemas';
import { getCheckoutReturnUrl } from '@fleetbook/domain/payments/return-urls';

import type { RequestContext } from '../../context';
import { consumeRateLimit } from '../auth/rate-limit';
import { publishInvoiceChange } from '../invoices/invoice-changes';
import { lockInvoice, readInvoice } from '../invoices/invoices.queries';
import { findCarrierAccount, requireGateway } from './gateway-access';
import { findPayment, insertPayment, type PaymentRow, savePayment } from './payments.queries';
import { reconcilePayment } from './reconcile-payment';
import { recordChargeState, updatePendingPayment } from './record-charge';

/** Keeps an invoice from being used to test stolen cards. */
const MAX_ATTEMPTS_PER_INVOICE_PER_HOUR = 10;

interface CardAttempt {
  id: string;
  invoice: Invoice;
  accountId: string;
  card: Card;
}

/** A decline is not an error: it is a payment with the status `failed`. */
export async function payByCard(
  context: RequestContext,
  invoiceId: string,
  { id = randomUUID(), card }: CardPaymentInput,
): Promise<Payment> {
  const { database, member } = context;
  requirePermission(member, 'invoices.pay');
  const invoice = await readInvoice(database, member, invoiceId);

  const pendingPayment = await findPayment(database, { invoiceId, status: 'pending' });
  if (pendingPayment)
    await keepPendingOnError(context, pendingPayment, reconcilePayment(context, pendingPayment));

  const replayedPayment = await findPayment(database, { id, invoiceId, method: 'card' });
  if (replayedPayment) return paymentSchema.parse(replayedPayment);

  const account = await findCarrierAccount(context, invoice.carrierId);
  if (account?.status !== 'active') {
    throw new ApiError('card-payment-unavailable', `Carrier ${invoice.carrierId} does not accept cards`);
  }

  const attempt = { id, invoice, accountId: account.id, card };
  const { payment, isNew } = await insertPendingPayment(context, attempt);
  return paymentSchema.parse(
    isNew ? await keepPendingOnError(context, payment, chargeCard(context, payment, attempt)) : payment,
  );
}

/** After an error the outcome is unknown, so the payment stays pending until it is reconciled. */
function keepPendingOnError(
  { logger }: RequestContext,
  payment: PaymentRow,
  outcome: Promise<PaymentRow>,
): Promise<PaymentRow> {
  return outcome.catch((error: unknown) => {
    logger.warn({ err: error, paymentId: payment.id }, 'The outcome of a payment is unknown');
    return payment;
  });
}

function insertPendingPayment(
  context: RequestContext,
  { id, invoice: { id: invoiceId }, accountId, card }: CardAttempt,
): Promise<{ payment: PaymentRow; isNew: boolean }> {
  return context.database.transaction().execute(async (transaction) => {
    const invoice = await lockInvoice(transaction, context.member, invoiceId);
    const concurrentPayment = await findPayment(transaction, { id, invoiceId, method: 'card' });
    if (concurrentPayment) return { payment: concurrentPayment, isNew: false };

    assertSettleable(invoice, 'paid');
    await consumeRateLimit(
      { ...context, database: transaction },
      `pay:${invoiceId}`,
      MAX_ATTEMPTS_PER_INVOICE_PER_HOUR,
    );
    const payment = await insertPayment(transaction, {
      id,
      invoiceId,
      method: 'card',
      amount: invoice.total,
      currency: invoice.currency,
      status: 'pending',
      at: context.clock.now().toISOString(),
      gatewayAccountId: accountId,
      cardBrand: detectCardBrand(card.number)?.name,
      cardLastFour: card.number.slice(-4),
    });
    await publishInvoiceChange(transaction, invoice);
    return { payment, isNew: true };
  });
}

async function chargeCard(
  context: RequestContext,
  pendingPayment: PaymentRow,
  { id: paymentId, invoice, accountId, card }: CardAttempt,
): Promise<PaymentRow> {
  const gateway = requireGateway(context);
  const charge = await gateway.createCharge({
    paymentId,
    accountId,
    amount: invoice.total,
    currency: invoice.currency,
    description: `Invoice ${invoice.number}`,
  });
  if (charge.status === 'failed') return recordChargeState(context, pendingPayment, charge);

  // Committed before any money moves, so that the charge can be found after a crash.
  const { processorId } = charge;
  const payment = await updatePendingPayment(context, pendingPayment, (transaction) =>
    savePayment(transaction, paymentId, { processorId }),
  );
  if (payment.status !== 'pending') return payment;

  const state = await gateway.submitCard(
    { paymentId, accountId, processorId },
    card,
    getCheckoutReturnUrl(invoice.id),
  );
  return recordChargeState(context, payment, state);
}
