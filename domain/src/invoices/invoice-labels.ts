import type { Invoice } from './invoices.schemas';

export const UNIT_SYMBOLS = { hour: 'h', km: 'km' } as const;

// prettier-ignore
const TAX_NAME_BY_COUNTRY: Record<string, string> = {
  AU: 'GST', IN: 'GST', NZ: 'GST', SG: 'GST', BR: 'Tax', CA: 'Tax', JP: 'Tax', US: 'Tax',
};

export function getTaxName({ carrier }: Invoice): string {
  return TAX_NAME_BY_COUNTRY[carrier.address.country] ?? 'VAT';
}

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
