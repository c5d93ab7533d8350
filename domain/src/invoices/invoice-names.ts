import type { Invoice } from './invoices.schemas';

export function formatInvoiceNumber(year: number, sequenceNumber: number): string {
  return `${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

export function getInvoiceTitle({ number }: Invoice): string {
  return number === null ? 'Draft invoice' : `Invoice ${number}`;
}

/** Holds no user's text, so it is safe in a header and in a path. */
export function getPdfFilename({ number, delivery }: Invoice): string {
  return `invoice-${number ?? `draft-${delivery.reference}`}.pdf`;
}
