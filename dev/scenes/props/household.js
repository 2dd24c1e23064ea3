import { buildEllipse } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, BRASS, CHARCOAL, STEEL, WHITE, WOODS } from './colors.js';
import { expandRectangle } from './fixtures.js';
import { buildContainerRow } from './storage.js';

function buildLegs([width, height, depth], color) {
  return [0.1, width - 0.3].map((x) =>
    [0.1, depth - 0.3].map((z) => ({ box: [x, 0, z, 0.2, height, 0.2], color })),
  );
}

export function drawSofa(painter, { seatCount = 2 }) {
  const color = painter.random.pick(ACCENTS);
  const width = seatCount * 2.1 + 1;
  const pillow = [
    [0.7, 1.6],
    [1.8, 1.5],
    [1.95, 2.55],
    [0.8, 2.7],
  ];
  return painter.drawParts([
    buildLegs([width, 0.5, 2.7], WOODS[3]),
    [0, width - 0.5].map((x) => ({
      box: [x, 0.5, 0, 0.5, 1.7, 2.7],
      markup: painter.drawPrism(
        [[x, 0.5], [x + 0.5, 0.5], ...buildEllipse([x + 0.25, 1.95], 0.25).slice(0, 15)],
        [0, 2.7],
        color,
      ),
    })),
    { box: [0.5, 0.5, 0.1, width - 1, 0.5, 2.6], color: lightenColor(color, -0.07) },
    mapRange(0.53, width - 0.6, 2.1, (x) => [
      { box: [x, 1, 0, 2.04, 0.5, 2], color: lightenColor(color, 0.06) },
      { box: [x, 1, 2, 2.04, 2.1, 0.7], color: lightenColor(color, 0.02) },
    ]),
    {
      box: [0.7, 1.5, 1.6, 1.25, 1.2, 0.35],
      markup: painter.drawPrism(pillow, [1.6, 1.95], '#f7e6c4'),
    },
  ]);
}

export function drawDresser(painter, { color = painter.random.pick(WOODS) }) {
  const drawers = mapRange(0.55, 2.8, 0.8, (y) => [0.15, y, 2.7, 0.68]);
  return [
    painter.drawParts([
      buildLegs([3, 0.4, 1.5], CHARCOAL),
      { box: [0, 0.4, 0, 3, 2.6, 1.5], color: lightenColor(color, -0.07) },
    ]),
    painter.isFrontVisible && [
      painter.drawRectangles(drawers, color),
      painter.drawRectangles(
        drawers.map(([, y]) => [1.1, y + 0.35, 0.8, 0.08]),
        CHARCOAL,
      ),
    ],
  ];
}

export function drawBookcase(painter) {
  const { random } = painter;
  const color = random.pick([WHITE, ...WOODS]);
  return [
    painter.drawBox([0, 0, 0, 3, 6.2, 1], color),
    mapRange(0.3, 6, 1.18, (y) => [
      painter.drawRectangle([0.14, y, 2.72, 1.04], lightenColor(color, -0.25)),
      mapRange(0.2, random.float(1, 2.6), 0.2, (x) =>
        painter.drawRectangle(
          [x, y, 0.18, random.float(0.6, 0.92)],
          random.pick([...ACCENTS, WHITE]),
        ),
      ),
    ]),
  ];
}

export function drawFloorLamp(painter) {
  return [
    painter.drawLathe(
      [
        [0.5, 0],
        [0.45, 0.1],
      ],
      CHARCOAL,
    ),
    painter.drawLathe(
      [
        [0.04, 0.1],
        [0.04, 4.5],
      ],
      BRASS,
    ),
    painter.drawLathe(
      [
        [0.8, 4.5],
        [0.5, 5.6],
      ],
      '#fff0c8',
    ),
    painter.drawGlow([0, 5, 0], 3),
  ];
}

