import { formatIban } from '@fleetbook/domain/companies/iban';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import QRCode from 'qrcode';

import { COLORS, CONTENT_WIDTH, createField, MARGIN, PANEL_PADDING, writePanel } from '../../../pdf/layout';
import { buildSepaPayload } from './sepa-transfer';

const FIELD_GAP = 14;
const QR_SIZE = 84;
const QUIET_ZONE_MODULE_COUNT = 4;

function drawQrCode(document: PDFKit.PDFDocument, payload: string, x: number, y: number): void {
  const { modules } = QRCode.create([{ mode: 'byte', data: Buffer.from(payload) }], {
    errorCorrectionLevel: 'M',
  });
  const moduleSize = QR_SIZE / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT);

  document.roundedRect(x, y, QR_SIZE, QR_SIZE, 6).fill('#FFFFFF');
  document
    .save()
    .translate(x, y)
    .scale(moduleSize)
    .translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
  modules.data.forEach((isDark, index) => {
    if (isDark) document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  document.fill(COLORS.text).restore();
}

export function writeBankDetails(document: PDFKit.PDFDocument, invoice: Invoice): void {
  const { name, iban } = invoice.carrier;
  if (iban === null || invoice.state === 'void') return;

  const sepaPayload = buildSepaPayload(invoice);
  const top = writePanel(
    document,
    [
      {
        offset: PANEL_PADDING,
        width: 220,
        paragraphs: [
          ...createField('Account holder', name),
          ...createField('IBAN', formatIban(iban), FIELD_GAP),
        ],
      },
      {
        offset: CONTENT_WIDTH / 2,
        width: 135,
        paragraphs: [
          ...createField('Transfer reference', invoice.number ?? 'The invoice number'),
          ...(sepaPayload === undefined
            ? []
            : createField('SEPA QR code', 'Scan in your banking app', FIELD_GAP)),
        ],
      },
    ],
    sepaPayload === undefined ? 0 : QR_SIZE - PANEL_PADDING,
  );
  if (sepaPayload !== undefined) {
    const inset = PANEL_PADDING / 2;
    drawQrCode(document, sepaPayload, MARGIN + CONTENT_WIDTH - inset - QR_SIZE, top - inset);
  }
}
