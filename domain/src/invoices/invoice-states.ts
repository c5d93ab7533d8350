import { ApiError } from '../common/errors';
import { getLocalDate } from '../common/time-zones';
import type { Invoice, InvoiceState } from './invoices.schemas';

export function isUnpaid(state: InvoiceState): boolean {
  return state === 'issued' || state === 'overdue';
}

/** An invoice is overdue from the day after its due date, in the carrier's time zone. */
export function getUnpaidState({ dueDate, carrier }: Invoice, now: Date): 'issued' | 'overdue' {
  return getLocalDate(now, carrier.timeZone) > dueDate ? 'overdue' : 'issued';
}

export function assertDraft({ id, state }: Invoice): void {
  if (state !== 'draft') {
    throw new ApiError('invoice-not-editable', `Invoice ${id} is "${state}"; only a draft can change`);
  }
}

/** Paying and voiding both need an unpaid invoice without a pending payment. */
export function assertSettleable(invoice: Invoice, nextState: 'paid' | 'void'): void {
  if (!isUnpaid(invoice.state)) {
    throw new ApiError(
      'invalid-transition',
      `Cannot change invoice ${invoice.id} state from "${invoice.state}" to "${nextState}"`,
    );
  }
  if (invoice.hasPendingPayment) {
    throw new ApiError('payment-pending', `Invoice ${invoice.id} has a pending payment`);
  }
}
