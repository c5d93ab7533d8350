import { getTaxName, UNIT_SYMBOLS } from '@fleetbook/domain/invoices/invoice-labels';
import { calculateLineAmount, convertToPercent } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice, InvoiceLine } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatMoney, formatNumber } from '../../../formats/numbers';
import {
  COLORS,
  type Column,
  CONTENT_WIDTH,
  drawDivider,
  measureRow,
  type Paragraph,
  reserveHeight,
  SECTION_GAP,
  writeRow,
} from '../../../pdf/layout';

const CELL_PADDING = 6;
const TABLE_HEADER_HEIGHT = 16;
const TOTALS_OFFSET = CONTENT_WIDTH / 2;
const TOTALS_HEIGHT = 80;

const REVERSE_CHARGE_BY_COUNTRY: Record<string, string> = {
  AT: 'Steuerschuldnerschaft des Leistungsempfängers',
  CZ: 'daň odvede zákazník',
  DE: 'Steuerschuldnerschaft des Leistungsempfängers',
  ES: 'inversión del sujeto pasivo',
  FR: 'Autoliquidation',
  IT: 'inversione contabile',
  NL: 'Btw verlegd',
  PL: 'odwrotne obciążenie',
};

function createCells(
  style: Paragraph['style'],
  [label, qty, unitPrice, amount]: [string, string, string, string],
): Column[] {
  return [
    { offset: 0, width: 204, paragraphs: [{ text: label, style }] },
    { offset: 208, width: 70, align: 'right', paragraphs: [{ text: qty, style }] },
    { offset: 278, width: 110, align: 'right', paragraphs: [{ text: unitPrice, style }] },
    { offset: 388, width: CONTENT_WIDTH - 388, align: 'right', paragraphs: [{ text: amount, style }] },
  ];
}

function createLineCells(line: InvoiceLine, { currency }: Invoice): Column[] {
  const qty = formatNumber(line.qty);
  return createCells('body', [
    line.label,
    line.unit ? `${qty} ${UNIT_SYMBOLS[line.unit]}` : qty,
    formatMoney(line.unitPrice, currency),
    formatMoney(calculateLineAmount(line, currency), currency),
  ]);
}

function writeTableHeader(document: PDFKit.PDFDocument): void {
  writeRow(document, createCells('label', ['Description', 'Quantity', 'Net unit price', 'Net amount']));
  document.y += 3;
  drawDivider(document, 0, COLORS.text);
}

function writeSum(
  document: PDFKit.PDFDocument,
  style: Paragraph['style'],
  label: string,
  amount: string,
): void {
  const column = { offset: TOTALS_OFFSET, width: CONTENT_WIDTH - TOTALS_OFFSET };
  document.y += 5;
  writeRow(document, [
    { ...column, paragraphs: [{ text: label, style }] },
    { ...column, align: 'right', paragraphs: [{ text: amount, style }] },
  ]);
}

function listTaxNotes({ isReverseCharge, taxNote, carrier }: Invoice): Paragraph[] {
  const notes: Paragraph[] = taxNote === null ? [] : [{ text: taxNote, style: 'secondary' }];
  if (!isReverseCharge) return notes;

  const wording = ['Reverse charge', REVERSE_CHARGE_BY_COUNTRY[carrier.address.country]];
  return [
    { text: wording.filter(Boolean).join(' / '), style: 'strong' },
    { text: 'The customer accounts for the VAT.', style: 'secondary' },
    ...notes,
  ];
}

export function writeLineTable(document: PDFKit.PDFDocument, invoice: Invoice): void {
  const { lines, currency } = invoice;
  const taxNotes = [{ offset: 0, width: TOTALS_OFFSET - 24, paragraphs: listTaxNotes(invoice) }];
  const totalsHeight = Math.max(TOTALS_HEIGHT, measureRow(document, taxNotes) + 2 * CELL_PADDING);

  lines.forEach((line, index) => {
    const cells = createLineCells(line, invoice);
    // The last line moves to the next page with the totals, so they never stand alone.
    const followingHeight = index === lines.length - 1 ? totalsHeight : 0;
    const headerHeight = index === 0 ? TABLE_HEADER_HEIGHT : 0;
    const isNewPage = reserveHeight(
      document,
      headerHeight + measureRow(document, cells) + 2 * CELL_PADDING + followingHeight,
    );
    if (index === 0 || isNewPage) writeTableHeader(document);
    document.y += CELL_PADDING + 1;
    writeRow(document, cells);
    document.y += CELL_PADDING - 2;
    drawDivider(document);
  });

  const top = document.y + 4;
  document.y = top + 5;
  writeRow(document, taxNotes);
  const notesBottom = document.y;

  document.y = top;
  writeSum(document, 'body', 'Subtotal', formatMoney(invoice.subtotal, currency));
  writeSum(
    document,
    'body',
    `${getTaxName(invoice)} ${convertToPercent(invoice.taxRate)}%`,
    formatMoney(invoice.tax, currency),
  );
  document.y += 5;
  drawDivider(document, TOTALS_OFFSET);
  document.y += 3;
  writeSum(document, 'heading', 'Total', formatMoney(invoice.total, currency));
  document.y = Math.max(document.y, notesBottom) + SECTION_GAP - 4;
}
