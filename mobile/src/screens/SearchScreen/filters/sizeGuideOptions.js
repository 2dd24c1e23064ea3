// A block is a cuboid in feet: `x` runs along the space's width, `y` along its length and `z` up.
// Blocks are listed from back to front. `material` names its colors in SizeDrawing.

function buildBoxStack(x, y, count) {
  return Array.from({ length: count }, (_, level) => ({
    position: [x, y, level * 1.7],
    size: [1.8, 1.8, 1.6],
    material: 'cardboard',
  }));
}

function buildSofa(x, y) {
  return [
    { position: [x, y, 0], size: [0.9, 6.4, 3], material: 'fabric' },
    { position: [x + 0.9, y, 0], size: [2.1, 0.7, 2.2], material: 'fabric' },
    { position: [x + 0.9, y + 0.7, 0], size: [2.1, 5, 1.4], material: 'fabric' },
    { position: [x + 0.9, y + 5.7, 0], size: [2.1, 0.7, 2.2], material: 'fabric' },
  ];
}

function buildBed(x, y) {
  return [
    { position: [x, y, 0], size: [4.6, 0.4, 3.6], material: 'wood' },
    { position: [x, y + 0.4, 0], size: [4.6, 6, 0.9], material: 'wood' },
    { position: [x, y + 0.4, 0.9], size: [4.6, 6, 0.9], material: 'linen' },
    { position: [x + 0.6, y + 0.8, 1.8], size: [3.4, 1.2, 0.4], material: 'glass' },
  ];
}

function buildWardrobe(x, y) {
  return [{ position: [x, y, 0], size: [4, 1.9, 6], material: 'wood' }];
}

function buildWheels(x, positionsY) {
  return positionsY.map((y) => ({
    position: [x, y, 0],
    size: [0.2, 2.2, 1.7],
    material: 'rubber',
  }));
}

function buildCar(x, y) {
  return [
    { position: [x, y, 0.7], size: [6, 15, 2.1], material: 'wood' },
    { position: [x + 0.4, y + 2.8, 2.8], size: [5.2, 7.6, 1.6], material: 'glass' },
    { position: [x + 0.4, y + 2.8, 4.4], size: [5.2, 7.6, 0.3], material: 'wood' },
    ...buildWheels(x + 6, [y + 1.8, y + 11]),
  ];
}

function buildCamper(x, y) {
  return [
    { position: [x, y, 0.8], size: [7.5, 19, 7], material: 'linen' },
    { position: [x + 7.5, y + 3, 4.4], size: [0, 12, 2], material: 'glass' },
    { position: [x + 7.5, y, 2.6], size: [0, 19, 0.9], material: 'fabric' },
    { position: [x + 0.3, y + 19, 0.8], size: [7.2, 7, 2.7], material: 'linen' },
    { position: [x + 0.5, y + 19, 3.5], size: [6.8, 4, 2.2], material: 'glass' },
    ...buildWheels(x + 7.5, [y + 4, y + 21.5]),
  ];
}

export const SIZE_GUIDE_OPTIONS = [
  {
    widthFt: 5,
    lengthFt: 5,
    holds: 'a closet',
    blocks: [
      ...buildBoxStack(0.4, 0.4, 3),
      ...buildBoxStack(2.6, 0.4, 2),
      ...buildBoxStack(0.4, 2.6, 1),
    ],
  },
  {
    widthFt: 5,
    lengthFt: 10,
    holds: 'a studio',
    blocks: [...buildBoxStack(0.4, 0.4, 3), ...buildBoxStack(2.6, 0.4, 2), ...buildSofa(0.4, 3)],
  },
  {
    widthFt: 10,
    lengthFt: 10,
    holds: 'a 1-bedroom',
    blocks: [
      ...buildBoxStack(0.4, 0.4, 3),
      ...buildBoxStack(2.6, 0.4, 3),
      ...buildSofa(0.4, 3),
      ...buildBed(4.9, 2.6),
    ],
  },
  {
    widthFt: 10,
    lengthFt: 15,
    holds: 'a 2-bedroom',
    blocks: [
      ...buildWardrobe(0.4, 0.4),
      ...buildBed(4.9, 0.4),
      ...buildBoxStack(0.4, 3.4, 3),
      ...buildBoxStack(0.4, 5.6, 2),
      ...buildSofa(0.4, 8.2),
      ...buildBoxStack(7.4, 10, 2),
      ...buildBoxStack(7.4, 12.4, 1),
    ],
  },
  {
    widthFt: 10,
    lengthFt: 20,
    holds: 'a car',
    blocks: [...buildBoxStack(0.4, 0.4, 3), ...buildBoxStack(7.6, 0.4, 2), ...buildCar(2, 4)],
  },
  { widthFt: 10, lengthFt: 30, holds: 'an RV or boat', blocks: buildCamper(1, 2) },
];
