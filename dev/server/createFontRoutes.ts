import { readFileSync } from 'node:fs';
import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { ROOT_DIRECTORY } from '../backend/paths';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@fontsource');
const FONT_WEIGHTS = [400, 500, 700];

function readFontFaces(packageName: string): string {
  return FONT_WEIGHTS.map((weight) => readFileSync(path.join(FONT_DIRECTORY, packageName, `${weight}.css`)))
    .join('')
    .replaceAll('./files/', `/fonts/${packageName}/files/`);
}

/** Serves Android's system fonts, so that the preview and its PDFs look the same on every computer. */
export function createFontRoutes(): Hono {
  const japaneseFaces = readFontFaces('noto-sans-jp');
  // react-native-web's font stack names Roboto but no Japanese font, so Roboto gets Noto's glyphs as a fallback.
  const fallbackFaces = japaneseFaces.replaceAll('Noto Sans JP', 'Roboto');
  const stylesheet = japaneseFaces + fallbackFaces + readFontFaces('roboto');
  return new Hono()
    .get('/fonts/index.css', (context) => context.body(stylesheet, 200, { 'content-type': 'text/css' }))
    .get(
      '/fonts/*',
      serveStatic({ root: FONT_DIRECTORY, rewriteRequestPath: (urlPath) => urlPath.replace('/fonts', '') }),
    );
}
