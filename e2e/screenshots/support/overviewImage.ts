import {createCanvas, loadImage} from '@napi-rs/canvas';
import {writeFile} from 'node:fs/promises';

const GAP = 12;

export interface Screenshot {
  png: Buffer;
  width: number;
  height: number;
}

/** Writes one PNG that shows `screenshots` side by side. */
export async function writeOverviewImage(
  path: string,
  screenshots: Screenshot[],
): Promise<void> {
  const canvas = createCanvas(
    screenshots.reduce((totalWidth, {width}) => totalWidth + width + GAP, GAP),
    Math.max(...screenshots.map(({height}) => height)) + 2 * GAP,
  );
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = '#94a3b8';
  context.fillRect(0, 0, canvas.width, canvas.height);
  let x = GAP;
  for (const {png, width, height} of screenshots) {
    context.drawImage(await loadImage(png), x, GAP, width, height);
    x += width + GAP;
  }
  await writeFile(path, await canvas.encode('png'));
}
