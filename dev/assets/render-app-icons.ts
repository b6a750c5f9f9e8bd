/** Renders the app's icons and splash image from the logo. Run after the logo changes. */
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

const ICON_SIZE_PIXELS = 1024;
const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

const logo = await readFile(new URL('../../packages/ui/assets/logo.svg', import.meta.url), 'utf8');

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg)).resize(ICON_SIZE_PIXELS, ICON_SIZE_PIXELS);
}

async function writePng(image: Sharp, fileName: string): Promise<void> {
  await image.png().toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}

// iOS rounds the corners itself and refuses an alpha channel.
const squareLogo = logo.replace(/ rx="\d+"/, '');
// Android supplies the background and shows only the central two thirds.
const paddedMark = logo
  .replace(/<rect[^>]*>/, '')
  .replace('viewBox="0 0 64 64"', 'viewBox="-16 -16 96 96"');

await writePng(renderSvg(squareLogo).removeAlpha(), 'icon.png');
await writePng(renderSvg(paddedMark), 'adaptive-icon.png');
await writePng(renderSvg(logo), 'splash-icon.png');
