/** A prop's origin is its front left corner on the floor, unless it is round. */
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, CARDBOARDS, CHARCOAL, STEEL, WHITE, WOODS } from './colors.js';

export function drawCarton(painter, box) {
  const [x, y, z, width, height, depth] = box;
  const color = painter.random.pick(CARDBOARDS);
  const stripeColor = painter.random.pick(ACCENTS);
  const tapeColor = lightenColor(color, 0.14);
  const front = painter.moveTo([x, y, z]);
  const scaleArea = (area) => area.map((value, index) => value * (index % 2 ? height : width));
  return [
    painter.drawBox(box, color),
    painter.eye[1] > y + height &&
      front
        .createHorizontalFrame(height)
        .drawRectangle([width * 0.44, 0, width * 0.12, depth], tapeColor),
    front.isFrontVisible && [
      front.drawRectangle([0, 0, width, height], 'url(#falloff)'),
      front.drawRectangle(scaleArea([0.44, 0.68, 0.12, 0.32]), tapeColor),
      front.drawRectangle(scaleArea([0.1, 0.15, 0.34, 0.28]), WHITE),
      front.drawRectangle(scaleArea([0.1, 0.37, 0.34, 0.06]), stripeColor),
      front.drawRectangles(
        [
          [0.14, 0.29, 0.25, 0.025],
          [0.14, 0.21, 0.16, 0.025],
          [0.78, 0.15, 0.03, 0.12],
        ].map(scaleArea),
        CHARCOAL,
        { opacity: 0.55 },
      ),
      front.drawPolygon(
        [
          [0.74, 0.27],
          [0.85, 0.27],
          [0.795, 0.37],
        ].map(scaleArea),
        CHARCOAL,
        { opacity: 0.55 },
      ),
    ],
  ];
}

function drawTote(painter, [x, y, z, width, height, depth]) {
  const color = painter.random.pick(ACCENTS);
  const lidBottom = y + height - 0.14;
  const outline = [
    [x + 0.14, y],
    [x + width - 0.14, y],
    [x + width - 0.04, lidBottom],
    [x + 0.04, lidBottom],
  ];
  const front = painter.moveTo([x, y, z + 0.04]);
  const body = [
    painter.drawPrism(outline, [z + 0.04, z + depth - 0.04], color),
    front.isFrontVisible &&
      front.drawRectangle([width * 0.33, height * 0.35, width * 0.34, height * 0.24], WHITE),
  ];
  return painter.drawParts([
    { box: [x, y, z, width, height - 0.14, depth], markup: body },
    { box: [x, lidBottom, z, width, 0.14, depth], color: lightenColor(color, -0.13) },
  ]);
}

/** Parts for a row of cartons and totes that fills `box`. */
export function buildContainerRow(painter, [x, y, z, width, height, depth]) {
  const { random } = painter;
  const slotWidth = width / Math.round(width / random.float(1.3, 1.9));
  return mapRange(x, x + width, slotWidth, (left) => {
    if (random.boolean(0.18)) return [];
    const box = [
      left + 0.08,
      y,
      z,
      slotWidth * random.float(0.75, 0.9),
      height * random.float(0.62, 1),
      depth,
    ];
    return { box, markup: random.pick([drawCarton, drawTote])(painter, box) };
  });
}

export function drawCartonStack(painter, { count = 3, size = 2 }) {
  const { random } = painter;
  let bottom = 0;
  return painter.drawParts(
    mapRange(0, count, 1, (level) => {
      const width = size * (1 - level * 0.15);
      const box = [
        (size - width) * random.float(0.3, 0.7),
        bottom,
        level * 0.1,
        width,
        width * random.float(0.6, 0.8),
        width * 0.85,
      ];
      bottom += box[4];
      return { box, markup: drawCarton(painter.moveTo([0, 0, 0], random.float(-6, 6)), box) };
    }),
  );
}

export function drawShelving(painter, { width = 5, levelCount = 4 }) {
  const frameColor = painter.random.pick([CHARCOAL, STEEL, WOODS[3], ACCENTS[6]]);
  const boardColor = painter.random.pick(WOODS);
  const height = levelCount * 1.55 - 1;
  return painter.drawParts([
    [0, width - 0.14].map((x) =>
      [0, 1.46].map((z) => ({ box: [x, 0, z, 0.14, height, 0.14], color: frameColor })),
    ),
    mapRange(0.3, height, 1.55, (y) => [
      { box: [0.14, y, 0, width - 0.28, 0.14, 1.6], color: boardColor },
      buildContainerRow(painter, [0.2, y + 0.14, 0.15, width - 0.4, 1.2, 1.3]),
    ]),
  ]);
}

