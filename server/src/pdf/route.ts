import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatNumber } from '../formats/numbers';
import {
  COLORS,
  CONTENT_WIDTH,
  createField,
  MARGIN,
  PANEL_PADDING,
  type Paragraph,
  writePanel,
} from './layout';

const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * PANEL_PADDING) / 3;
const MARKER_SIZE = 8;
const MARKER_INSET = 15;

function describeStop(label: string, { address, city, country }: Invoice['delivery']['pickup']): Paragraph[] {
  const field = createField(label, `${city}, ${country}`);
  return address === city ? field : [...field, { text: address, style: 'secondary' }];
}

function describeCargo({ cargo, pallets, weightKg, distanceKm }: Invoice['delivery']): Paragraph[] {
  const palletFacts = pallets === 0 ? [] : [pallets === 1 ? '1 pallet' : `${pallets} pallets`];
  const facts = [...palletFacts, `${formatNumber(weightKg)} kg`, `${formatNumber(distanceKm)} km`];
  return [...createField('Cargo', cargo), { text: facts.join(' · '), style: 'secondary' }];
}

export function writeRoute(document: PDFKit.PDFDocument, { delivery }: Pick<Invoice, 'delivery'>): void {
  const stopWidth = COLUMN_WIDTH - MARKER_INSET - 10;
  const top = writePanel(document, [
    {
      offset: PANEL_PADDING + MARKER_INSET,
      width: stopWidth,
      paragraphs: describeStop('Pickup', delivery.pickup),
    },
    {
      offset: PANEL_PADDING + COLUMN_WIDTH + MARKER_INSET,
      width: stopWidth,
      paragraphs: describeStop('Drop-off', delivery.dropoff),
    },
    { offset: PANEL_PADDING + 2 * COLUMN_WIDTH, width: COLUMN_WIDTH, paragraphs: describeCargo(delivery) },
  ]);

  // As in the app: a ring for the pickup and a square for the drop-off, level with the town.
  const x = MARGIN + PANEL_PADDING;
  const y = top + 14;
  const radius = MARKER_SIZE / 2;
  document
    .circle(x + radius, y + radius, radius - 0.8)
    .lineWidth(1.8)
    .stroke(COLORS.text);
  document.roundedRect(x + COLUMN_WIDTH, y, MARKER_SIZE, MARKER_SIZE, 1.8).fill(COLORS.text);
}
