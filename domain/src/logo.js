/**
 * The logo's glyph, a house with a garage door and the tip of a map pin, as SVG path data for a
 * 64 × 64 view box. Fill it with the even-odd rule.
 */
export const LOGO_PATH = [
  'M30 11.2a3.2 3.2 0 0 1 4 0l18.4 14.9a1.9 1.9 0 0 1-1.2 3.4H47V44a3.5 3.5 0 0 1-3.5 3.5h-6',
  'l-4.2 5.4a1.6 1.6 0 0 1-2.6 0l-4.2-5.4h-6A3.5 3.5 0 0 1 17 44V29.5h-4.2a1.9 1.9 0 0 1-1.2-3.4z',
  'M24.5 28h15a1.5 1.5 0 0 1 1.5 1.5v2.3H23v-2.3a1.5 1.5 0 0 1 1.5-1.5z',
  'M23 33.3h18v3.6H23zM23 38.4h18V42H23z',
].join('');
