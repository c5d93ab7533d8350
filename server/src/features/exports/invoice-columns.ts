import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { convertToPercent } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice, InvoiceState } from '@fleetbook/domain/invoices/invoices.schemas';

import type { CsvColumn } from './csv';

const STATE_NAMES: Record<InvoiceState, string> = {
  draft: 'Draft',
  issued: 'Unpaid',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void',
};

export const INVOICE_COLUMNS: CsvColumn<Invoice>[] = [
  ['Invoice number', ({ number }) => number],
  ['Status', ({ state }) => STATE_NAMES[state]],
  ['Issue date', ({ issueDate }) => issueDate],
  ['Supply date', ({ supplyDate }) => supplyDate],
  ['Due date', ({ dueDate }) => dueDate],
  ['Paid on', ({ paidAt, carrier }) => paidAt && getLocalDate(paidAt, carrier.timeZone)],
  ['Carrier', ({ carrier }) => carrier.name],
  ['Carrier tax ID', ({ carrier }) => carrier.taxId],
  ['Shipper', ({ shipper }) => shipper.name],
  ['Shipper tax ID', ({ shipper }) => shipper.taxId],
  ['Delivery', ({ delivery }) => delivery.reference],
  ['Order number', ({ delivery }) => delivery.orderNumber],
  ['Pickup town', ({ delivery }) => delivery.pickup.city],
  ['Drop-off town', ({ delivery }) => delivery.dropoff.city],
  ['Subtotal', ({ subtotal }) => ({ decimal: subtotal })],
  ['Tax rate (%)', ({ taxRate }) => ({ decimal: convertToPercent(taxRate) })],
  ['Tax', ({ tax }) => ({ decimal: tax })],
  ['Total', ({ total }) => ({ decimal: total })],
  ['Currency', ({ currency }) => currency],
  ['Reverse charge', ({ isReverseCharge }) => (isReverseCharge ? 'Yes' : 'No')],
];
