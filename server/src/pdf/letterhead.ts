import type { InvoiceParty } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatCountry } from '../formats/countries';
import { type Column, CONTENT_WIDTH, createField, drawDivider, type Paragraph, writeRow } from './layout';
import { findVatId } from './vat-id';

const QUARTER_WIDTH = CONTENT_WIDTH / 4;
const COLUMN_GAP = 14;

type LabelledParty = [label: string, party: InvoiceParty];

interface Letterhead {
  title: string;
  reference: string;
  /** Shown opposite the title. */
  summary: Paragraph[];
  parties: [LabelledParty, LabelledParty];
}

/** Places `paragraphs` on a grid of four columns. */
export function createColumn(index: number, span: number, paragraphs: Paragraph[]): Column {
  return { offset: index * QUARTER_WIDTH, width: span * QUARTER_WIDTH - COLUMN_GAP, paragraphs };
}

function describeParty([label, party]: LabelledParty): Paragraph[] {
  const { street, postalCode, city, country } = party.address;
  const vatId = findVatId(party);
  return [
    ...createField(label, party.name),
    { text: street, style: 'body' },
    { text: `${postalCode} ${city}, ${formatCountry(country)}`, style: 'body' },
    { text: vatId === undefined ? `Tax ID ${party.taxId}` : `VAT ID ${vatId}`, style: 'body' },
  ];
}

export function writeLetterhead(
  document: PDFKit.PDFDocument,
  { title, reference, summary, parties }: Letterhead,
): void {
  writeRow(document, [
    createColumn(0, 2, [
      { text: title, style: 'title' },
      { text: `Road freight, delivery ${reference}`, style: 'secondary' },
    ]),
    { offset: 2 * QUARTER_WIDTH, width: 2 * QUARTER_WIDTH, align: 'right', paragraphs: summary },
  ]);
  document.y += 14;
  drawDivider(document);
  document.y += 16;

  writeRow(document, [
    createColumn(0, 2, describeParty(parties[0])),
    createColumn(2, 2, describeParty(parties[1])),
  ]);
  document.y += 14;
}
