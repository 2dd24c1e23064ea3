/** Windows, doors, lamps and decorations. Each is drawn on a wall's plane. */
import { LAMP_COLOR, SHADOW_COLOR } from '../engine/lighting.js';
import { buildRectangle } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, BRASS, CHARCOAL, STEEL, WHITE, WOODS } from './colors.js';

const EMISSIVE = { isEmissive: true };

export function expandRectangle([x, y, width, height], margin) {
  return [x - margin, y - margin, width + 2 * margin, height + 2 * margin];
}

export function drawFrame(wall, area, { color = WHITE, thickness = 0.25 } = {}) {
  const [x, y, width, height] = expandRectangle(area, thickness);
  const bottom = Math.max(0, y);
  const outerHeight = y + height - bottom;
  return [
    wall.drawRectangle([x + 0.06, Math.max(0, bottom - 0.1), width, outerHeight], SHADOW_COLOR, {
      opacity: 0.18,
    }),
    wall.drawRectangle([x, bottom, width, outerHeight], color),
  ];
}

function drawMuntins(wall, [x, y, width, height], color) {
  const [paneWidth, paneHeight] = [
    width / Math.max(2, Math.round(width / 1.6)),
    height / Math.max(1, Math.round(height / 2.2)),
  ];
  return wall.drawRectangles(
    [
      ...mapRange(x + paneWidth, x + width, paneWidth, (left) => [left - 0.05, y, 0.1, height]),
      ...mapRange(y + paneHeight, y + height, paneHeight, (bottom) => [
        x,
        bottom - 0.06,
        width,
        0.12,
      ]),
    ],
    color,
  );
}

export function drawOutsideWindow(wall, area, { shutterColor } = {}) {
  const [x, y, width, height] = area;
  const glassColor = wall.random.boolean(0.75) ? wall.light.glass : '#55688f';
  const glint = [
    [x, y + height * 0.25],
    [x + width, y + height * 0.7],
    [x + width, y + height],
    [x, y + height * 0.55],
  ];
  return [
    shutterColor &&
      wall.drawRectangles(
        [x - 1.3, x + width + 0.3].map((left) => [left, y - 0.1, 1, height + 0.2]),
        shutterColor,
      ),
    drawFrame(wall, area),
    wall.drawRectangle(area, glassColor, EMISSIVE),
    wall.drawPolygon(glint, WHITE, { opacity: 0.22, ...EMISSIVE }),
    wall.drawRectangle([x, y + height - 0.3, width, 0.3], SHADOW_COLOR, { opacity: 0.2 }),
    drawMuntins(wall, area, WHITE),
    wall.drawRectangle([x - 0.45, y - 0.4, width + 0.9, 0.25], WHITE),
  ];
}

export function drawInsideWindow(wall, area, { frameColor = WHITE, curtainColor } = {}) {
  const [x, y, width, height] = area;
  const { random, light } = wall;
  const drawTreetops = (color, rise) =>
    mapRange(x, x + width + 1, height * 0.22, (left) =>
      wall.drawCircle([left, y + height * random.float(0, rise)], height * 0.2, color, EMISSIVE),
    );
  const drawCurtain = (left) =>
    mapRange(0, 1.25, 0.25, (offset, index) =>
      wall.drawRectangle(
        [left + offset, y - 1.2, 0.27, height + 1.8],
        lightenColor(curtainColor, index % 2 ? 0.02 : 0.09),
      ),
    );
  return [
    drawFrame(wall, area, { color: frameColor }),
    wall.clipToPolygon(buildRectangle(area), [
      wall.drawRectangle(area, 'url(#sky)'),
      drawTreetops(light.haze, 0.3),
      drawTreetops(light.hasLampsOn ? '#4b5a84' : '#86b87c', 0.08),
    ]),
    drawMuntins(wall, area, frameColor),
    curtainColor && [
      drawCurtain(x - 1.1),
      drawCurtain(x + width - 0.15),
      wall.drawRectangle([x - 1.4, y + height + 0.55, width + 2.8, 0.1], CHARCOAL),
    ],
  ];
}

