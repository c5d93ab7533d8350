import { buffer } from 'node:stream/consumers';

import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import PDFDocument from 'pdfkit';

import { writeBankDetails } from './bank-details';
import { registerFonts } from './fonts';
import { writeHeader } from './header';
import { COLORS, CONTENT_WIDTH, MARGIN, writeRow } from './layout';
import { writeLineTable } from './line-table';
import { writeProof } from './proof';
import { writeRoute } from './route';

const FOOTER_HEIGHT = 56;

/** Marks every page, so that a loose page of a void invoice cannot pass for a valid one. */
function writePageFrames(document: PDFKit.PDFDocument, invoice: Invoice): void {
  const { count: pageCount } = document.bufferedPageRange();
  const isVoid = invoice.state === 'void';
  const title = `${getInvoiceTitle(invoice)}${isVoid ? ' · VOID' : ''} · ${invoice.delivery.reference}`;

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const { page } = document;
    document
      .rect(0, 0, page.width, 6)
      .fill(isVoid || invoice.state === 'draft' ? COLORS.secondary : COLORS.brand);

    // Text below the bottom margin would start another page.
    page.margins.bottom = 0;
    document.y = page.height - FOOTER_HEIGHT + 18;
    writeRow(document, [
      { offset: 0, width: CONTENT_WIDTH, paragraphs: [{ text: title, style: 'label' }] },
      {
        offset: 0,
        width: CONTENT_WIDTH,
        align: 'right',
        paragraphs: [{ text: `Page ${pageIndex + 1} of ${pageCount}`, style: 'label' }],
      },
    ]);
  }
}

export function drawInvoice(invoice: Invoice, photos: Buffer[]): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT },
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en-GB',
    info: { Title: getInvoiceTitle(invoice), Author: invoice.carrier.name, Creator: 'Fleetbook' },
  });
  registerFonts(document);

  writeHeader(document, invoice);
  writeRoute(document, invoice);
  writeLineTable(document, invoice);
  writeBankDetails(document, invoice);
  writeProof(document, invoice, photos);
  writePageFrames(document, invoice);

  document.end();
  return buffer(document);
}
