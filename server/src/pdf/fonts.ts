import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create } from 'fontkit';

export type FontWeight = 'regular' | 'bold';

interface EmbeddedFont {
  name: string;
  content: Buffer;
  codePoints: Set<number>;
}

function loadFont(modulePath: string): EmbeddedFont {
  const content = readFileSync(createRequire(import.meta.url).resolve(modulePath));
  const font = create(content);
  if ('fonts' in font) throw new Error(`Expected one font in ${modulePath}, found a collection`);
  return { name: modulePath, content, codePoints: new Set(font.characterSet) };
}

/** DejaVu Sans has the scripts that Inter lacks, such as Georgian and Armenian. */
const FONTS = {
  regular: {
    primary: loadFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    fallback: loadFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  },
  bold: {
    primary: loadFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    fallback: loadFont('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  },
};

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const { name, content } of Object.values(FONTS).flatMap(({ primary, fallback }) => [
    primary,
    fallback,
  ])) {
    document.registerFont(name, content);
  }
}

/** Picks the font that covers most of `text`, and replaces each character that it lacks with "[U+4E2D]". */
export function selectFont(text: string, weight: FontWeight): { fontName: string; printableText: string } {
  const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  const countCovered = (font: EmbeddedFont): number =>
    codePoints.filter((codePoint) => font.codePoints.has(codePoint)).length;

  const { primary, fallback } = FONTS[weight];
  const font = countCovered(primary) >= countCovered(fallback) ? primary : fallback;
  const characters = codePoints.map((codePoint) =>
    font.codePoints.has(codePoint)
      ? String.fromCodePoint(codePoint)
      : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`,
  );
  return { fontName: font.name, printableText: characters.join('') };
}
