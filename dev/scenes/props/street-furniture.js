import { LAMP_COLOR } from '../engine/lighting.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, CHARCOAL, STEEL, WHITE, WOODS } from './colors.js';

export function drawPicketFence(painter, { length, height = 4, color = WHITE }) {
  const pickets = mapRange(0, length, 0.7, (x) => [
    [x, 0],
    [x + 0.56, 0],
    [x + 0.56, height - 0.3],
    [x + 0.28, height],
    [x, height - 0.3],
  ]);
  return [
    [0.22, 0.7].map((fraction) =>
      painter.drawBox([0, height * fraction, 0, length, 0.35, 0.1], lightenColor(color, -0.18)),
    ),
    painter.drawPolygons(pickets, color),
    painter.drawPolygons(pickets, 'url(#falloff)'),
  ];
}

export function drawWireFence(painter, { length }) {
  const wires = mapRange(0, length - 6, 0.8, (x) => [
    [
      [x, 0],
      [x + 0.07, 0],
      [x + 6.07, 6],
      [x + 6, 6],
    ],
    [
      [x + 6, 0],
      [x + 6.07, 0],
      [x + 0.07, 6],
      [x, 6],
    ],
  ]);
  return [
    painter.drawPolygons(wires.flat(), '#dde3ec', { opacity: 0.7 }),
    mapRange(0, length + 1, 8, (x) => painter.drawBox([x, 0, 0, 0.25, 6.4, 0.25], STEEL)),
    painter.drawBox([0, 5.95, 0, length, 0.15, 0.15], STEEL),
  ];
}

export function drawStreetLamp(painter) {
  const { hasLampsOn } = painter.light;
  return [
    hasLampsOn &&
      painter.createHorizontalFrame().drawCircle([0, -3], 11, 'url(#glow)', { opacity: 0.7 }),
    painter.drawLathe(
      [
        [0.45, 0],
        [0.25, 2],
      ],
      CHARCOAL,
    ),
    painter.drawLathe(
      [
        [0.18, 2],
        [0.12, 12],
      ],
      CHARCOAL,
    ),
    painter.drawSprite(
      [0, 12, 0],
      `<path d="M-.4 0H.4L.7-1.4H-.7Z" fill="${LAMP_COLOR}" stroke="${CHARCOAL}" stroke-width=".12"/><path d="M-.95-1.4H.95L0-2.2Z" fill="${CHARCOAL}"/>`,
    ),
    hasLampsOn && painter.drawGlow([0, 12.7, 0], 6),
  ];
}

export function drawParkingSign(painter) {
  return [
    painter.drawBox([-0.08, 0, 0, 0.16, 6.5, 0.16], STEEL),
    painter.drawSprite(
      [0, 7, 0],
      `<rect x="-1.1" y="-1.2" width="2.2" height="2.4" rx=".3" fill="${ACCENTS[3]}" stroke="white" stroke-width=".12"/>
      <path d="M-.35.7V-.65H.1a.42.42 0 0 1 0 .84H-.35" fill="none" stroke="white" stroke-width=".26"/>`,
    ),
  ];
}

export function drawMailbox(painter) {
  const outline = [
    [-0.45, 3.3],
    [0.45, 3.3],
    [0.45, 3.9],
    [0.3, 4.15],
    [0, 4.25],
    [-0.3, 4.15],
    [-0.45, 3.9],
  ];
  return [
    painter.drawBox([-0.16, 0, 0.5, 0.32, 3.3, 0.32], WOODS[3]),
    painter.drawPrism(outline, [0, 1.6], painter.random.pick(ACCENTS)),
    painter.drawCircle([0, 3.95], 0.07, WHITE),
  ];
}

export function drawTrashCart(painter) {
  const color = painter.random.pick(['#3a6fc4', '#3f7d5c', '#4b5266']);
  return [
    painter.drawPrism(
      [
        [0.25, 0],
        [1.65, 0],
        [1.85, 3.1],
        [0.05, 3.1],
      ],
      [0, 1.9],
      color,
    ),
    painter.drawBox([-0.05, 3.1, -0.1, 2, 0.25, 2.1], lightenColor(color, -0.1)),
    painter.drawCircle([0.95, 2], 0.35, WHITE, { opacity: 0.7 }),
  ];
}

export function drawTrafficCone(painter) {
  const profile = [
    [0.5, 0.12],
    [0.35, 0.9],
    [0.25, 1.4],
    [0.1, 2.1],
  ];
  return [
    painter.drawBox([-0.65, 0, -0.65, 1.3, 0.12, 1.3], '#d9602a'),
    ['#f5782f', WHITE, '#f5782f'].map((color, index) =>
      painter.drawLathe(profile.slice(index, index + 2), color),
    ),
  ];
}
