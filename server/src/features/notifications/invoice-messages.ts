import type { Database } from '../../database/database';
import { formatMoney } from '../../formats/numbers';
import { formatShortDate } from '../../formats/times';
import { readInvoiceById } from '../invoices/invoices.queries';
import type { MessageText } from './booking-texts';
import type { AddressedMessage, InvoiceNotification } from './notification';

export async function createInvoiceMessages(
  database: Database,
  { type, invoiceId }: InvoiceNotification,
): Promise<AddressedMessage[]> {
  const { number, carrier, shipper, carrierId, shipperId, delivery, ...invoice } = await readInvoiceById(
    database,
    invoiceId,
  );
  const total = formatMoney(invoice.total, invoice.currency);
  const dueDate = formatShortDate(invoice.dueDate);

  const textsByType: Record<InvoiceNotification['type'], { shipper: MessageText; carrier?: MessageText }> = {
    invoiceIssued: { shipper: [`New invoice ${number}`, `${carrier.name} bills ${total}, due ${dueDate}.`] },
    invoicePaid: {
      shipper: [`Invoice ${number} is paid`, `${carrier.name} received ${total}.`],
      carrier: [`Invoice ${number} is paid`, `${shipper.name} paid ${total}.`],
    },
    invoiceVoided: {
      shipper: [`Invoice ${number} was voided`, `${carrier.name} withdrew it. Do not pay it.`],
    },
    invoiceOverdue: {
      shipper: [`Invoice ${number} is overdue`, `${total} was due to ${carrier.name} on ${dueDate}.`],
      carrier: [`Invoice ${number} is overdue`, `${shipper.name} has not paid ${total}, due ${dueDate}.`],
    },
    paymentReversed: {
      shipper: [
        `Invoice ${number} is unpaid again`,
        `${carrier.name} reversed a transfer that it had recorded by mistake.`,
      ],
    },
  };

  const addressMessage = ([title, body]: MessageText, companyId: string): AddressedMessage => ({
    category: 'invoices',
    audience: { officeOf: companyId },
    message: {
      title,
      body,
      facts: [
        ['Total', total],
        ['Due', dueDate],
        ['Delivery', `${delivery.reference}\n${delivery.pickup.city} → ${delivery.dropoff.city}`],
      ],
      path: `/invoices/${invoiceId}`,
      data: { type, invoiceId },
      attachedInvoiceId: type === 'invoiceIssued' ? invoiceId : undefined,
    },
  });
  const texts = textsByType[type];
  return [
    addressMessage(texts.shipper, shipperId),
    ...(texts.carrier ? [addressMessage(texts.carrier, carrierId)] : []),
  ];
}
