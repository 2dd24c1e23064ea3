/**
 * A drawing is a list of `[color, path]` layers in a 100 × 100 box, which is stretched to the item's
 * real proportions. Colors are keys of ITEM_COLORS. Motor vehicles face left and trailers hitch on
 * the right. `wheels` holds the x of each wheel in the side view, where y = 100 is the ground.
 */

function drawBox(x, y, width, height, radiusX = 0, radiusY = radiusX) {
  const innerWidth = width - 2 * radiusX;
  const innerHeight = height - 2 * radiusY;
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return (
    `M${x + radiusX} ${y}h${innerWidth}${arc} ${radiusX} ${radiusY}` +
    `v${innerHeight}${arc} ${-radiusX} ${radiusY}h${-innerWidth}${arc} ${-radiusX} ${-radiusY}` +
    `v${-innerHeight}${arc} ${radiusX} ${-radiusY}z`
  );
}

/** A box and its mirror image across the center line. */
function drawBoxPair(x, y, width, height, ...radii) {
  return (
    drawBox(x, y, width, height, ...radii) + drawBox(x, 100 - y - height, width, height, ...radii)
  );
}

const CAR_BODY_TOP = [
  ['tire', drawBoxPair(13, 2, 14, 12, 2, 4) + drawBoxPair(72, 2, 14, 12, 2, 4)],
  ['paint', 'M16 6H89Q100 6 100 32V68Q100 94 89 94H16Q0 94 0 60V40Q0 6 16 6z'],
  ['paint', drawBoxPair(33, 0, 3.5, 10, 1.5, 3)],
  ['headlight', 'M2 32Q3 15 10 12L7 30zM2 68Q3 85 10 88L7 70z'],
  ['taillight', drawBoxPair(96.5, 20, 2, 14, 1, 3)],
];
const CAR_LIGHTS_SIDE = [
  ['headlight', drawBox(1, 52, 6, 7, 1.5, 3)],
  ['taillight', drawBox(96, 47, 4, 9, 1, 3)],
];
const TRAILER_TOP = [
  ['metal', `M78 26L97 47H100V53H97L78 74V67L93 50L78 33z`],
  ['tire', drawBoxPair(28, 0, 9, 12, 1.5, 4) + drawBoxPair(39, 0, 9, 12, 1.5, 4)],
];
const TRAILER_SIDE = [['metal', 'M6 80H100V84H95V100H93.8V84H6z']];
const TRAILER_WHEELS = [32, 44];

