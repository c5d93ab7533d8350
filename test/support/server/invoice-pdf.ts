import { getInvoicePdfUrl } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { extractText, getDocumentProxy } from 'unpdf';

import { fetchAsUser } from './fetch-as-user';

export const ROUNDING_EXAMPLE = {
  lines: [
    { label: 'Loading', qty: 1.5, unitPrice: '10.01' },
    { label: 'Unloading', qty: 1.5, unitPrice: '10.01' },
  ],
  taxRate: '0.23',
};

export function requestPdf(user, invoice) {
  return fetchAsUser(user, getInvoicePdfUrl(user, invoice.id));
}

export async function readPdf({ carrier, invoice }) {
  const response = await requestPdf(carrier, invoice);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const document = await getDocumentProxy(bytes);
  const pages = (await extractText(document)).text.map((page) => page.replace(/\s+/g, ' '));
  const attachment = (await document.getAttachments())?.['factur-x.xml'];
  return { pages, text: pages.join(' '), xml: attachment && Buffer.from(attachment.content).toString() };
}