export function drawPottedPlant(painter, { size = 1 }) {
  const { random } = painter;
  const leaves = [-52, 48, -30, 28, -12, 12, 0, -40, 36].map((angle) => {
    const color = painter.shadeColor(random.pick(['#3f8a5c', '#57a56a', '#2f7355', '#74b877']));
    return `<g transform="rotate(${angle + random.float(-6, 6)}) scale(${random.float(0.65, 1.1)})">
      <path d="M-.02 0V-1.2Q-.75-1.9 0-2.9Q.75-1.9.02-1.2V0Z" fill="${color}"/>
      <path d="M0-1.2V-2.6" stroke="white" stroke-opacity=".25" stroke-width=".03"/></g>`;
  });
  return [
    painter.drawLathe(
      [
        [0.42 * size, 0],
        [0.6 * size, 1.1 * size],
      ],
      random.pick(['#d37b56', WHITE, ACCENTS[1]]),
    ),
    painter.createHorizontalFrame(1.1 * size).drawCircle([0, 0], 0.52 * size, '#5a4034'),
    painter.drawSprite([0, 1.1 * size, 0], leaves, size),
  ];
}

export function drawRug(ground, area) {
  const color = lightenColor(ground.random.pick(ACCENTS), 0.08);
  const isRound = ground.random.boolean();
  return [0, 0.3, 0.42, 0.9, 1.05].map((inset, index) => {
    const [x, y, width, depth] = expandRectangle(area, -inset);
    const bandColor = index % 2 ? '#f6ead3' : color;
    return isRound
      ? ground.drawPolygon(
          buildEllipse([x + width / 2, y + depth / 2], width / 2, depth / 2),
          bandColor,
        )
      : ground.drawRectangle([x, y, width, depth], bandColor);
  });
}

export function drawWorkbench(painter) {
  const color = painter.random.pick(WOODS);
  return painter.drawParts([
    buildLegs([5, 2.7, 2], painter.random.pick([CHARCOAL, color])),
    { box: [0.3, 0.5, 0.1, 4.4, 0.12, 1.8], color },
    buildContainerRow(painter, [0.4, 0.62, 0.3, 4.2, 1.2, 1.3]),
    { box: [0, 2.7, 0, 5, 0.25, 2], color },
    { box: [0.5, 2.95, 0.6, 1.5, 0.45, 0.7], color: ACCENTS[0] },
    { box: [0.46, 3.4, 0.56, 1.58, 0.15, 0.78], color: CHARCOAL },
    [3.4, 4.2].map((x) => ({
      box: [x - 0.3, 2.95, 0.7, 0.6, 0.65, 0.6],
      markup: painter.moveTo([x, 2.95, 1]).drawLathe(
        [
          [0.3, 0],
          [0.3, 0.65],
        ],
        painter.random.pick(ACCENTS),
      ),
    })),
  ]);
}

export function drawBicycle(painter) {
  const [rearHub, crank, frontHub, seat, stem] = [
    [1.1, 1.1],
    [2.5, 1],
    [4.5, 1.1],
    [2.05, 2.6],
    [4, 2.7],
  ];
  const drawWheel = (hub) => {
    const rim = buildEllipse(hub, 1.03);
    return [
      rim
        .slice(0, 14)
        .map(
          (point, index) =>
            index % 2 === 0 && painter.drawPolyline([point, rim[index + 14]], 0.02, STEEL),
        ),
      painter.drawPolygons([buildEllipse(hub, 1.1), buildEllipse(hub, 0.96).reverse()], CHARCOAL),
    ];
  };
  return [
    painter.createHorizontalFrame().drawPolygon(buildEllipse([2.8, 0], 3.2, 0.7), 'url(#stain)'),
    [rearHub, frontHub].map(drawWheel),
    painter.drawPolyline(
      [
        [4, 2.7],
        [3.85, 3.25],
        [4.35, 3.35],
      ],
      0.09,
      CHARCOAL,
    ),
    painter.drawPolyline(
      [[1.95, 3], crank, rearHub, seat, stem, crank, stem, frontHub],
      0.13,
      painter.random.pick(ACCENTS),
    ),
    painter.drawPolygon(buildEllipse([2, 3.03], 0.42, 0.11), '#6b4430'),
    painter.drawCircle(crank, 0.24, CHARCOAL),
  ];
}

