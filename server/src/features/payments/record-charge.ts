import Big from 'big.js';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { ChargeState } from '../../ports/payment-gateway';
import { applyInvoiceChange, publishInvoiceChange } from '../invoices/invoice-changes';
import { lockInvoiceById } from '../invoices/invoices.queries';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { type PaymentRow, readPayment, savePayment } from './payments.queries';

/** Runs `update` under the invoice's lock, unless a concurrent request has settled the payment. */
export function updatePendingPayment(
  { database }: ServerContext,
  { id, invoiceId }: PaymentRow,
  update: (transaction: Transaction, payment: PaymentRow) => Promise<PaymentRow>,
): Promise<PaymentRow> {
  return database.transaction().execute(async (transaction) => {
    const invoice = await lockInvoiceById(transaction, invoiceId);
    const payment = await readPayment(transaction, id);
    if (payment.status !== 'pending') return payment;

    await publishInvoiceChange(transaction, invoice);
    return update(transaction, payment);
  });
}

/** Stores what the gateway reported. Repeating it changes nothing, so a repeated webhook is harmless. */
export async function recordChargeState(
  context: ServerContext,
  payment: PaymentRow,
  state: ChargeState,
): Promise<PaymentRow> {
  const confirmationUrl = state.status === 'needsConfirmation' ? state.confirmationUrl : null;
  const isSettled = state.status === 'succeeded' || state.status === 'failed';
  if (!isSettled && confirmationUrl === payment.confirmationUrl) return payment;

  return updatePendingPayment(context, payment, async (transaction, { id, invoiceId, processorId }) => {
    if (state.status === 'failed') return savePayment(transaction, id, { ...state, confirmationUrl });
    if (state.status !== 'succeeded') return savePayment(transaction, id, { confirmationUrl });

    if (state.currency !== payment.currency || !new Big(state.amount).eq(payment.amount)) {
      throw new Error(
        `Payment ${id} is for ${payment.amount} ${payment.currency}, but ${state.amount} ${state.currency} was charged`,
      );
    }
    const paidAt = context.clock.now().toISOString();
    await applyInvoiceChange(transaction, invoiceId, { state: 'paid', paidAt, paymentRef: processorId });
    // The payer is notified too: the message is the receipt, and a pending payment settles after they have left.
    await enqueueNotification(transaction, { type: 'invoicePaid', invoiceId, actorUid: null });
    return savePayment(transaction, id, { status: 'succeeded', confirmationUrl });
  });
}
