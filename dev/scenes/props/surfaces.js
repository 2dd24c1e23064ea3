/** Each function fills the rectangle `[x, y, width, height]` of a painter's plane with a material. */
import { SHADOW_COLOR } from '../engine/lighting.js';
import { buildEllipse } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { WHITE } from './colors.js';

const TONE_OFFSETS = [-0.035, -0.012, 0.01, 0.03];

// One path for each tone, because thousands of separate paths rasterize slowly.
function drawInTones(painter, rectangles, color) {
  const groups = TONE_OFFSETS.map(() => []);
  for (const rectangle of rectangles) painter.random.pick(groups).push(rectangle);
  return groups.map((group, index) =>
    painter.drawRectangles(group, lightenColor(color, TONE_OFFSETS[index])),
  );
}

function drawCourses(painter, area, color, { length, thickness, joint, jointLightness }) {
  const [x, y, width, height] = area;
  const units = mapRange(y, y + height, thickness, (bottom, row) =>
    mapRange(x - ((row % 2) * length) / 2, x + width, length, (start) => {
      const left = Math.max(x, start);
      return [
        left,
        bottom,
        Math.min(start + length - joint, x + width) - left,
        Math.min(thickness - joint, y + height - bottom),
      ];
    }),
  );
  return [
    painter.drawRectangle(area, lightenColor(color, jointLightness)),
    drawInTones(painter, units.flat(), color),
  ];
}

export function drawBrick(painter, area, color) {
  return drawCourses(painter, area, color, {
    length: 1.15,
    thickness: 0.44,
    joint: 0.05,
    jointLightness: 0.1,
  });
}

export function drawBlocks(painter, area, color) {
  return drawCourses(painter, area, color, {
    length: 1.7,
    thickness: 0.85,
    joint: 0.05,
    jointLightness: -0.08,
  });
}

export function drawSiding(painter, area, color) {
  const [x, y, width, height] = area;
  const laps = mapRange(y, y + height, 0.65, (bottom) => [x, bottom, width, 0.08]);
  return [
    painter.drawRectangle(area, color),
    painter.drawRectangles(laps, SHADOW_COLOR, { opacity: 0.14 }),
  ];
}

export function drawPlanks(painter, area, color) {
  const [x, y, width, height] = area;
  const planks = mapRange(x, x + width, 0.6, (left) => {
    const plankWidth = Math.min(0.565, x + width - left);
    const split = height > 16 ? height - painter.random.float(1, 9) : 0;
    return [
      [left, y, plankWidth, split],
      [left, y + split + 0.04, plankWidth, height - split - 0.04],
    ];
  });
  return [
    painter.drawRectangle(area, lightenColor(color, -0.12)),
    drawInTones(painter, planks.flat(), color),
  ];
}

export function drawWainscot(painter, area, color) {
  const [x, y, width] = area;
  return [
    painter.drawRectangle(area, color),
    painter.drawRectangle([x, y, width, 3], WHITE),
    painter.drawRectangles(
      [
        [x, y + 2.78, width, 0.05],
        ...mapRange(x + 0.25, x + width - 1, 2, (left) => [left, y + 0.8, 1.5, 1.7]),
      ],
      SHADOW_COLOR,
      { opacity: 0.07 },
    ),
  ];
}

export function drawWallpaper(painter, area, color) {
  const [x, y, width, height] = area;
  const stripes = mapRange(x, x + width, 0.8, (left) => [left, y, 0.35, height]);
  return [
    drawPaint(painter, area, color),
    painter.drawRectangles(stripes, WHITE, { opacity: 0.25 }),
  ];
}

export function drawPaint(painter, area, color) {
  return [painter.drawRectangle(area, color), painter.drawRectangle(area.with(3, 0.5), WHITE)];
}

export function drawSpeckles(painter, [x, y, width, height], color, { count, size }) {
  const { random } = painter;
  return [-0.07, 0.06].map((lightness) => {
    const diamonds = mapRange(0, count, 1, () => {
      const [centerX, centerY] = [
        random.float(x + size, x + width - size),
        random.float(y + size, y + height - size),
      ];
      const radius = size * random.float(0.4, 1);
      return [
        [centerX - radius, centerY],
        [centerX, centerY + radius],
        [centerX + radius, centerY],
        [centerX, centerY - radius],
      ];
    });
    return painter.drawPolygons(diamonds, lightenColor(color, lightness));
  });
}

export function drawGravel(painter, area, color) {
  return [
    painter.drawRectangle(area, color),
    drawSpeckles(painter, area, color, { count: 900, size: 0.2 }),
  ];
}

export function drawConcrete(painter, area, color) {
  const { random } = painter;
  const [x, y, width, height] = area;
  const slabWidth = width / Math.max(2, Math.round(width / 7));
  const joints = [
    ...mapRange(x + slabWidth, x + width, slabWidth, (left) => [left, y, 0.06, height]),
    ...mapRange(y, y + height, 6, (bottom) => [x, bottom, width, 0.08]),
  ];
  const stains = mapRange(0, 4, 1, () =>
    buildEllipse(
      [x + width * random.float(0.25, 0.75), y + height * random.float(0.4, 0.9)],
      random.float(0.6, 1.8),
    ),
  );
  return [
    painter.drawRectangle(area, color),
    drawSpeckles(painter, area, color, { count: 220, size: 0.06 }),
    stains.map((stain) => painter.drawPolygon(stain, 'url(#stain)', { opacity: 0.4 })),
    painter.drawRectangles(joints, lightenColor(color, -0.12)),
  ];
}

export function drawCheckerboard(painter, area, color) {
  const [x, y, width, height] = area;
  const size = width / 10;
  const tiles = mapRange(size, height, size, (offset, row) =>
    mapRange(x + (row % 2) * size, x + width, 2 * size, (left) => [
      left,
      y + height - offset,
      size,
      size,
    ]),
  );
  return [
    painter.drawRectangle(area, lightenColor(color, 0.09)),
    painter.drawRectangles(tiles.flat(), lightenColor(color, -0.16)),
  ];
}