export function drawDoor(wall, [x, y], color) {
  const panels = [0.4, 1.65].flatMap((left) => [
    [x + left, y + 0.6, 0.95, 2.1],
    [x + left, y + 3.3, 0.95, 2.9],
  ]);
  return [
    drawFrame(wall, [x, y, 3, 6.7]),
    wall.drawRectangle([x, y, 3, 6.7], color),
    wall.drawRectangles(panels, lightenColor(color, -0.08)),
    wall.drawRectangles(
      panels.map((panel) => expandRectangle(panel, -0.1)),
      lightenColor(color, 0.02),
    ),
    wall.drawCircle([x + 2.75, y + 3], 0.13, BRASS),
  ];
}

export function drawGarageDoor(wall, area, color) {
  const [x, y, width, height] = area;
  const panelWidth = width / Math.round(width / 2.8);
  const rowHeight = height / Math.max(1, Math.round(height / 1.8));
  const rows = mapRange(y, y + height, rowHeight, (bottom) =>
    mapRange(x, x + width, panelWidth, (left) =>
      expandRectangle([left, bottom, panelWidth, rowHeight], -0.33),
    ),
  );
  return [
    wall.drawRectangle(area, color),
    wall.drawRectangles(
      [...rows.flat(), ...mapRange(y, y + height, rowHeight, (bottom) => [x, bottom, width, 0.06])],
      SHADOW_COLOR,
      { opacity: 0.18 },
    ),
    wall.drawRectangles(
      rows.flat().map((panel) => expandRectangle(panel, -0.07)),
      lightenColor(color, 0.02),
    ),
    wall.drawRectangles(
      rows.at(-1).map((panel) => expandRectangle(panel, -0.07)),
      wall.light.glass,
      EMISSIVE,
    ),
    wall.drawRectangle(area, 'url(#falloff)'),
    wall.drawRectangle([x + width / 2 - 0.4, y + 0.15, 0.8, 0.12], CHARCOAL),
  ];
}

export function drawLantern(wall, [x, y]) {
  return [
    wall.light.hasLampsOn && wall.drawCircle([x, y], 4.5, 'url(#glow)'),
    wall.drawPolygon(
      [
        [x - 0.25, y - 0.5],
        [x + 0.25, y - 0.5],
        [x + 0.4, y + 0.35],
        [x, y + 0.7],
        [x - 0.4, y + 0.35],
      ],
      CHARCOAL,
    ),
    wall.drawRectangle([x - 0.18, y - 0.35, 0.36, 0.62], LAMP_COLOR, EMISSIVE),
  ];
}

/** Hangs from the painter's origin. */
export function drawPendantLamp(painter, { color, size = 1 }) {
  return painter.drawSprite(
    [0, 0, 0],
    `
    <path d="M-.7 1.6H.7L3 6.5H-3Z" fill="url(#beam)" fill-opacity="${painter.light.hasLampsOn ? 1 : 0.5}"/>
    <circle cy="1.7" r="2.6" fill="url(#glow)"/><path d="M0 0V1" stroke="${CHARCOAL}" stroke-width=".04"/>
    <circle cy="1.62" r=".19" fill="#fffbe9"/><path d="M-.75 1.6Q-.7 1.1-.13 1V.82H.13V1Q.7 1.1.75 1.6Z" fill="${color}"/>
    <path d="M-.55 1.48Q-.48 1.2-.2 1.13" fill="none" stroke="white" stroke-opacity=".4" stroke-width=".06"/>`,
    size,
  );
}

export function drawPicture(wall, area) {
  const [x, y, width, height] = area;
  const { random } = wall;
  const drawHill = (left, radius) =>
    wall.drawCircle([x + width * left, y], height * radius, random.pick(ACCENTS));
  return [
    drawFrame(wall, area, { color: random.pick([CHARCOAL, ...WOODS]), thickness: 0.08 }),
    wall.drawRectangle(area, WHITE),
    wall.clipToPolygon(buildRectangle(expandRectangle(area, -0.16)), [
      wall.drawRectangle(area, '#f6dfc2'),
      wall.drawCircle(
        [x + width * random.float(0.3, 0.7), y + height * 0.68],
        height * 0.13,
        '#ee9a45',
      ),
      drawHill(0.2, random.float(0.4, 0.55)),
      drawHill(0.85, random.float(0.3, 0.45)),
    ]),
  ];
}

