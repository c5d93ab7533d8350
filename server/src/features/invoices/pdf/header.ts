import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice, InvoiceParty } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatCountry, formatDate, formatMoney } from './formats';
import {
  COLORS,
  type Column,
  CONTENT_WIDTH,
  createField,
  drawDivider,
  type Paragraph,
  SECTION_GAP,
  writeRow,
} from './layout';
import { findVatId } from './vat-id';

const QUARTER_WIDTH = CONTENT_WIDTH / 4;
const COLUMN_GAP = 14;

const STATE_MARKS = {
  draft: { title: 'DRAFT', text: 'Not a tax invoice', color: COLORS.warning },
  void: { title: 'VOID', text: 'Do not pay this invoice', color: COLORS.danger },
};

function describeState({ state, total, currency, dueDate, paidAt, carrier }: Invoice): Paragraph[] {
  if (state === 'draft' || state === 'void') {
    const { title, text, color } = STATE_MARKS[state];
    return [
      { text: title, style: 'title', color },
      { text, style: 'strong', color },
    ];
  }

  const amount: Paragraph = { text: formatMoney(total, currency), style: 'title' };
  if (state !== 'paid' || paidAt === null)
    return [amount, { text: `Due ${formatDate(dueDate)}`, style: 'secondary' }];
  const paidDate = formatDate(getLocalDate(paidAt, carrier.timeZone));
  return [amount, { text: `Paid on ${paidDate}`, style: 'strong', color: COLORS.success }];
}

function describeParty(label: string, party: InvoiceParty): Paragraph[] {
  const { street, postalCode, city, country } = party.address;
  const vatId = findVatId(party);
  return [
    ...createField(label, party.name),
    { text: street, style: 'body' },
    { text: `${postalCode} ${city}, ${formatCountry(country)}`, style: 'body' },
    { text: vatId === undefined ? `Tax ID ${party.taxId}` : `VAT ID ${vatId}`, style: 'body' },
  ];
}

/** Places `paragraphs` on a grid of four columns. */
function createColumn(index: number, span: number, paragraphs: Paragraph[]): Column {
  return { offset: index * QUARTER_WIDTH, width: span * QUARTER_WIDTH - COLUMN_GAP, paragraphs };
}

export function writeHeader(document: PDFKit.PDFDocument, invoice: Invoice): void {
  const { reference, orderNumber } = invoice.delivery;

  writeRow(document, [
    createColumn(0, 2, [
      { text: getInvoiceTitle(invoice), style: 'title' },
      { text: `Road freight, delivery ${reference}`, style: 'secondary' },
    ]),
    {
      offset: 2 * QUARTER_WIDTH,
      width: 2 * QUARTER_WIDTH,
      align: 'right',
      paragraphs: describeState(invoice),
    },
  ]);
  document.y += 14;
  drawDivider(document);
  document.y += 16;

  writeRow(document, [
    createColumn(0, 2, describeParty('From', invoice.carrier)),
    createColumn(2, 2, describeParty('Bill to', invoice.shipper)),
  ]);
  document.y += 14;

  writeRow(document, [
    createColumn(
      0,
      1,
      createField('Issue date', invoice.issueDate ? formatDate(invoice.issueDate) : 'Not issued'),
    ),
    createColumn(1, 1, createField('Date of supply', formatDate(invoice.supplyDate))),
    createColumn(2, 1, createField('Due date', formatDate(invoice.dueDate))),
    createColumn(3, 1, orderNumber ? createField('Order number', orderNumber) : []),
  ]);
  document.y += SECTION_GAP;
}
