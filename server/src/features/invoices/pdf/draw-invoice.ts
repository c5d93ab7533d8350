import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';

import { createDocument } from '../../../pdf/create-document';
import { COLORS } from '../../../pdf/layout';
import { writeRoute } from '../../../pdf/route';
import { writeBankDetails } from './bank-details';
import { writeHeader } from './header';
import { writeLineTable } from './line-table';
import { writeProof } from './proof';

export function drawInvoice(invoice: Invoice, photos: Buffer[]): Promise<Buffer> {
  const title = getInvoiceTitle(invoice);
  const isVoid = invoice.state === 'void';
  const frame = {
    title,
    author: invoice.carrier.name,
    footer: `${title}${isVoid ? ' · VOID' : ''} · ${invoice.delivery.reference}`,
    barColor: isVoid || invoice.state === 'draft' ? COLORS.secondary : COLORS.brand,
  };

  return createDocument(frame, (document) => {
    writeHeader(document, invoice);
    writeRoute(document, invoice);
    writeLineTable(document, invoice);
    writeBankDetails(document, invoice);
    writeProof(document, invoice, photos);
  });
}
