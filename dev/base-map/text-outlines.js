/** Labels are drawn as outlines of Inter, so tiles do not depend on the fonts installed. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const FONT_MODULES = {
  500: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  600: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
const CAP_HEIGHT_RATIO = 0.7;

const fonts = {};

function loadFont(weight) {
  fonts[weight] ??= opentype.parse(
    readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[weight])),
  );
  return fonts[weight];
}

function layOutGlyphs(text, { size, weight, tracking = 0, isUppercase }) {
  const font = loadFont(weight);
  const scale = size / font.unitsPerEm;
  let width = 0;
  const glyphs = [...(isUppercase ? text.toUpperCase() : text)].map((character) => {
    const glyph = font.charToGlyph(character);
    const offset = width;
    width += glyph.advanceWidth * scale + tracking;
    return { glyph, offset };
  });
  return { glyphs, width };
}

export function measureTextWidth(text, style) {
  return layOutGlyphs(text, style).width;
}

/** SVG path data for `text`, centered on the origin. */
export function buildTextOutline(text, style) {
  const { glyphs, width } = layOutGlyphs(text, style);
  const baseline = (style.size * CAP_HEIGHT_RATIO) / 2;
  return glyphs
    .flatMap(
      ({ glyph, offset }) => glyph.getPath(offset - width / 2, baseline, style.size).commands,
    )
    .map(formatCommand)
    .join('');
}

function formatCommand({ type, x1, y1, x2, y2, x, y }) {
  const values = [x1, y1, x2, y2, x, y].filter((value) => value !== undefined);
  return type + values.map((value) => value.toFixed(2)).join(' ');
}
