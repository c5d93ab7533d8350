import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getScreenshotPath, SCREENSHOT_DIRECTORY, THEMES } from './screenshot-files';

const OUTPUT_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'contact-sheets');
const STATES_PER_SHEET = 3;
const TILE = { width: 390, height: 844 };
const GAP = 24;
const LABEL_HEIGHT = 32;
const BACKGROUND = '#C9CDD6';

/** Writes `SCREEN-1.png`, `SCREEN-2.png` and so on, each with a few states in both themes. */
export async function writeContactSheets(screen: string, states: string[]) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (let start = 0; start < states.length; start += STATES_PER_SHEET) {
    const filePaths = states
      .slice(start, start + STATES_PER_SHEET)
      .flatMap((state) => THEMES.map((theme) => getScreenshotPath(screen, state, theme)));
    await writeSheet(filePaths, path.join(OUTPUT_DIRECTORY, `${screen}-${start / STATES_PER_SHEET + 1}.png`));
  }
}

async function writeSheet(filePaths: string[], outputPath: string) {
  const layers = await Promise.all(
    filePaths.map(async (filePath, index) => {
      const left = GAP + index * (TILE.width + GAP);
      const picture = await sharp(filePath)
        .resize({ ...TILE, fit: 'inside' })
        .toBuffer();
      const label = { text: { text: path.basename(filePath, '.png'), font: 'sans 15', rgba: true } };
      return [
        { input: label, left, top: GAP / 2 },
        { input: picture, left, top: LABEL_HEIGHT },
      ];
    }),
  );
  const width = GAP + filePaths.length * (TILE.width + GAP);
  const height = LABEL_HEIGHT + TILE.height + GAP;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(layers.flat())
    .toFile(outputPath);
}
