import { fileURLToPath } from 'node:url';
import { LOGO_PATH } from '@stowhood/domain/logo';
import { PALETTES } from '@stowhood/domain/palette';
import sharp from 'sharp';

const { accent, onAccent } = PALETTES.light;
const glyph = `<path d="${LOGO_PATH}" fill="${onAccent}" fill-rule="evenodd"/>`;

function renderSvg(viewBox, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

function getAssetPath(fileName) {
  return fileURLToPath(new URL(`../mobile/assets/${fileName}`, import.meta.url));
}

// The App Store rejects an icon with an alpha channel.
await renderSvg('0 0 64 64', glyph)
  .flatten({ background: accent })
  .toFile(getAssetPath('icon.png'));
// Android crops an adaptive icon to its central two thirds.
await renderSvg('-18 -18 100 100', glyph).toFile(getAssetPath('adaptive-icon.png'));
await renderSvg(
  '0 0 64 64',
  `<rect width="64" height="64" rx="16" fill="${accent}"/>${glyph}`,
).toFile(getAssetPath('splash.png'));
