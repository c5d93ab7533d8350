const WIDTH = 1200;
const HEIGHT = 900;
const FLOOR_Y = 640;
const BOX_WIDTH = 150;
const BOX_HEIGHT = 120;
const BOX_COLORS = ['#C99A5F', '#D4A96F', '#BF8F55'];

/** Draws loaded pallets at a dock door, different each time, and returns the JPEG in base64. */
export function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('Cannot create a 2D canvas context');

  drawDock(context);
  for (const left of [80, 450, 820]) drawPallet(context, left, 2 + Math.floor(Math.random() * 3));
  return canvas.toDataURL('image/jpeg', 0.8).replace('data:image/jpeg;base64,', '');
}

function fillRectangle(
  context: CanvasRenderingContext2D,
  color: string,
  ...rectangle: [x: number, y: number, width: number, height: number]
): void {
  context.fillStyle = color;
  context.fillRect(...rectangle);
}

function drawDock(context: CanvasRenderingContext2D): void {
  fillRectangle(context, '#DDE2E8', 0, 0, WIDTH, FLOOR_Y);
  fillRectangle(context, '#3B465B', 240, 70, 720, FLOOR_Y - 70);
  for (let top = 90; top < FLOOR_Y; top += 46) fillRectangle(context, '#8794A8', 260, top, 680, 42);
  fillRectangle(context, '#A7ADB5', 0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y);
  fillRectangle(context, '#F2C230', 0, 836, WIDTH, 16);
}

function drawPallet(context: CanvasRenderingContext2D, left: number, rowCount: number): void {
  const deckY = 730;
  fillRectangle(context, '#00000026', left - 14, deckY + 40, 2 * BOX_WIDTH + 28, 20);
  for (const offset of [0, 130, 260]) fillRectangle(context, '#8A6638', left + offset, deckY, 40, 44);
  for (const offset of [0, 38]) fillRectangle(context, '#B48A52', left - 4, deckY + offset, 308, 12);

  for (let index = 0; index < rowCount * 2; index += 1) {
    const x = left + (index % 2) * BOX_WIDTH;
    const y = deckY - (Math.floor(index / 2) + 1) * BOX_HEIGHT;
    fillRectangle(context, '#8F6A3C', x, y, BOX_WIDTH, BOX_HEIGHT);
    fillRectangle(context, BOX_COLORS[index % 3] ?? '', x + 2, y + 2, BOX_WIDTH - 4, BOX_HEIGHT - 4);
    fillRectangle(context, '#E8D2A8', x + 62, y + 2, 26, 44);
    fillRectangle(context, '#FFFFFF', x + 14, y + 70, 54, 34);
    for (const offset of [0, 7, 11, 19, 27, 31, 38]) {
      fillRectangle(context, '#0D1321', x + 20 + offset, y + 77, 3, 20);
    }
  }
}