export const VEHICLE_SHAPES = {
  car: {
    top: [
      ...CAR_BODY_TOP,
      ['glass', 'M30 14Q22 50 30 86L42 78V22zM83 18Q87 50 83 82L72 77V23z'],
      ['glass', 'M35 11H78L71 18H44zM35 89H78L71 82H44z'],
      ['paintHighlight', drawBox(40, 21, 34, 58, 3, 14)],
    ],
    side: [
      [
        'paint',
        'M0 62Q0 46 10 43L26 37L39 7Q42 0 52 0H64Q71 0 75 9L86 34L96 37Q100 40 100 54V74Q100 84 96 84H3Q0 84 0 74z',
      ],
      ['glass', 'M31 37L41 12Q43 8 54 8V37zM56 8H65Q70 8 73 16L80 37H56z'],
      ...CAR_LIGHTS_SIDE,
    ],
    wheels: [19, 79],
  },
  suv: {
    top: [
      ...CAR_BODY_TOP,
      ['glass', 'M27 14Q20 50 27 86L38 78V22zM94 22Q96 50 94 78L88 76V24z'],
      ['glass', 'M32 11H90L86 18H40zM32 89H90L86 82H40z'],
      ['paintHighlight', drawBox(36, 21, 54, 58, 3, 12)],
      ['darkGlass', drawBoxPair(46, 26, 38, 3) + drawBox(43, 35, 12, 30, 1.5, 4)],
    ],
    side: [
      [
        'paint',
        'M0 58Q0 43 8 41L23 37L34 6Q36 0 44 0H88Q93 0 95 10L100 42V76Q100 84 96 84H3Q0 84 0 76z',
      ],
      ['glass', 'M28 37L37 9H52V37zM54 9H73V37H54zM75 9H90L94 37H75z'],
      ...CAR_LIGHTS_SIDE,
    ],
    wheels: [19, 79],
  },
  pickup: {
    top: [
      ...CAR_BODY_TOP,
      ['paint', drawBox(58, 6, 42, 88, 2, 6)],
      ['glass', 'M26 14Q20 50 26 86L36 80V20zM56 20H60V80H56z'],
      ['paintHighlight', drawBox(34, 17, 23, 66, 2.5, 10)],
      ['darkGlass', drawBox(63, 15, 34, 70, 1, 3)],
      ['paint', drawBoxPair(65, 28, 30, 2.5) + drawBoxPair(65, 42, 30, 2.5)],
    ],
    side: [
      ['paint', 'M0 50Q0 39 5 38L22 35L31 4Q32 0 37 0H57Q61 0 61 8V36H100V82H0z'],
      ['glass', 'M26 35L33 8H44V35zM46 8H58V35H46z'],
      ...CAR_LIGHTS_SIDE,
    ],
    wheels: [17, 79],
  },
  motorcycle: {
    top: [
      ['tire', drawBox(0, 42, 100, 16, 4, 8)],
      ['metal', 'M29 2H33L27 50L33 98H29L22 50z' + drawBoxPair(58, 24, 34, 7, 2, 3)],
      ['paint', drawBox(28, 28, 30, 44, 13, 22) + drawBox(74, 37, 20, 26, 5, 12)],
      ['darkGlass', drawBox(52, 32, 30, 36, 8, 16)],
      ['headlight', drawBox(16, 40, 6, 20, 3, 9)],
    ],
    side: [
      ['metal', 'M29 0H40V5H33L17 72H13zM34 50H68V72H92V80H38z'],
      ['paint', 'M29 28Q42 12 55 32L94 30L98 42L66 56H32z'],
      ['darkGlass', 'M54 30L84 22V34L56 42z'],
      ['headlight', drawBox(20, 16, 7, 14, 3, 6)],
    ],
    wheels: [15, 85],
  },
  boat: {
    top: [
      ...TRAILER_TOP,
      ['tire', drawBox(0, 39, 9, 22, 2.5, 7)],
      ['paint', 'M7 9Q30 4 54 7Q78 12 91 50Q78 88 54 93Q30 96 7 91z'],
      ['shell', 'M8.5 14Q30 9 54 12Q76 17 87.5 50Q76 83 54 88Q30 91 8.5 86z'],
      ['wood', 'M12 21H52V79H12zM61 26Q73 31 80 50Q73 69 61 74z'],
      ['paintHighlight', drawBox(12, 21, 8, 58, 1.5, 4) + drawBoxPair(37, 25, 8, 19, 2, 6)],
      ['darkGlass', 'M46 15L55 18Q61 50 55 82L46 85L51 77Q55 50 51 23z'],
    ],
    side: [
      ...TRAILER_SIDE,
      ['tire', drawBox(0, 20, 8, 24, 2, 7) + 'M3 42H6V76H2z'],
      ['glass', 'M42 28L45 0H50L62 26z'],
      ['shellShade', 'M7 30L92 22Q85 66 68 80H7z'],
      ['paint', 'M7 42L89.7 34Q87.5 44 84.5 52L7 60z'],
    ],
    wheels: TRAILER_WHEELS,
  },
  pontoon: {
    top: [
      ...TRAILER_TOP,
      ['tire', drawBox(0, 40, 9, 20, 2.5, 7)],
      ['metal', 'M5 8H82L91 19L82 30H5zM5 92H82L91 81L82 70H5z'],
      ['shell', drawBox(8, 6, 73, 88, 3, 9)],
      ['wood', drawBox(10, 12, 69, 76, 2, 6)],
      ['paintHighlight', drawBoxPair(52, 12, 27, 20, 2, 6)],
      ['paint', drawBox(14, 8, 30, 84, 2, 6)],
      ['paintHighlight', 'M23 8h1V92h-1zM34 8h1V92h-1z'],
    ],
    side: [
      ...TRAILER_SIDE,
      ['tire', drawBox(0, 40, 7, 20, 2, 6) + 'M3 58H5V80H2z'],
      ['metal', 'M15 6H16.5L29 36L41.5 6H43L30 40H28z'],
      ['shellShade', 'M6 63H91Q88 80 80 80H6z'],
      ['paint', drawBox(13, 0, 32, 8, 2, 4) + drawBox(8, 38, 73, 24, 2, 5)],
      ['shell', 'M8 46H81V50H8z'],
    ],
    wheels: TRAILER_WHEELS,
  },
  motorhome: {
    top: [
      ['tire', drawBoxPair(11, 0, 2, 14, 0.8, 3)],
      ['paint', drawBox(0, 11, 24, 78, 5, 20)],
      ['glass', 'M9 18Q6 50 9 82H18V18z'],
      ['metal', drawBox(14, 3, 86, 94, 4, 13)],
      ['shell', drawBox(14.6, 5, 84.8, 90, 3.5, 11)],
      ['paintHighlight', drawBoxPair(22, 9, 72, 4, 0.6, 2)],
      ['shellShade', drawBox(48, 32, 15, 36, 2, 7) + drawBox(84, 40, 6, 20, 1, 3)],
      ['darkGlass', drawBox(26, 36, 8, 28, 1, 4)],
    ],
    side: [
      ['shellShade', 'M0 68Q0 58 8 55L15 30H10Q6 30 7 17Q8 5 16 5H48V0H62V5H97Q100 5 100 13V89H0z'],
      ['paint', 'M0 68H100V77H0z'],
      [
        'darkGlass',
        'M11 55L16.5 35H24V55z' + drawBox(34, 26, 20, 24, 1.5, 4) + drawBox(74, 26, 18, 24, 1.5, 4),
      ],
      ['shell', drawBox(59, 24, 9, 62, 1, 3)],
    ],
    wheels: [14, 77],
  },
  camper: {
    top: [
      ...TRAILER_TOP,
      ['metal', drawBox(0, 4, 86, 92, 5, 16)],
      ['shell', drawBox(0.6, 6, 84.8, 88, 4.5, 14)],
      ['paintHighlight', drawBoxPair(7, 10, 70, 4, 0.6, 2)],
      ['shellShade', drawBox(34, 32, 15, 36, 2, 7) + drawBox(12, 40, 6, 20, 1, 3)],
      ['darkGlass', drawBox(75, 26, 6, 48, 1.5, 6)],
    ],
    side: [
      ...TRAILER_SIDE,
      ['shellShade', 'M0 18Q0 5 6 5H34V0H48V5H66Q86 5 86 58V86H0z'],
      ['paint', 'M0 60H86V69H0z'],
      ['darkGlass', drawBox(8, 24, 16, 24, 1.5, 4) + drawBox(29, 24, 18, 24, 1.5, 4)],
      ['shell', drawBox(56, 22, 10, 61, 1, 3)],
    ],
    wheels: TRAILER_WHEELS,
  },
};

