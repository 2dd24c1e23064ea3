import sharp from 'sharp';
import { applyPerspective } from './apply-perspective.js';

const PHOTO_WIDTH = 2000;
const PHOTO_HEIGHT = 1500;

function drawTable(color) {
  const grain = Array.from({ length: 30 }, (_, index) => {
    const y = index * 52 + 20 * Math.sin(index * 7);
    return `M0 ${y}q500 ${30 * Math.sin(index * 3)} 1000 0t1000 0`;
  });
  return `
    <rect width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" fill="${color}"/>
    <path d="${grain.join('')}" fill="none" stroke="#000" stroke-opacity="0.07" stroke-width="5"/>`;
}

/**
 * Returns a JPEG of `document` lying on a table. `widthFraction` is its share of the photo's width,
 * `clutter` is SVG markup to draw under it, `turnDegrees` is a multiple of 90, and `keystone` goes
 * to `applyPerspective`.
 */
export async function photographDocument(document, conditions = {}) {
  const { widthFraction = 0.84, tiltDegrees = -1.5, turnDegrees = 0, keystone } = conditions;
  const { tableColor = '#a37b55', clutter = '', shadeOpacity = 0.1 } = conditions;
  const { blurSigma = 0.4, jpegQuality = 85 } = conditions;
  const { width, height, markup } = document;

  const transform = `
    translate(${PHOTO_WIDTH / 2} ${PHOTO_HEIGHT / 2}) rotate(${tiltDegrees})
    scale(${(PHOTO_WIDTH * widthFraction) / width}) translate(${-width / 2} ${-height / 2})`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
      <linearGradient id="shade" x2="1" y2="1">
        <stop stop-opacity="0"/><stop offset="1" stop-opacity="${shadeOpacity}"/>
      </linearGradient>
      ${drawTable(tableColor)}${clutter}
      <g transform="${transform}">
        <rect x="5" y="8" width="${width}" height="${height}" rx="38" opacity="0.25"/>${markup}
      </g>
      <rect width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" fill="url(#shade)"/>
    </svg>`;
  const scene = sharp(Buffer.from(svg));
  const photo = keystone ? await applyPerspective(scene, keystone) : scene;
  return photo.rotate(turnDegrees).blur(blurSigma).jpeg({ quality: jpegQuality }).toBuffer();
}
