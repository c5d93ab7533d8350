import { type FontWeight, selectFont } from './fonts';
import { normalizeText } from './normalize-text';

// Lengths are in points, on an A4 page.
export const MARGIN = 48;
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
export const SECTION_GAP = 20;

export const COLORS = {
  text: '#0D1321',
  secondary: '#566074',
  divider: '#E3E6EC',
  panel: '#F4F5F7',
  brand: '#1F5AF0',
  success: '#0B7445',
  warning: '#8F5400',
  danger: '#BE2525',
};

const TEXT_STYLES = {
  title: { weight: 'bold', size: 24, color: COLORS.text },
  heading: { weight: 'bold', size: 13, color: COLORS.text },
  strong: { weight: 'bold', size: 9.5, color: COLORS.text },
  body: { weight: 'regular', size: 9.5, color: COLORS.text },
  secondary: { weight: 'regular', size: 9.5, color: COLORS.secondary },
  label: { weight: 'regular', size: 8, color: COLORS.secondary },
} satisfies Record<string, { weight: FontWeight; size: number; color: string }>;

export interface Paragraph {
  text: string;
  style: keyof typeof TEXT_STYLES;
  color?: string;
  marginTop?: number;
}

export interface Column {
  /** The distance from the left margin. */
  offset: number;
  width: number;
  /** A right-aligned column holds numbers, and gets tabular digits. */
  align?: 'right';
  paragraphs: Paragraph[];
}

function applyStyle(document: PDFKit.PDFDocument, { text, style, color }: Paragraph): string {
  const { weight, size, color: defaultColor } = TEXT_STYLES[style];
  const { fontName, printableText } = selectFont(normalizeText(text), weight);
  document.font(fontName, size).fillColor(color ?? defaultColor);
  return printableText;
}

function getTextOptions({ width, align }: Column): PDFKit.Mixins.TextOptions {
  return { width, align, lineGap: 2.5, features: align === 'right' ? createNumberFeatures() : undefined };
}

/** Text with features bypasses PDFKit's layout cache, and Inter's contextual alternates are slow to match. */
function createNumberFeatures(): PDFKit.Mixins.OpenTypeFeatures[] {
  // PDFKit passes an object on to fontkit, which modifies it. The type declarations allow only an array.
  return { tnum: true, calt: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];
}

export function measureRow(document: PDFKit.PDFDocument, columns: Column[]): number {
  const measureColumn = (column: Column): number =>
    column.paragraphs.reduce(
      (height, paragraph) =>
        height +
        (paragraph.marginTop ?? 0) +
        document.heightOfString(applyStyle(document, paragraph), getTextOptions(column)),
      0,
    );
  return Math.max(...columns.map(measureColumn));
}

/** Writes the columns side by side from `document.y`, and moves it below the tallest. */
export function writeRow(document: PDFKit.PDFDocument, columns: Column[]): void {
  reserveHeight(document, measureRow(document, columns));
  const top = document.y;
  let bottom = top;
  for (const column of columns) {
    document.y = top;
    for (const paragraph of column.paragraphs) {
      document.y += paragraph.marginTop ?? 0;
      document.text(
        applyStyle(document, paragraph),
        MARGIN + column.offset,
        document.y,
        getTextOptions(column),
      );
    }
    bottom = Math.max(bottom, document.y);
  }
  document.y = bottom;
}

/** Starts a page when `height` does not fit on this one, and returns whether it did. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): boolean {
  const isOverflowing = document.y + height > document.page.maxY() && document.y > document.page.margins.top;
  if (isOverflowing) document.addPage();
  return isOverflowing;
}

export function drawDivider(document: PDFKit.PDFDocument, offset = 0, color = COLORS.divider): void {
  document
    .moveTo(MARGIN + offset, document.y)
    .lineTo(MARGIN + CONTENT_WIDTH, document.y)
    .lineWidth(0.75)
    .stroke(color);
}

export const PANEL_PADDING = 14;

/** Writes the columns on a tinted panel that stays on one page, and returns the y of its content. */
export function writePanel(document: PDFKit.PDFDocument, columns: Column[], minContentHeight = 0): number {
  const height = Math.max(measureRow(document, columns), minContentHeight) + 2 * PANEL_PADDING;
  reserveHeight(document, height);
  const top = document.y;
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 10).fill(COLORS.panel);
  document.y = top + PANEL_PADDING;
  writeRow(document, columns);
  document.y = top + height + SECTION_GAP;
  return top + PANEL_PADDING;
}

export function createField(label: string, value: string, marginTop = 0): Paragraph[] {
  return [
    { text: label, style: 'label', marginTop },
    { text: value, style: 'strong' },
  ];
}
