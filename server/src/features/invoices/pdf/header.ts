import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatMoney } from '../../../formats/numbers';
import { formatDate } from '../../../formats/times';
import { COLORS, createField, type Paragraph, SECTION_GAP, writeRow } from '../../../pdf/layout';
import { createColumn, writeLetterhead } from '../../../pdf/letterhead';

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

export function writeHeader(document: PDFKit.PDFDocument, invoice: Invoice): void {
  const { reference, orderNumber } = invoice.delivery;
  writeLetterhead(document, {
    title: getInvoiceTitle(invoice),
    reference,
    summary: describeState(invoice),
    parties: [
      ['From', invoice.carrier],
      ['Bill to', invoice.shipper],
    ],
  });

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
