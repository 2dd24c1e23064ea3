import { SHADOW_COLOR } from '../engine/lighting.js';
import { buildRectangle } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, BRICKS, CHARCOAL, CONCRETES, SIDINGS, WHITE } from './colors.js';
import {
  drawBasketballHoop,
  drawStringLights,
  drawDoor,
  drawFrame,
  drawGarageDoor,
  drawLantern,
  drawOutsideWindow,
  drawPegboard,
} from './fixtures.js';
import { drawWorkbench } from './household.js';
import { drawCartonStack, drawShelving } from './storage.js';
import { drawBrick, drawPlanks, drawSiding } from './surfaces.js';

// Rooflines from the left eave to the right, as fractions of the building's width.
const GABLE = [
  [0, 0],
  [0.5, 0.27],
  [1, 0],
];
const STEEP_GABLE = [
  [0, 0],
  [0.5, 0.4],
  [1, 0],
];
const GAMBREL = [
  [0, 0],
  [0.17, 0.25],
  [0.5, 0.38],
  [0.83, 0.25],
  [1, 0],
];
const SLOPE = [
  [0, 0.02],
  [1, 0.16],
];
const FLAT = [
  [0, 0.06],
  [1, 0.06],
];

export function pickBuildingStyle(random, { isBrick = random.boolean(0.35) } = {}) {
  return {
    drawWall: isBrick ? drawBrick : random.pick([drawSiding, drawSiding, drawPlanks]),
    wallColor: random.pick(isBrick ? BRICKS : SIDINGS),
    roofline: random.pick(isBrick ? [FLAT, GABLE] : [GABLE, GABLE, STEEP_GABLE, GAMBREL, SLOPE]),
    roofColor: random.pick(['#4a5068', '#6d5450', '#3f5c62', '#8a5546']),
    accentColor: random.pick(ACCENTS),
  };
}

/** Walls and roof. `facade` is markup for the front wall, which lies in the painter's plane. */
function drawShell(painter, { width, height, depth, style }, facade) {
  const { drawWall, wallColor, roofColor } = style;
  const roofline = style.roofline.map(([x, y]) => [x * width, height + y * width]);
  const outline = [[0, 0], ...roofline, [width, 0]];
  const ridgeHeight = Math.max(...roofline.map(([, y]) => y));
  const sideWalls = [
    [painter.moveTo([0, 0, depth], -90), roofline[0][1]],
    [painter.moveTo([width, 0, 0], 90), roofline.at(-1)[1]],
  ].map(([wall, eaveHeight]) => {
    // Drawn even when hidden, so that every view consumes the same random numbers.
    const markup = [
      drawWall(wall, [0, 0, depth, eaveHeight], wallColor),
      mapRange(3.4, height - 3, 9, (y) =>
        mapRange(3, depth - 4, 8, (x) => drawOutsideWindow(wall, [x, y, 2.6, 2.8])),
      ),
      wall.drawRectangle([0, eaveHeight - 0.9, depth, 0.9], SHADOW_COLOR, { opacity: 0.2 }),
      wall.drawRectangle([0, 0, depth, eaveHeight], 'url(#falloff)'),
    ];
    return wall.isFrontVisible && markup;
  });

  const extendEave = ([x, y], [innerX, innerY]) => {
    const scale = 0.9 / Math.hypot(x - innerX, y - innerY);
    return [x + (x - innerX) * scale, y + (y - innerY) * scale];
  };
  const eaves = roofline
    .with(0, extendEave(roofline[0], roofline[1]))
    .with(-1, extendEave(roofline.at(-1), roofline.at(-2)));
  const slopes = eaves.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = eaves[index];
    const edge = [
      [startX, startY],
      [endX, endY],
      [endX, endY + 0.55],
      [startX, startY + 0.55],
    ];
    const isTopVisible =
      (endX - startX) * (painter.eye[1] - startY) > (endY - startY) * (painter.eye[0] - startX);
    return { edge, isTopVisible, markup: painter.drawPrism(edge, [-0.7, depth + 0.5], roofColor) };
  });
  const fascia = painter.moveTo([0, 0, -0.7]);

  return [
    slopes.map(({ isTopVisible, markup }) => !isTopVisible && markup),
    painter.drawPrism(outline, [0, depth], wallColor),
    sideWalls,
    painter.clipToPolygon(outline, [
      drawWall(painter, [0, 0, width, ridgeHeight], wallColor),
      drawWall !== drawBrick &&
        painter.drawRectangles(
          [0, width - 0.4].map((x) => [x, 0, 0.4, ridgeHeight]),
          WHITE,
        ),
      painter.drawPolygon(outline, 'url(#falloff)'),
      painter.drawPolyline(eaves, 1.7, SHADOW_COLOR, { opacity: 0.22 }),
      roofline.length > 2 &&
        [
          [0.05, WHITE],
          [0.037, painter.light.glass],
        ].map(([radius, color]) =>
          painter.drawCircle(
            [width / 2, height + (ridgeHeight - height) * 0.4],
            radius * width,
            color,
          ),
        ),
    ]),
    facade,
    slopes.map(({ isTopVisible, markup }) => isTopVisible && markup),
    fascia.drawPolygons(
      slopes.map(({ edge }) => edge),
      WHITE,
    ),
    fascia.drawPolyline(
      eaves.map(([x, y]) => [x, y + 0.58]),
      0.22,
      roofColor,
    ),
  ];
}

