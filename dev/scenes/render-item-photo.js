import { buildEllipse } from './engine/painter.js';
import { Scene } from './engine/scene.js';
import { mapRange } from './engine/svg.js';
import { WHITE } from './props/colors.js';
import { drawBicycle, drawDresser, drawFloorLamp, drawSofa } from './props/household.js';
import { drawCarton, drawCartonStack, drawPallet, drawSuitcase } from './props/storage.js';
import { drawBoat, drawCamper, drawCar } from './props/vehicles.js';
import { buildBasement, buildEmptyRoom, buildWarehouse } from './spaces/indoor-spaces.js';
import { buildDriveway, buildYard } from './spaces/outdoor-spaces.js';

const YARD_VIEW = { build: buildYard, eye: [-11, 7.5, -33], target: [0, 5, -9], focalLength: 1150 };
const ROOM_VIEW = {
  build: buildEmptyRoom,
  eye: [2.5, 4.8, -14],
  target: [0, 2.9, -3],
  focalLength: 1050,
  isIndoors: true,
};

// Each prop is the arguments of `scene.addProp`.
const ITEM_VIEWS = {
  vehicle: {
    build: buildDriveway,
    eye: [0, 6, -33],
    target: [-1, 3.5, -11],
    focalLength: 1100,
    props: [[drawCar, [-3.5, -17], { yaw: 42 }]],
  },
  boat: { ...YARD_VIEW, props: [[drawBoat, [-9, -12]]] },
  rv: { ...YARD_VIEW, props: [[drawCamper, [-9.5, -12]]] },
  furniture: {
    ...ROOM_VIEW,
    props: [
      [drawSofa, [-4.8, -4]],
      [drawFloorLamp, [1, -1.6]],
      [drawDresser, [1.8, -3.4]],
    ],
  },
  boxes: {
    ...ROOM_VIEW,
    props: [
      [drawCartonStack, [-3.6, -3.6], { count: 2 }],
      [drawCartonStack, [-1.3, -3.2], { size: 2.4 }],
      [drawCartonStack, [1.5, -3.8]],
      [drawCartonStack, [-0.8, -5.8], { count: 1, yaw: 18 }],
    ],
  },
  business_goods: {
    build: buildWarehouse,
    eye: [4, 6, -30],
    target: [0, 3.6, -17],
    focalLength: 1050,
    isIndoors: true,
    props: [
      [drawPallet, [-4.2, -17.5], { layerCount: 3 }],
      [drawPallet, [0.4, -18]],
    ],
  },
  other: {
    ...ROOM_VIEW,
    props: [
      [drawBicycle, [-4.2, -4.5]],
      [drawSuitcase, [1.8, -4.4]],
      [drawCartonStack, [2.6, -2.6]],
    ],
  },
  water_damage: {
    build: buildBasement,
    eye: [2.5, 4, -16],
    target: [0, 1.4, -9],
    focalLength: 1150,
    isIndoors: true,
    props: [[drawSoakedCarton, [-1.5, -10]]],
  },
};

/** Resolves to a JPEG of a renter's item. `itemCategory` may also be "water_damage", for a claim. */
export function renderItemPhoto({ itemCategory, seed }) {
  const view = ITEM_VIEWS[itemCategory];
  const scene = new Scene(`${itemCategory}:${seed}`, view);
  view.build(scene);
  for (const propArguments of view.props) scene.addProp(...propArguments);
  return scene.renderJpeg();
}

function drawSoakedCarton(painter) {
  const size = 2.6;
  const floor = painter.createHorizontalFrame();
  const puddle = [
    buildEllipse([1.3, 0.6], 2.9, 1.9),
    buildEllipse([3.4, -0.4], 1.6, 1),
    buildEllipse([-0.9, -0.5], 1.4, 0.9),
  ];
  const drawStain = (face) =>
    [1.25, 0.95, 0.45].map((height) => {
      const phase = painter.random.float(0, 6);
      const edge = mapRange(0, size + 0.05, 0.1, (x) => [
        x,
        height + 0.13 * Math.sin(3 * x + phase) + 0.05 * Math.sin(8 * x),
      ]);
      return face.drawPolygon([[0, 0], ...edge, [size, 0]], '#4d2f1a', { opacity: 0.3 });
    });
  return [
    floor.drawPolygons(puddle, '#6f9fc4', { opacity: 0.65 }),
    [0.3, 0.6].map((radius) =>
      floor.drawPolygons(
        [buildEllipse([3.6, -0.4], radius), buildEllipse([3.6, -0.4], radius - 0.04).reverse()],
        WHITE,
        { opacity: 0.7 },
      ),
    ),
    drawCarton(painter, [0, 0, 0, size, 2.1, size]),
    [painter, painter.moveTo([size, 0, 0], 90)].map(
      (face) => face.isFrontVisible && drawStain(face),
    ),
    painter.createHorizontalFrame(2.1).drawCircle([1.7, 1.1], 0.7, '#4d2f1a', { opacity: 0.35 }),
    [2.6, 3.4, 4.3].map((y) =>
      painter.drawSprite(
        [1.7, y, 1.1],
        '<path d="M0-.2Q.16.06 0 .08Q-.16.06 0-.2" fill="#7dbdec"/>',
      ),
    ),
  ];
}