export function drawPegboard(wall, area) {
  const [x, y, width, height] = area;
  const { random } = wall;
  const holes = mapRange(x + 0.15, x + width, 0.3, (left) =>
    mapRange(y + 0.15, y + height, 0.3, (bottom) => [left, bottom, 0.04, 0.04]),
  );
  const top = y + height - 0.45;
  const toolHeads = [
    (left) => wall.drawRectangle([left - 0.25, top - 0.1, 0.5, 0.22], CHARCOAL),
    (left) => [
      wall.drawCircle([left, top], 0.18, STEEL),
      wall.drawRectangle([left - 0.06, top, 0.12, 0.2], WOODS[2]),
    ],
    (left) =>
      wall.drawPolygon(
        [
          [left - 0.08, top + 0.2],
          [left + 0.08, top + 0.2],
          [left + 0.28, top - 0.8],
          [left - 0.08, top - 0.8],
        ],
        '#8792a6',
      ),
  ];
  return [
    drawFrame(wall, area, { color: WOODS[3], thickness: 0.1 }),
    wall.drawRectangle(area, WOODS[2]),
    wall.drawRectangles(holes.flat(), WOODS[3]),
    mapRange(x + 0.5, x + width - 0.3, 0.68, (left) => {
      const length = random.float(1.1, height - 0.8);
      return [
        wall.drawRectangle([left - 0.04, top - length, 0.08, length], '#8792a6'),
        random.pick(toolHeads)(left),
        wall.drawRectangle([left - 0.09, top - length, 0.18, 0.6], random.pick(ACCENTS)),
      ];
    }),
  ];
}

export function drawStringLights(wall, [x, y], width) {
  const wire = mapRange(0, width + 0.01, width / 18, (offset) => [
    x + offset,
    y - 0.7 * Math.abs(Math.sin((3 * Math.PI * offset) / width)),
  ]);
  return [
    wall.drawPolyline(wire, 0.05, CHARCOAL),
    wire.map(([bulbX, bulbY]) => [
      wall.light.hasLampsOn && wall.drawCircle([bulbX, bulbY - 0.15], 1, 'url(#glow)'),
      wall.drawCircle([bulbX, bulbY - 0.15], 0.12, '#fff4cf', EMISSIVE),
    ]),
  ];
}

export function drawBasketballHoop(wall, [x, y]) {
  const net = mapRange(-0.6, 0.61, 0.15, (offset, index) =>
    index % 2 ? [x + offset * 0.6, y - 0.7] : [x + offset, y + 0.4],
  );
  return [
    drawFrame(wall, [x - 1.7, y, 3.4, 2.2], { color: CHARCOAL, thickness: 0.08 }),
    wall.drawRectangle([x - 1.7, y, 3.4, 2.2], WHITE),
    wall.drawPolyline(net, 0.05, STEEL),
    wall.drawPolyline(
      [
        [x - 0.75, y + 0.4],
        ...buildRectangle([x - 0.6, y + 0.4, 1.2, 1]),
        [x - 0.6, y + 0.4],
        [x + 0.75, y + 0.4],
      ],
      0.12,
      ACCENTS[0],
    ),
  ];
}

export function drawClock(wall, [x, y]) {
  return [
    wall.drawCircle([x, y], 0.6, wall.random.pick(ACCENTS)),
    wall.drawCircle([x, y], 0.5, WHITE),
    wall.drawPolyline(
      [
        [x - 0.22, y + 0.15],
        [x, y],
        [x + 0.27, y + 0.3],
      ],
      0.05,
      CHARCOAL,
    ),
  ];
}
