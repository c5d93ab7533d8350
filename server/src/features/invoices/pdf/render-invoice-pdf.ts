import { createRequire } from 'node:module';

import type * as EInvoiceCore from '@e-invoice-eu/core';
import { getInvoiceTitle, getPdfFilename } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import sharp from 'sharp';

import type { Database } from '../../../database/database';
import { readInvoiceById } from '../invoices.queries';
import { drawInvoice } from './draw-invoice';
import { buildElectronicInvoice } from './factur-x';

/** Legible when zoomed in, and small enough for an email with five photos. */
const MAX_PHOTO_PIXELS = 1000;

export interface InvoicePdf {
  filename: string;
  content: Buffer;
}

async function readProofPhotos(database: Database, { delivery }: Invoice): Promise<Buffer[]> {
  const photoIds = delivery.proof?.photoIds ?? [];
  if (photoIds.length === 0) return [];

  const photos = await database
    .selectFrom('photos')
    .select('jpeg')
    .where('deliveryId', '=', delivery.id)
    .where('id', 'in', photoIds)
    .orderBy('createdAt')
    .execute();
  return Promise.all(
    photos.map(({ jpeg }) =>
      sharp(jpeg)
        .resize(MAX_PHOTO_PIXELS, MAX_PHOTO_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .toBuffer(),
    ),
  );
}

/** Has no access check: the caller decides who receives the file. */
export async function renderInvoicePdf(database: Database, invoiceId: string): Promise<InvoicePdf> {
  const invoice = await readInvoiceById(database, invoiceId);
  const filename = getPdfFilename(invoice);
  const content = await drawInvoice(invoice, await readProofPhotos(database, invoice));

  const electronicInvoice = buildElectronicInvoice(invoice);
  if (electronicInvoice === undefined) return { filename, content };

  // The package's ES module calls `require` on Node and fails, so this loads its CommonJS build.
  const { InvoiceService }: typeof EInvoiceCore = createRequire(import.meta.url)('@e-invoice-eu/core');
  const facturX = await new InvoiceService(console).generate(electronicInvoice, {
    format: 'Factur-X-EN16931',
    lang: 'en-gb',
    pdf: { buffer: content, filename, mimetype: 'application/pdf' },
    customMetadata: {
      title: getInvoiceTitle(invoice),
      subject: `Delivery ${invoice.delivery.reference}`,
      creator: 'Fleetbook',
    },
  });
  return { filename, content: Buffer.from(facturX) };
}