const CRATE = [
  ['cardboardShade', drawBox(0, 0, 100, 100, 3)],
  ['wood', drawBox(6, 6, 88, 88)],
  ['cardboardShade', 'M6 6H13L94 87V94H87L6 13z'],
  ['cardboardShade', 'M94 6V13L13 94H6V87L87 6z'],
];

/** Stands for a measured item of no known kind. */
export const CRATE_SHAPE = { top: CRATE, side: CRATE, wheels: [] };

/** Top views. */
export const GOODS_DRAWINGS = {
  largeBox: [
    ['cardboard', drawBox(4, 4, 92, 92, 8)],
    ['tape', drawBox(4, 42, 92, 16)],
  ],
  smallBox: [
    ['cardboardShade', drawBox(9, 9, 82, 82, 8)],
    ['tape', drawBox(42, 9, 16, 82)],
  ],
  sofa: [
    ['upholstery', drawBox(4, 2, 92, 96, 18, 6)],
    ['cushion', drawBoxPair(30, 11, 64, 25, 9, 3) + drawBox(30, 37.5, 64, 25, 9, 3)],
  ],
  armchair: [
    ['upholstery', drawBox(5, 5, 90, 90, 20)],
    ['cushion', drawBox(30, 24, 63, 52, 10)],
  ],
  bed: [
    ['shellShade', drawBox(3, 2, 94, 96, 7, 5)],
    ['shell', drawBox(11, 7, 36, 16, 6, 4) + drawBox(53, 7, 36, 16, 6, 4)],
    ['paint', drawBox(3, 30, 94, 68, 7, 5)],
    ['paintHighlight', drawBox(3, 28, 94, 13)],
  ],
  table: [
    ['cardboardShade', drawBox(5, 5, 90, 90, 45)],
    ['wood', drawBox(10, 10, 80, 80, 40)],
  ],
};
