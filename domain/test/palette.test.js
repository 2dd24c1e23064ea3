import { PALETTES } from '../src/palette.js';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'inset'];
const TINTS = ['accentTint', 'goodTint', 'cautionTint', 'badTint'];

const BACKGROUNDS_BY_FOREGROUND = {
  text: [...SURFACES, ...TINTS],
  quietText: [...SURFACES, ...TINTS],
  accentText: [...SURFACES, 'accentTint'],
  good: [...SURFACES, 'goodTint'],
  caution: [...SURFACES, 'cautionTint'],
  bad: [...SURFACES, 'badTint'],
  onAccent: ['accent'],
  onInverse: ['inverse'],
};

/** WCAG 2 relative luminance of a #rrggbb color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(Object.entries(BACKGROUNDS_BY_FOREGROUND))(
    'keeps %s readable on its backgrounds',
    (foreground, backgrounds) => {
      const failing = backgrounds.filter(
        (background) => getContrast(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
      );

      expect(failing).toEqual([]);
    },
  );
});
