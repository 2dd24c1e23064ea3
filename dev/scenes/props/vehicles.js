/** A vehicle's nose is at x = 0 and its near side at z = 0. */
import { LAMP_COLOR, SHADOW_COLOR } from '../engine/lighting.js';
import { buildEllipse, buildRectangle } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, CAR_PAINTS, CHARCOAL, STEEL, WHITE } from './colors.js';

const GLASS = '#2b3a57';
// `cabin` holds the x of the windshield's foot, the roof's two ends, and the rear window's foot.
const CAR_BODIES = [
  { length: 14.5, beltline: 3, roofline: 4.7, cabin: [3.9, 6.1, 10.2, 12.6] },
  { length: 13, beltline: 3.1, roofline: 4.9, cabin: [3.3, 5.3, 11.2, 12.6] },
  { length: 15, beltline: 3.6, roofline: 5.6, cabin: [4, 5.6, 13.7, 14.6] },
];

function getVisibleSide(painter, width) {
  return painter.moveTo([0, 0, painter.eye[2] < width / 2 ? 0 : width]);
}

function drawTires(painter, axles, { width, radius }) {
  const positions = axles.flatMap((x) => [
    [x, 0],
    [x, width - 0.8],
  ]);
  const contactPatches = positions.map(([x, z]) => buildEllipse([x, z + 0.4], radius * 1.3, 0.75));
  return [
    painter.createHorizontalFrame().drawPolygons(contactPatches, SHADOW_COLOR, { opacity: 0.3 }),
    positions.map(([x, z]) =>
      painter.drawPrism(buildEllipse([x, radius], radius), [z, z + 0.8], '#272938'),
    ),
  ];
}

function drawWheelFace(side, x, radius) {
  const hub = [x, radius];
  return [
    side.drawPolygon(buildEllipse([x, radius * 0.9], radius * 1.25).slice(0, 15), '#1c1d2a'),
    side.drawCircle(hub, radius, CHARCOAL),
    side.drawCircle(hub, radius * 0.62, '#d8dde6'),
    mapRange(0, 2 * Math.PI, 0.4 * Math.PI, (angle) =>
      side.drawCircle(
        [x + radius * 0.38 * Math.cos(angle), radius + radius * 0.38 * Math.sin(angle)],
        radius * 0.13,
        '#6b7388',
      ),
    ),
  ];
}

