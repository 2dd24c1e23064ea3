import { createRequire } from 'node:module';
import { layOutText, traceText } from '../scenes/engine/glyphs.js';

const { resolve } = createRequire(import.meta.url);

const FONT_PATHS = {
  500: resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  600: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
const CAP_HEIGHT_RATIO = 0.7;

function layOutLabel(text, { size, weight, tracking, isUppercase }) {
  const shownText = isUppercase ? text.toUpperCase() : text;
  return layOutText(shownText, { fontPath: FONT_PATHS[weight], size, tracking });
}

export function measureTextWidth(text, style) {
  return layOutLabel(text, style).width;
}

/** SVG path data for `text`, centered on the origin. */
export function buildTextOutline(text, style) {
  const layout = layOutLabel(text, style);
  return traceText(layout, [-layout.width / 2, (style.size * CAP_HEIGHT_RATIO) / 2]);
}
