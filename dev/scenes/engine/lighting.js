import { colord } from 'colord';
import { computeDotProduct, normalizeVector } from './vectors.js';

export const LAMP_COLOR = '#ffe2a0';
export const SHADOW_COLOR = '#1f1b45';

/** `ambient` and `direct` multiply red, green and blue. `direction` points toward the light. */
const MORNING = {
  sky: ['#7fb8ec', '#cde6f7', '#fff1d8'],
  cloud: '#ffffff',
  haze: '#b4cbe4',
  glass: '#8dbbdc',
  ambient: [0.78, 0.81, 0.9],
  direct: [0.46, 0.4, 0.24],
  direction: [-0.7, 0.62, -0.5],
};
const NOON = {
  sky: ['#3f92e6', '#8cc8f5', '#dff3ff'],
  cloud: '#ffffff',
  haze: '#a5c9ea',
  glass: '#6ea8d6',
  ambient: [0.79, 0.82, 0.89],
  direct: [0.42, 0.37, 0.26],
  direction: [0.55, 0.85, -0.5],
};
const GOLDEN_HOUR = {
  sky: ['#79aed6', '#fbdcae', '#ffb877'],
  cloud: '#fff3dd',
  haze: '#e8b496',
  glass: '#f3cf9b',
  ambient: [0.8, 0.76, 0.78],
  direct: [0.6, 0.44, 0.16],
  direction: [-0.8, 0.48, -0.42],
};
const SUNSET = {
  sky: ['#6f68c4', '#f39cae', '#ffd096'],
  cloud: '#ffd9cf',
  haze: '#c58bab',
  glass: LAMP_COLOR,
  hasLampsOn: true,
  ambient: [0.8, 0.73, 0.83],
  direct: [0.5, 0.32, 0.12],
  direction: [0.8, 0.45, -0.35],
};
const DUSK = {
  sky: ['#1f2868', '#5658ad', '#e9a3a6'],
  cloud: '#8d85c9',
  haze: '#56559b',
  glass: LAMP_COLOR,
  hasLampsOn: true,
  hasStars: true,
  ambient: [0.54, 0.6, 0.82],
  direct: [0.34, 0.24, 0.08],
  direction: [-0.4, 0.8, -0.5],
};

export const DAYLIGHTS = [MORNING, MORNING, NOON, NOON, GOLDEN_HOUR, GOLDEN_HOUR, SUNSET, DUSK];

export function buildIndoorLight(daylight) {
  const ambient = daylight.hasLampsOn ? [0.84, 0.77, 0.76] : [0.83, 0.82, 0.85];
  return { ...daylight, ambient, direct: [0.31, 0.29, 0.22], direction: [-0.4, 0.85, -0.5] };
}

export function shadeColor(color, normal, { ambient, direct, direction }) {
  const intensity = Math.max(0, computeDotProduct(normal, normalizeVector(direction)));
  const { r, g, b } = colord(color).toRgb();
  const channels = [r, g, b].map(
    (value, index) => value * (ambient[index] + direct[index] * intensity),
  );
  return `rgb(${channels.map((value) => Math.min(255, Math.round(value)))})`;
}