export function drawCar(painter) {
  const color = painter.random.pick(CAR_PAINTS);
  const { length, beltline, roofline, cabin } = painter.random.pick(CAR_BODIES);
  const [cowl, roofStart, roofEnd, deck] = cabin;
  const width = 5.8;
  const axles = [2.7, length - 2.9];
  const body = [
    [0.3, 0.7],
    [0, 1.1],
    [0, beltline - 0.75],
    [0.25, beltline - 0.45],
    [1.2, beltline - 0.2],
    [cowl, beltline],
    [length - 0.4, beltline],
    [length, beltline - 0.5],
    [length, 1.1],
    [length - 0.4, 0.7],
  ];
  const buildBodySection = (z, shoulder) =>
    body.map(([x, y]) => [x, y > beltline - 0.7 ? y - shoulder : y, z]);
  // The cabin's sides lean inward. `isNear` picks the side at z = 0.
  const createCabinSideMapper =
    (isNear) =>
    ([x, y]) => {
      const inset = 0.3 + (y - beltline) * 0.28;
      return [x, y, isNear ? inset : width - inset];
    };
  const cabinOutline = [
    [cowl, beltline],
    [roofStart, roofline - 0.15],
    [roofStart + 0.8, roofline],
    [roofEnd - 0.7, roofline],
    [roofEnd, roofline - 0.15],
    [deck, beltline],
  ];
  const [sill, header, pillar] = [beltline + 0.1, roofline - 0.32, (roofStart + roofEnd) / 2 - 0.2];
  const sideWindows = [
    [
      [cowl + 0.6, sill],
      [roofStart + 0.2, header],
      [pillar, header],
      [pillar, sill],
    ],
    [
      [pillar + 0.3, sill],
      [pillar + 0.3, header],
      [roofEnd - 0.4, header],
      [deck - 0.9, sill],
    ],
  ];
  const windshieldEdge = [
    [cowl + 0.1, beltline + 0.08],
    [roofStart - 0.12, roofline - 0.24],
  ];
  const side = getVisibleSide(painter, width);
  const nose = painter.moveTo([0, 0, width], -90);
  const isSideVisible = painter.eye[2] < 0 || painter.eye[2] > width;

  return [
    painter
      .createHorizontalFrame()
      .drawRectangle([0.4, 0, length - 0.8, width], SHADOW_COLOR, { opacity: 0.25 }),
    drawTires(painter, axles, { width, radius: 1.15 }),
    painter.drawSolid(
      [
        buildBodySection(0, 0.25),
        buildBodySection(0.3, 0),
        buildBodySection(width - 0.3, 0),
        buildBodySection(width, 0.25),
      ],
      color,
    ),
    painter.drawSolid(
      [
        cabinOutline.map(createCabinSideMapper(true)),
        cabinOutline.map(createCabinSideMapper(false)),
      ],
      color,
    ),
    painter.eye[0] < roofStart &&
      painter.drawPolygon(
        [
          ...windshieldEdge.map(createCabinSideMapper(true)),
          ...windshieldEdge.map(createCabinSideMapper(false)).reverse(),
        ],
        GLASS,
      ),
    isSideVisible && [
      painter.drawPolygons(
        sideWindows.map((outline) => outline.map(createCabinSideMapper(painter.isFrontVisible))),
        GLASS,
      ),
      side.drawRectangles(
        [
          [0.3, 0.7, length - 0.7, 0.35],
          [cowl + 0.4, 1, 0.04, beltline - 1.25],
          [pillar + 0.1, 1, 0.04, beltline - 1.25],
          [pillar - 0.8, beltline - 0.65, 0.55, 0.12],
          [pillar + 1.9, beltline - 0.65, 0.55, 0.12],
        ],
        lightenColor(color, -0.18),
      ),
      side.drawRectangle([length - 0.55, beltline - 1.15, 0.55, 0.4], '#c22f3a'),
      side.drawRectangle([0, beltline - 1.25, 0.6, 0.42], '#fff6dc'),
      axles.map((x) => drawWheelFace(side, x, 1.15)),
    ],
    nose.isFrontVisible && [
      nose.drawRectangles(
        [
          [1.6, beltline - 1.3, 2.6, 0.47],
          [0.5, 1, 4.8, 0.35],
        ],
        CHARCOAL,
      ),
      nose.drawRectangles(
        [0.05, 4.55].map((x) => [x, beltline - 1.25, 1.2, 0.42]),
        '#fff6dc',
        { isEmissive: true },
      ),
      nose.drawRectangle([2.4, 1, 1, 0.45], WHITE),
    ],
  ];
}

export function drawCamper(painter) {
  const color = painter.random.pick(ACCENTS);
  const width = 7;
  const outline = [
    [3.6, 1.5],
    [3, 2.4],
    [3, 4.4],
    [3.1, 6.4],
    [3.6, 7.8],
    [4.6, 8.7],
    [6, 9],
    [17, 9],
    [18.4, 8.6],
    [19.2, 7.6],
    [19.5, 6],
    [19.5, 4.4],
    [19.5, 2.4],
    [18.8, 1.5],
  ];
  const side = getVisibleSide(painter, width);
  const nose = painter.moveTo([3.05, 0, width], -90);
  const drawPane = (wall, [x, y, paneWidth, height]) => [
    wall.drawRectangle([x - 0.15, y - 0.15, paneWidth + 0.3, height + 0.3], CHARCOAL),
    wall.drawRectangle(
      [x, y, paneWidth, height],
      painter.light.hasLampsOn ? LAMP_COLOR : '#7fa9cf',
      { isEmissive: true },
    ),
    wall.drawPolygons(
      [
        [
          [x, y],
          [x + paneWidth * 0.3, y + height],
          [x, y + height],
        ],
        [
          [x + paneWidth, y],
          [x + paneWidth * 0.7, y + height],
          [x + paneWidth, y + height],
        ],
      ],
      WHITE,
      { opacity: 0.75 },
    ),
  ];
  return [
    drawTires(painter, [12.2, 14.9], { width, radius: 1.15 }),
    painter.drawBox([0.6, 0, 3.4, 0.2, 2.6, 0.2], STEEL),
    painter.drawBox([0, 1.4, 3.3, 4, 0.3, 0.4], CHARCOAL),
    painter.drawBox([10, 9, 2, 3, 0.8, 3], '#dfe2e8'),
    painter.drawPrism(
      outline.filter(([, y]) => y <= 4.4),
      [0, width],
      color,
    ),
    painter.drawPrism(
      outline.filter(([, y]) => y >= 4.4),
      [0, width],
      WHITE,
    ),
    side.drawRectangle([3, 3.75, 16.5, 0.2], WHITE),
    side.drawRectangle([8.1, 1.8, 2.5, 6.2], STEEL),
    side.drawRectangle([8.22, 1.9, 2.26, 5.98], WHITE),
    side.drawRectangle([10, 4.5, 0.3, 0.4], CHARCOAL),
    [
      [4.6, 5.3, 2.6, 1.9],
      [8.8, 5.6, 1.1, 1.6],
      [12, 5.3, 5.5, 1.9],
    ].map((pane) => drawPane(side, pane)),
    nose.isFrontVisible && drawPane(nose, [1.2, 5, 4.6, 1.5]),
    [12.2, 14.9].map((x) => drawWheelFace(side, x, 1.15)),
  ];
}

