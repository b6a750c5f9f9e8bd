import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { type Font, create } from 'fontkit';

const require = createRequire(import.meta.url);

/** In order of preference. Source Sans has Latin, Greek and Cyrillic; Unifont adds CJK and more. */
const FONT_PATHS = [
  require.resolve('@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf'),
  require.resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
];

/** Scripts that need bidirectional layout or shaping, which PDFKit with Unifont would garble. */
const COMPLEX_SCRIPTS = /[\u0590-\u109F\u1780-\u18AF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const fonts = FONT_PATHS.map((path) => ({ path, font: create(readFileSync(path)) as Font }));

/** Returns the first font that can draw all of `text` correctly, or undefined if none can. */
export function findFontPath(text: string): string | undefined {
  if (COMPLEX_SCRIPTS.test(text)) return undefined;
  const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  return fonts.find(({ font }) => codePoints.every((point) => font.hasGlyphForCodePoint(point)))
    ?.path;
}