export function drawPallet(painter, { layerCount = 2 }) {
  const cartons = mapRange(0, layerCount, 1, (layer) =>
    [0.1, 1.85].map((x) => {
      const box = [x, 0.45 + layer * 1.4, 0.1, 1.65, 1.37, 3];
      return { box, markup: drawCarton(painter, box) };
    }),
  );
  return painter.drawParts([
    [0, 1.6, 3.2].map((x) => ({ box: [x, 0, 0, 0.4, 0.32, 3.2], color: WOODS[3] })),
    { box: [0, 0.32, 0, 3.6, 0.13, 3.2], color: WOODS[2] },
    cartons,
  ]);
}

export function drawPalletRack(painter, { postColor, beamColor }) {
  return painter.drawParts([
    [0, 8.3].map((x) =>
      [0, 3.2].map((z) => ({ box: [x, 0, z, 0.3, 12.5, 0.3], color: postColor })),
    ),
    [4, 8.3].map((y) => ({ box: [0.3, y, 0, 8, 0.4, 3.5], color: beamColor })),
    [0, 4.4, 8.7].map((y) =>
      [0.55, 4.45].map((x) => ({
        box: [x, y, 0.1, 3.6, 3.3, 3.2],
        markup: drawPallet(painter.moveTo([x, y, 0.1]), {
          layerCount: painter.random.pick([0, 1, 2, 2]),
        }),
      })),
    ),
  ]);
}

export function drawSuitcase(painter, { height = 2.1 }) {
  const color = painter.random.pick(ACCENTS);
  const outline = [
    [0.12, 0.15],
    [1.28, 0.15],
    [1.4, 0.3],
    [1.4, height - 0.15],
    [1.28, height],
    [0.12, height],
    [0, height - 0.15],
    [0, 0.3],
  ];
  return [
    [0.25, 1.15].map((x) => painter.drawCircle([x, 0.1], 0.11, CHARCOAL)),
    painter.drawPrism(outline, [0, 0.75], color),
    painter.moveTo([0, height, 0.4]).drawPolyline(
      [
        [0.42, 0],
        [0.42, 0.5],
        [0.98, 0.5],
        [0.98, 0],
      ],
      0.07,
      CHARCOAL,
    ),
    painter.drawRectangles(
      mapRange(0.25, 1.2, 0.28, (x) => [x, 0.4, 0.06, height - 0.65]),
      lightenColor(color, -0.09),
    ),
  ];
}

export function drawWardrobeRail(painter, { width }) {
  const { random } = painter;
  const garments = mapRange(0.6, width * random.float(0.55, 0.85), 0.36, (x) => {
    const color = lightenColor(random.pick([...ACCENTS, WHITE]), random.float(0, 0.08));
    const hem = -random.pick([2.3, 2.5, 2.7, 3.5]);
    const hanger = painter.moveTo([x, 5.75, 0.9], 52);
    const halfOutline = [
      [0.15, -0.3],
      [0.65, -0.52],
      [0.88, -2],
      [0.66, -2.05],
      [0.55, -1.2],
      [0.62, hem],
    ];
    const outline = [
      [0, -0.5],
      ...halfOutline,
      ...halfOutline.map(([right, y]) => [-right, y]).reverse(),
    ];
    return [
      hanger.drawPolyline(
        [
          [0, 0.08],
          [0, -0.24],
          [0.5, -0.46],
          [-0.5, -0.46],
          [0, -0.24],
        ],
        0.05,
        WOODS[3],
      ),
      hanger.drawPolygon(outline, color),
      hanger.drawPolygon(outline, 'url(#falloff)'),
      hanger.drawPolyline(
        [
          [0, -0.5],
          [0, hem],
        ],
        0.03,
        lightenColor(color, -0.15),
      ),
    ];
  });
  return [
    painter.drawBox([0, 5.72, 0.86, width, 0.08, 0.08], STEEL),
    garments,
    painter.drawParts([
      { box: [0, 6.2, 0.3, width, 0.12, 1.5], color: WHITE },
      buildContainerRow(painter, [0.1, 6.32, 0.35, width - 0.2, 1.15, 1.3]),
    ]),
  ];
}
