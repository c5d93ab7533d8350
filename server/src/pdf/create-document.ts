import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { registerFonts } from './fonts';
import { CONTENT_WIDTH, MARGIN, writeRow } from './layout';

const FOOTER_HEIGHT = 56;

interface DocumentFrame {
  title: string;
  author: string;
  /** Repeated on every page with `barColor`, so that a loose page can be identified. */
  footer: string;
  barColor: string;
}

export function createDocument(
  frame: DocumentFrame,
  writeContent: (document: PDFKit.PDFDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT },
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en-GB',
    info: { Title: frame.title, Author: frame.author, Creator: 'Fleetbook' },
  });
  registerFonts(document);
  writeContent(document);
  writePageFrames(document, frame);

  document.end();
  return buffer(document);
}

function writePageFrames(document: PDFKit.PDFDocument, { footer, barColor }: DocumentFrame): void {
  const { count: pageCount } = document.bufferedPageRange();

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const { page } = document;
    document.rect(0, 0, page.width, 6).fill(barColor);

    // Text below the bottom margin would start another page.
    page.margins.bottom = 0;
    document.y = page.height - FOOTER_HEIGHT + 18;
    writeRow(document, [
      { offset: 0, width: CONTENT_WIDTH, paragraphs: [{ text: footer, style: 'label' }] },
      {
        offset: 0,
        width: CONTENT_WIDTH,
        align: 'right',
        paragraphs: [{ text: `Page ${pageIndex + 1} of ${pageCount}`, style: 'label' }],
      },
    ]);
  }
}