export function drawBoat(painter) {
  const color = painter.random.pick(ACCENTS);
  const width = 6.6;
  const center = width / 2;
  // The hull's outline at height `y`, where its bow is at `bowX` and its half-width is `beam`.
  const buildWaterline = (y, bowX, beam, sternX = 19) => {
    const edge = [
      [0, 0.02],
      [0.07, 0.3],
      [0.17, 0.6],
      [0.3, 0.85],
      [0.48, 1],
      [1, 0.95],
    ].map(([along, across]) => [bowX + (sternX - bowX) * along, beam * across]);
    return [
      ...edge.map(([x, z]) => [x, y, center - z]),
      ...edge.map(([x, z]) => [x, y, center + z]).reverse(),
    ];
  };
  const waterlines = [
    buildWaterline(1.6, 6, 0.8),
    buildWaterline(2.6, 3.6, 2.6),
    buildWaterline(4.1, 1.8, 3.1),
    buildWaterline(4.8, 1.2, 3.2),
  ];
  const side = getVisibleSide(painter, width);
  return [
    drawTires(painter, [14], { width, radius: 1.05 }),
    painter.drawBox([19.3, 1.6, center - 0.2, 0.6, 3, 0.4], CHARCOAL),
    painter.drawPrism(
      [
        [19, 4.4],
        [20.6, 4.4],
        [20.8, 5.5],
        [20.3, 6],
        [19.1, 5.9],
      ],
      [center - 0.6, center + 0.6],
      CHARCOAL,
    ),
    painter.drawBox([1, 0, center - 0.1, 0.2, 3.4, 0.2], STEEL),
    painter.drawBox([-0.5, 1.15, center - 0.2, 9, 0.3, 0.4], CHARCOAL),
    painter.drawBox([8, 1.15, 0.8, 10.5, 0.3, width - 1.6], CHARCOAL),
    [WHITE, color, WHITE].map((bandColor, index) =>
      painter.drawSolid(waterlines.slice(index, index + 2), bandColor),
    ),
    painter.eye[1] > 4.8 &&
      painter.drawPolygon(
        buildRectangle([10, center - 2.5, 8.4, 5]).map(([x, z]) => [x, 4.8, z]),
        '#c9a77c',
      ),
    painter.drawParts(
      [
        [17.3, 0.9, 4.8],
        [12, 0.9, 1.8],
        [12, 3.9, 1.8],
      ].map(([x, z, depth]) => ({ box: [x, 4.8, z, 0.6, 0.85, depth], color: '#f1e2c6' })),
    ),
    '<g opacity=".72">',
    painter.drawPrism(
      [
        [7.6, 4.8],
        [9.2, 6.3],
        [10.4, 6.3],
        [11.8, 4.8],
      ],
      [0.7, width - 0.7],
      '#5f93bd',
    ),
    '</g>',
    side.drawPolygon(buildEllipse([14, 1], 1.55).slice(0, 15), STEEL),
    drawWheelFace(side, 14, 1.05),
  ];
}
