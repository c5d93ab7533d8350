import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';

import { formatDateTime } from '../../../formats/times';
import {
  COLORS,
  type Column,
  CONTENT_WIDTH,
  createField,
  MARGIN,
  measureRow,
  reserveHeight,
  writeRow,
} from '../../../pdf/layout';

const PHOTO_GAP = 8;
const PHOTO_SIZE = (CONTENT_WIDTH - 4 * PHOTO_GAP) / 5;
const SIGNATURE_VIEW_BOX = { width: 300, height: 120 };
const SIGNATURE_SCALE = 0.4;

function drawSignature(document: PDFKit.PDFDocument, pathData: string): void {
  const { width, height } = SIGNATURE_VIEW_BOX;
  document
    .save()
    .translate(MARGIN + CONTENT_WIDTH - width * SIGNATURE_SCALE, document.y)
    .scale(SIGNATURE_SCALE);
  document.rect(0, 0, width, height).clip();
  // Only complete commands are drawn: `path` throws on one that lacks a coordinate.
  for (const [, command, x, y] of pathData.matchAll(/([ML]) ?(\d{1,3}(?:\.\d+)?) (\d{1,3}(?:\.\d+)?)/g)) {
    if (command === 'M') document.moveTo(Number(x), Number(y));
    else document.lineTo(Number(x), Number(y));
  }
  document.lineWidth(3).lineCap('round').lineJoin('round').stroke(COLORS.text).restore();
}

export function writeProof(document: PDFKit.PDFDocument, { delivery }: Invoice, photos: Buffer[]): void {
  const { proof, dropoff } = delivery;
  if (proof === null) return;

  const signatureHeight = proof.signature === null ? 0 : SIGNATURE_VIEW_BOX.height * SIGNATURE_SCALE;
  const columns: Column[] = [
    {
      offset: 0,
      width: CONTENT_WIDTH - (proof.signature === null ? 0 : SIGNATURE_VIEW_BOX.width * SIGNATURE_SCALE + 16),
      paragraphs: [
        ...createField('Proof of delivery', `Received by ${proof.recipient}`),
        {
          text: `${formatDateTime(proof.at, dropoff.timeZone)}, local time in ${dropoff.city}`,
          style: 'secondary',
        },
        ...(proof.note ? [{ text: proof.note, style: 'body' } as const] : []),
      ],
    },
  ];
  const textHeight = Math.max(measureRow(document, columns), signatureHeight);
  reserveHeight(document, textHeight + (photos.length === 0 ? 0 : PHOTO_GAP + PHOTO_SIZE));

  if (proof.signature !== null) drawSignature(document, proof.signature);
  writeRow(document, columns);
  if (photos.length === 0) return;

  document.y += PHOTO_GAP;
  reserveHeight(document, PHOTO_SIZE);
  const top = document.y;
  photos.forEach((photo, index) => {
    document.image(photo, MARGIN + index * (PHOTO_SIZE + PHOTO_GAP), top, { fit: [PHOTO_SIZE, PHOTO_SIZE] });
  });
}
