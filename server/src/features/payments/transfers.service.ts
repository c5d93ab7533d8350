import { randomUUID } from 'node:crypto';

import { tz } from '@date-fns/tz';
import { ApiError, createFieldError, requireFound } from '@fleetbook/domain/common/errors';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertSettleable, getUnpaidState } from '@fleetbook/domain/invoices/invoice-states';
import { type Payment, paymentSchema, type TransferInput } from '@fleetbook/domain/payments/payments.schemas';
import { parseISO } from 'date-fns/parseISO';

import type { RequestContext } from '../../context';
import { applyInvoiceChange } from '../invoices/invoice-changes';
import { lockInvoice } from '../invoices/invoices.queries';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { findPayment, insertPayment, savePayment } from './payments.queries';

export function recordTransfer(
  { database, clock, member }: RequestContext,
  invoiceId: string,
  { id = randomUUID(), receivedDate }: TransferInput,
): Promise<Payment> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const invoice = await lockInvoice(transaction, member, invoiceId);
    const replayedTransfer = await findPayment(transaction, { id, invoiceId, method: 'transfer' });
    if (replayedTransfer) return paymentSchema.parse(replayedTransfer);

    assertSettleable(invoice, 'paid');
    const { timeZone } = invoice.carrier;
    if (receivedDate > getLocalDate(clock.now(), timeZone)) {
      throw createFieldError('receivedDate', 'Choose today or an earlier day');
    }

    const transfer = await insertPayment(transaction, {
      id,
      invoiceId,
      method: 'transfer',
      amount: invoice.total,
      currency: invoice.currency,
      status: 'succeeded',
      at: clock.now().toISOString(),
      receivedDate,
    });
    const paidAt = parseISO(receivedDate, { in: tz(timeZone) }).toISOString();
    await applyInvoiceChange(transaction, invoiceId, { state: 'paid', paidAt, paymentRef: id });
    await enqueueNotification(transaction, { type: 'invoicePaid', invoiceId, actorUid: member.uid });
    return paymentSchema.parse(transfer);
  });
}

/** Keeps the transfer, adds and returns an opposite entry, and makes the invoice unpaid again. */
export function reverseTransfer(
  { database, clock, member }: RequestContext,
  invoiceId: string,
  paymentId: string,
): Promise<Payment> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const invoice = await lockInvoice(transaction, member, invoiceId);
    const transfer = requireFound(
      await findPayment(transaction, { id: paymentId, invoiceId }),
      'payment',
      paymentId,
    );
    if (transfer.method !== 'transfer') {
      throw new ApiError(
        'invalid-transition',
        `Cannot reverse payment ${paymentId} with method "${transfer.method}"`,
      );
    }
    const replayedReversal = await findPayment(transaction, { reversedPaymentId: paymentId });
    if (replayedReversal) return paymentSchema.parse(replayedReversal);

    await savePayment(transaction, paymentId, { isReversed: true });
    const reversal = await insertPayment(transaction, {
      id: randomUUID(),
      invoiceId,
      method: 'reversal',
      amount: `-${transfer.amount}`,
      currency: transfer.currency,
      status: 'succeeded',
      at: clock.now().toISOString(),
      reversedPaymentId: paymentId,
    });
    const state = getUnpaidState(invoice, clock.now());
    await applyInvoiceChange(transaction, invoiceId, { state, paidAt: null, paymentRef: null });
    await enqueueNotification(transaction, { type: 'paymentReversed', invoiceId, actorUid: member.uid });
    return paymentSchema.parse(reversal);
  });
}