export function drawHouse(painter, { style, width = 22, storyCount = 2 }) {
  const shutterColor =
    style.drawWall !== drawBrick && painter.random.boolean(0.6) && style.roofColor;
  const bayWidth = width / Math.round(width / 7.3);
  const doorX = bayWidth * 1.5 - 1.5;
  const windows = mapRange(0, storyCount, 1, (story) =>
    mapRange(
      bayWidth / 2 - 1.5,
      width,
      bayWidth,
      (x, bay) =>
        (story > 0 || bay !== 1) &&
        drawOutsideWindow(painter, [x, 3.6 + story * 8, 3, 4.3], { shutterColor }),
    ),
  );
  const facade = [
    painter.drawRectangle([0, 0, width, 1.2], CONCRETES[0]),
    windows,
    drawDoor(painter, [doorX, 1.2], style.accentColor),
    drawLantern(painter, [doorX + 4, 6.6]),
    [0, 1, 2].map((step) =>
      painter.drawBox(
        [doorX - 0.8, step * 0.4, step * 0.4 - 1.2, 4.6, 0.4, 1.2 - step * 0.4],
        CONCRETES[2],
      ),
    ),
    painter.drawPrism(
      [
        [doorX - 1.2, 8.4],
        [doorX + 4.2, 8.4],
        [doorX + 1.5, 9.9],
      ],
      [-1.2, 0],
      WHITE,
    ),
  ];
  return drawShell(painter, { width, height: 2 + storyCount * 8, depth: 24, style }, facade);
}

function drawGarageInterior(painter, width) {
  const backWall = painter.moveTo([0, 0, 11]);
  return [
    painter.drawRectangle([0, 0, width, 9], '#c9b08f', { isEmissive: true }),
    backWall.drawRectangle([0, 0, width, 9], '#e9d5b2', { isEmissive: true }),
    painter
      .createHorizontalFrame()
      .drawRectangle([0, 0, width, 11], '#aaa5a6', { isEmissive: true }),
    drawPegboard(backWall, [9.5, 3.7, 5, 2.5]),
    drawShelving(painter.moveTo([1.5, 0, 9.3]), { width: 6.5 }),
    drawWorkbench(painter.moveTo([9.5, 0, 9])),
    drawCartonStack(painter.moveTo([3.4, 0, 3]), {}),
    backWall.drawCircle([width / 2, 6.5], 9, 'url(#glow)', { opacity: 0.6 }),
  ];
}

export function drawGarage(painter, { style, isOpen }) {
  const width = 18;
  const doorway = [2.7, 0, 12.6, 7.6];
  const doorColor = painter.random.pick([WHITE, style.accentColor, style.accentColor, '#b9814f']);
  const facade = [
    drawFrame(painter, doorway, { thickness: 0.45 }),
    isOpen && painter.clipToPolygon(buildRectangle(doorway), drawGarageInterior(painter, width)),
    drawGarageDoor(painter, isOpen ? [2.7, 6.2, 12.6, 1.4] : doorway, doorColor),
    [1.3, 16.7].map((x) => drawLantern(painter, [x, 6.3])),
    painter.light.hasLampsOn &&
      painter.createHorizontalFrame().drawPolygon(
        [
          [2.7, 0],
          [15.3, 0],
          [18, -12],
          [0, -12],
        ],
        'url(#beam)',
      ),
  ];
  const eave = painter.moveTo([0, 0, -0.8]);
  const decoration = painter.random.pick([
    '',
    drawBasketballHoop(eave, [9, 8.9]),
    drawStringLights(eave, [0, 9.2], width),
  ]);
  return [drawShell(painter, { width, height: 9.3, depth: 20, style }, facade), decoration];
}

export function drawShed(painter, { style }) {
  const drawDoorLeaf = (x) => [
    painter.drawRectangle([x, 0.3, 2.6, 6.2], WHITE),
    drawPlanks(painter, [x + 0.25, 0.55, 2.1, 5.7], style.accentColor),
    painter.drawPolyline(
      [
        [x + 0.2, 0.5],
        [x + 2.4, 3.4],
        [x + 0.2, 3.4],
        [x + 2.4, 3.4],
        [x + 0.2, 6.3],
      ],
      0.22,
      WHITE,
    ),
  ];
  const facade = [
    painter.drawRectangle([1.15, 0.2, 5.5, 6.4], lightenColor(style.wallColor, -0.25)),
    [1.27, 3.93].map(drawDoorLeaf),
    painter.drawRectangle([3.55, 3.25, 0.7, 0.3], CHARCOAL),
    drawOutsideWindow(painter, [8.4, 3.4, 2.2, 2.4]),
    drawLantern(painter, [7.4, 5.7]),
    painter.light.hasLampsOn && drawStringLights(painter, [0, 7.5], 12),
    mapRange(8.3, 10.9, 0.3, (x) => [
      painter.drawCircle([x, 3.05], 0.28, '#4a9560'),
      painter.drawCircle(
        [x, painter.random.float(3.1, 3.45)],
        0.13,
        painter.random.pick(['#f78fb0', '#ffd65c', WHITE]),
      ),
    ]),
    painter.drawBox([8, 2.3, -0.5, 3, 0.6, 0.5], style.accentColor),
    painter.drawBox([1, 0, -0.7, 5.8, 0.3, 0.7], '#b9814f'),
  ];
  return drawShell(painter, { width: 12, height: 7.4, depth: 10, style }, facade);
}