export function drawTireStack(painter) {
  return mapRange(0, painter.random.integer(2, 4) * 0.65, 0.65, (y) => [
    painter.drawLathe(
      [
        [0.88, y],
        [1.05, y + 0.14],
        [1.05, y + 0.5],
        [0.88, y + 0.65],
      ],
      '#444859',
    ),
    painter.createHorizontalFrame(y + 0.65).drawCircle([0, 0], 0.55, '#222433'),
  ]);
}

export function drawWaterHeater(painter, { ceilingHeight }) {
  return [
    [-0.35, 0.3].map((x) =>
      painter.drawBox([x, 4.7, 0, 0.11, ceilingHeight - 4.7, 0.11], '#c9804d'),
    ),
    painter.drawLathe(
      [
        [0.95, 0],
        [0.95, 4.6],
        [0.8, 4.85],
        [0.3, 5],
      ],
      '#dfe4ea',
    ),
    painter.moveTo([0, 0, -0.95]).drawRectangle([-0.3, 2.8, 0.6, 0.85], ACCENTS[1]),
    painter.drawBox([-0.25, 0.7, -1.05, 0.5, 0.5, 0.12], CHARCOAL),
  ];
}

export function drawWasher(painter) {
  return [
    painter.drawBox([0, 0, 0, 2.3, 3.1, 2.2], '#f1f3f6'),
    painter.isFrontVisible && [
      painter.drawRectangles(
        [
          [0, 2.5, 2.3, 0.03],
          [1.4, 2.68, 0.65, 0.24],
        ],
        CHARCOAL,
      ),
      painter.drawCircle([0.45, 2.8], 0.14, STEEL),
      painter.drawCircle([1.15, 1.35], 0.85, STEEL),
      painter.drawCircle([1.15, 1.35], 0.68, '#3d5680'),
      painter.drawCircle([0.95, 1.58], 0.2, WHITE, { opacity: 0.35 }),
    ],
  ];
}

/** Rises to the right. */
export function drawStairs(painter, { height }) {
  const treadColor = painter.random.pick(WOODS);
  const [run, rise] = [0.72, 0.7];
  const length = (height / rise) * run;
  return [
    painter.drawParts(
      mapRange(rise, height, rise, (top, index) => [
        { box: [index * run, 0, 0, run, top - 0.14, 3], color: WHITE },
        { box: [index * run, top - 0.14, -0.08, run, 0.14, 3.08], color: treadColor },
      ]),
    ),
    painter.drawRectangles(
      mapRange(rise, height, rise, (top, index) => [
        index * run + 0.3,
        top,
        0.09,
        Math.min(2.3, height - top),
      ]),
      CHARCOAL,
    ),
    painter.drawPolyline(
      [
        [0, 2.7],
        [length * (1 - 2.7 / height), height],
      ],
      0.2,
      treadColor,
    ),
  ];
}

/** A rake and a spade, standing against a wall. */
export function drawGardenTools(wall) {
  return [
    wall.drawRectangles(
      [
        [0.45, 0, 0.1, 5],
        [1.65, 1, 0.1, 3.2],
        [1.45, 4.15, 0.5, 0.12],
      ],
      '#5d3b24',
    ),
    wall.drawRectangles(
      [[-0.1, 4.9, 1.2, 0.12], ...mapRange(-0.1, 1.1, 0.19, (x) => [x, 5, 0.06, 0.4])],
      ACCENTS[2],
    ),
    wall.drawPolygon(
      [
        [1.3, 1.2],
        [2.1, 1.2],
        [2.05, 0.35],
        [1.7, 0],
        [1.35, 0.35],
      ],
      '#7d889c',
    ),
  ];
}
